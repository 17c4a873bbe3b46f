import { randomUUID } from 'node:crypto';

import pg from 'pg';

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  drop: () => Promise<void>;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the PostgreSQL at TEST_DATABASE_URL; without that, an embedded one in `folder`. */
export async function createTestDatabase(folder = 'memory://'): Promise<TestDatabase> {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return { env: { DATA_DIR: folder, DATABASE_URL: '' }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(server, `create database ${name}`);
  return {
    env: { DATA_DIR: folder, DATABASE_URL: new URL(`/${name}`, server).href },
    drop: () => administer(server, `drop database ${name} with (force)`),
  };
}
