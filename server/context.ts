import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import { CatalogStore } from './catalog/catalog-store.ts';
import type { Shipped } from './catalog/shipped.ts';
import { openDatabase, type Database, type Db } from './db/database.ts';
import { createLog } from './log.ts';
import type { Settings } from './settings.ts';

/** All that a service needs. A server and a command each open one. */
export interface Context {
  settings: Settings;
  db: Db;
  catalog: CatalogStore;
  /** Started by the server, not by commands. */
  jobs: PgBoss;
  log: Logger;
  now: () => Date;
  databaseLost: Database['lost'];
  close: () => Promise<void>;
}

/** The default export of a `*.jobs.ts` file: creates its queues, workers and schedules. */
export type FeatureJobs = (ctx: Context) => Promise<void>;

export async function openContext(
  settings: Settings,
  now = (): Date => new Date(),
  shipped?: Shipped,
): Promise<Context> {
  const log = createLog(settings);
  const [{ db, jobOptions, lost, close }, { PgBoss }] = await Promise.all([
    openDatabase(settings, log),
    import('pg-boss'),
  ]);
  const jobs = new PgBoss(jobOptions);
  jobs.on('error', (error) => log.warn({ cause: error.message }, 'The job queue met an error'));
  const catalog = new CatalogStore(db, now, shipped);
  await catalog.refresh();
  return { settings, db, catalog, jobs, log, now, databaseLost: lost, close };
}
