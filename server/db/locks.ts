import { sql } from 'drizzle-orm';
import pg from 'pg';

import type { Settings } from '../settings.ts';
import type { Db } from './database.ts';

/** PostgreSQL's advisory locks, by name. A number never changes, since two releases may share a database. */
const LOCKS = {
  migration: 1,
  owner: 7001,
  catalog: 7100,
  jikanSync: 7101,
  paths: 7102,
  malSync: 7110,
  model: 7200,
};
export type LockName = keyof typeof LOCKS;

/** Runs `work` in a transaction, one at a time across all servers and commands. */
export function inTurn<Result>(db: Db, lock: LockName, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS[lock]})`);
    return work(tx);
  });
}

/**
 * Holds a lock for work that spans transactions. If another process holds it, this waits or gives null.
 * The lock goes with its connection, so a crash frees it. The embedded database has one process anyway.
 */
export async function holding<Result>(
  { DATABASE_URL }: Pick<Settings, 'DATABASE_URL'>,
  lock: LockName,
  ifHeld: 'wait' | 'skip',
  work: (lockLost: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const lost = new AbortController();
  if (!DATABASE_URL) return work(lost.signal);
  const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  await client.on('error', () => lost.abort()).connect();
  try {
    const take = ifHeld === 'wait' ? 'pg_advisory_lock' : 'pg_try_advisory_lock';
    const { rows } = await client.query(`select ${take}($1) as locked`, [LOCKS[lock]]);
    return rows[0].locked === false ? null : await work(lost.signal);
  } finally {
    await client.end();
  }
}
