import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addHours } from 'date-fns/addHours';
import { sql } from 'drizzle-orm';

import { platformGrants } from '../auth/auth.tables.ts';
import { dismissals } from '../feed/feed.tables.ts';
import { importBatches } from '../import/import.tables.ts';
import { importRows } from '../import/testing/imports.ts';
import { sendProactiveMessages } from '../proactive/proactive.service.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const PREMIERES = ['mal-10', 'mal-11', 'mal-12'];

const server = await startTestServer({
  titles: [
    ...[1, 2, 3, 4].map((malId) => show(malId, { genres: ['Comedy'] })),
    ...[10, 11, 12].map((malId) => show(malId, { status: 'upcoming', startDate: '2999' })),
  ],
  episodes: [{ malId: 1, number: 1, seedTag: 'canon' }],
});
after(() => server.stop());
const { db } = server.ctx;

/** Every table that the database itself knows of, the job queue's included. */
const { rows: tables } = await db.execute<{ name: string; isViewers: boolean }>(sql`
  select c.oid::regclass::text as name,
    exists (select from pg_attribute where attrelid = c.oid and attname = 'uid')
      or exists (select from pg_constraint where conrelid = c.oid and confrelid = 'profiles'::regclass) as "isViewers"
  from pg_class c join pg_namespace n on n.oid = c.relnamespace
  where c.relkind = 'r' and n.nspname not in ('pg_catalog', 'information_schema')`);

/** How many rows of each table hold the text, in any column. */
async function rowsHolding(text: string): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(
      sql`select 1 from ${sql.raw(name)} t where strpos(t::text, ${text}) > 0`,
    );
    if (rows.length) counts[name] = rows.length;
  }
  return counts;
}

/** Uses every feature that stores something. `mark` goes into all that the viewer types. */
async function useEverything(mark: string): Promise<ApiClient> {
  const viewer = await server.signIn({ subject: mark, displayName: mark });
  const { uid } = viewer;
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 12, rating: 9 }]);
  await viewer.call('PUT', '/votes', { episodeId: 'mal-1:2', choice: 'mixed' });
  await viewer.call('PUT', '/hype', { titleId: 'mal-10', hyped: true });
  await viewer.call('PUT', '/reminders', { titleId: 'mal-10', enabled: true });
  await viewer.call('POST', '/mood', { mood: 'funny' });
  await viewer.call('POST', '/assistant', { message: `Where was I, ${mark}?`, titleId: 'mal-1' });
  await viewer.call('POST', '/taste-card');
  const job = await importRows(viewer, [{ id: 2 }, { id: 999, name: mark }]);
  await db.insert(dismissals).values({ uid, titleId: 'mal-4', dismissedAt: server.ctx.now() });
  // These two exist only in mid-import and after a platform's sign-in.
  await db.insert(importBatches).values({ uid, jobId: job.id, start: 0, keys: [mark], steps: '[]' });
  await db.insert(platformGrants).values({ uid, provider: 'google', refreshToken: 'to revoke' });
  server.setTime(addHours(server.ctx.now(), 2));
  await sendProactiveMessages(server.ctx);
  return viewer;
}

test("deleting an account empties every table of it, and touches nobody else's rows", async () => {
  const [leaver, stayer] = [await useEverything('leaver-mark'), await useEverything('stayer-mark')];
  const filled = await rowsHolding(leaver.uid);
  const unfilled = tables.filter(({ name, isViewers }) => isViewers && !filled[name]).map(({ name }) => name);
  assert.deepEqual(unfilled, [], "useEverything() must put a row in each table of viewers' data");
  assert.ok(filled.profiles && (await rowsHolding('leaver-mark')).chat_messages);
  const kept = await rowsHolding(stayer.uid);

  await leaver.call('DELETE', '/account');
  assert.deepEqual(await rowsHolding(leaver.uid), {});
  assert.deepEqual(await rowsHolding('leaver-mark'), {});
  assert.deepEqual(await rowsHolding(stayer.uid), kept);
  assert.equal((await leaver.request('GET', '/profile')).status, 401);
});

test('vote and hype counts fall and the tag resolves again, also when accounts go at once', async () => {
  const viewers = await Promise.all([1, 2, 3, 4, 5].map(() => server.signIn()));
  for (const [index, viewer] of viewers.entries()) {
    await viewer.call('PUT', '/votes', { episodeId: 'mal-1:1', choice: 'filler' });
    const titleIds = index % 2 ? PREMIERES : PREMIERES.toReversed();
    for (const titleId of titleIds) await viewer.call('PUT', '/hype', { titleId, hyped: true });
  }
  const [witness, first, ...others] = viewers;
  async function standing() {
    const [{ tag, votes }] = (await witness.get('/episodes?titleId=mal-1')).episodes;
    const { hypeCount } = (await witness.get('/seasons')).upcoming.find(({ title }) => title.id === 'mal-12');
    return { tag, votes: votes.filler, hypeCount };
  }
  assert.deepEqual(await standing(), { tag: 'filler', votes: 5, hypeCount: 5 });
  await first.call('DELETE', '/account');
  assert.deepEqual(await standing(), { tag: 'canon', votes: 4, hypeCount: 4 });
  await Promise.all(others.map((viewer) => viewer.call('DELETE', '/account')));
  assert.deepEqual(await standing(), { tag: 'canon', votes: 1, hypeCount: 1 });
});
