import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';

import { oncePer } from '../memo.ts';
import type { Settings } from '../settings.ts';
import { drizzleOn } from './drizzle.ts';
import { openEmbedded } from './embedded/embedded-database.ts';
import { holding } from './locks.ts';

/** The part of `db.execute`'s result that is used. */
interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * A database or a transaction on it. The embedded database has one connection: inside a
 * transaction, a query on anything but the transaction waits for ever.
 */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  db: Db;
  /** How pg-boss reaches the same database. */
  jobOptions: ConstructorOptions;
  /** Gives the cause if the embedded database stops for good. PostgreSQL is connected to again instead. */
  lost?: Promise<Error>;
  close: () => Promise<void>;
}

export const MIGRATIONS = join(import.meta.dirname, 'migrations');

/** Drizzle's own pooled transaction never returns a connection on which `begin` failed, as it does in a restart. */
function pooled(pool: pg.Pool): Db {
  const onClient = oncePer((client: pg.PoolClient) => drizzleOn(client));
  const db = drizzleOn(pool);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await onClient(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without listeners, a restart of PostgreSQL would end this process. The query in flight still fails.
  pool.on('error', (error) => log.warn({ cause: error.message }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  await holding({ DATABASE_URL: connectionString }, 'migration', 'wait', () =>
    migrate(drizzle(pool), { migrationsFolder }),
  );
  return {
    db: pooled(pool),
    jobOptions: { connectionString, max: 3 },
    close: () => pool.end(),
  };
}

/** Opens the database that the settings name, and migrates it. */
export function openDatabase(settings: Settings, log: Logger, migrations = MIGRATIONS): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrations, log)
    : openEmbedded(settings.DATA_DIR, migrations);
}
