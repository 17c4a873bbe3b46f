import { sql } from 'drizzle-orm';

import type { FeatureJobs } from '../context.ts';
import type { Db } from './database.ts';
import { runRegularly } from './recurring-job.ts';

/** One table at a time, so that requests get in between. */
export async function vacuum(db: Db): Promise<void> {
  const { rows } = await db.execute<{ schemaname: string; tablename: string }>(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  for (const { schemaname, tablename } of rows) {
    await db.execute(sql`vacuum analyze ${sql.identifier(schemaname)}.${sql.identifier(tablename)}`);
  }
}

/** The embedded database has no autovacuum: without this it would only grow, and plan on stale counts. */
const jobs: FeatureJobs = async (ctx) => {
  if (!ctx.settings.DATABASE_URL)
    await runRegularly(ctx, 'vacuum', { cron: '43 */3 * * *' }, () => vacuum(ctx.db));
};
export default jobs;
