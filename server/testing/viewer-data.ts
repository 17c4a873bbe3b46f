import { addHours } from 'date-fns/addHours';
import { sql } from 'drizzle-orm';

import { platformGrants } from '../auth/auth.tables.ts';
import { storyOrders } from '../catalog/story-orders.tables.ts';
import type { Db } from '../db/database.ts';
import { dismissals } from '../feed/feed.tables.ts';
import { clearedEntries, importBatches } from '../import/import.tables.ts';
import { importRows } from '../import/testing/imports.ts';
import { sendProactiveMessages } from '../proactive/proactive.service.ts';
import { barredVoters, worthMarks } from '../tags/tags.tables.ts';
import type { ApiClient } from './api-client.ts';
import { show, type TestCatalog, type TestServer } from './test-server.ts';

export const PREMIERES = ['mal-10', 'mal-11', 'mal-12'];

/** What `useEverything` needs in the catalogue. */
export const everythingCatalog: TestCatalog = {
  titles: [
    ...[1, 2, 3, 4].map((malId) => show(malId, { genres: ['Comedy'] })),
    ...[10, 11, 12].map((malId) => show(malId, { status: 'upcoming', startDate: '2999' })),
  ],
  episodes: [{ malId: 1, number: 1, seedTag: 'canon' }],
};

/** Uses every feature that stores something. `mark` goes into all that the viewer types. */
export async function useEverything(server: TestServer, mark: string): Promise<ApiClient> {
  const { db } = server.ctx;
  const viewer = await server.signIn({ subject: mark, displayName: mark });
  const { uid } = viewer;
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 12, rating: 9 }]);
  await viewer.call('PUT', '/votes', { episodeId: 'mal-1:2', choice: 'mixed' });
  await viewer.call('PUT', '/hype', { titleId: 'mal-10', hyped: true });
  await viewer.call('PUT', '/reminders', { titleId: 'mal-10', enabled: true });
  await viewer.call('PUT', '/reminders/watching', { enabled: true });
  await viewer.call('PUT', '/calendar');
  await viewer.call('POST', '/mood', { mood: 'funny' });
  await viewer.call('POST', '/assistant', { message: `Where was I, ${mark}?`, titleId: 'mal-1' });
  await viewer.call('POST', '/taste-card');
  await viewer.call('POST', '/devices/link');
  const job = await importRows(viewer, [{ id: 1 }, { id: 2 }, { id: 999, name: mark }]);
  await db.insert(dismissals).values({ uid, titleId: 'mal-4', dismissedAt: server.ctx.now() });
  await db.insert(clearedEntries).values({ uid, jobId: job.id, key: mark, steps: [] });
  await db.insert(storyOrders).values({ uid, titleId: 'mal-1' });
  await db.insert(worthMarks).values({ uid, titleId: 'mal-1', number: 2, isWorth: true, markedAt: 1 });
  await db.insert(barredVoters).values({ uid, barredAt: server.ctx.now() });
  // These two exist only in mid-import and after a platform's sign-in.
  await db.insert(importBatches).values({ uid, jobId: job.id, start: 0, keys: [mark], steps: '[]' });
  await db.insert(platformGrants).values({ uid, provider: 'google', refreshToken: 'to revoke' });
  server.setTime(addHours(server.ctx.now(), 2));
  await sendProactiveMessages(server.ctx);
  return viewer;
}

/** Every table that the database itself knows of, the job queue's included. */
export async function allTables(db: Db) {
  const { rows } = await db.execute<{ name: string; isViewers: boolean }>(sql`
    select c.oid::regclass::text as name,
      exists (select from pg_attribute where attrelid = c.oid and attname = 'uid')
        or exists (select from pg_constraint where conrelid = c.oid and confrelid = 'profiles'::regclass) as "isViewers"
    from pg_class c join pg_namespace n on n.oid = c.relnamespace
    where c.relkind = 'r' and n.nspname not in ('pg_catalog', 'information_schema')`);
  return rows;
}

/** The rows that hold the text in any column, by table. */
export async function rowsHolding(db: Db, text: string): Promise<Record<string, string[]>> {
  const found: Record<string, string[]> = {};
  for (const { name } of await allTables(db)) {
    const { rows } = await db.execute<{ row: string }>(
      sql`select t::text as row from ${sql.raw(name)} t where strpos(t::text, ${text}) > 0 order by 1`,
    );
    if (rows.length) found[name] = rows.map(({ row }) => row);
  }
  return found;
}
