import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';

import { show, startTestServer } from '../testing/test-server.ts';
import { appliedWrites } from './sync.tables.ts';
import { expireIds, KEPT_DAYS, MAX_WRITES_PER_DAY } from './write-ids.ts';

const server = await startTestServer({ titles: [show(1)] });
after(() => server.stop());
const { db } = server.ctx;

const rate = (id: string, rating: number, updatedAt: string) => ({
  ...{ id, updatedAt, op: 'list' },
  payload: { titleId: 'mal-1', rating },
});

test('old ids expire, and a repeat still changes nothing', async () => {
  const viewer = await server.signIn();
  const writes = [rate('old', 2, '2020-01-01T00:00:00Z'), rate('ahead', 3, '2999-01-01T00:00:00Z')];
  await viewer.call('POST', '/sync', { writes });
  await viewer.call('PUT', '/list/mal-1', { rating: 9 });
  await expireIds(db, addDays(server.ctx.now(), KEPT_DAYS + 1));
  const kept = await db
    .select({ id: appliedWrites.id })
    .from(appliedWrites)
    .where(eq(appliedWrites.uid, viewer.uid));
  assert.deepEqual(kept, [{ id: 'ahead' }]);
  const { results } = await viewer.call('POST', '/sync', { writes });
  assert.deepEqual(
    [results.map(({ ok }: any) => ok), (await viewer.entry('mal-1')).rating],
    [[true, true], 9],
  );
});

test("past a day's limit writes wait, and then take the place of the oldest ids", async () => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  const own = eq(appliedWrites.uid, viewer.uid);
  await db.execute(sql`
    insert into ${appliedWrites} (uid, id, serial)
    select ${viewer.uid}, serial::text, serial from generate_series(1, ${MAX_WRITES_PER_DAY}::int) as serial`);
  const writes = [rate('one more', 5, '2020-01-01T00:00:00Z')];
  const refused = await viewer.request('POST', '/sync', { writes });
  assert.deepEqual([refused.status, await viewer.entry('mal-1')], [429, undefined]);
  assert.match(refused.body.message, /50,000 changes a day/);
  await other.call('POST', '/sync', { writes });

  await db
    .update(appliedWrites)
    .set({ appliedAt: addDays(server.ctx.now(), -2) })
    .where(own);
  await viewer.call('POST', '/sync', { writes });
  assert.deepEqual(
    [(await viewer.entry('mal-1')).rating, await db.$count(appliedWrites, own)],
    [5, MAX_WRITES_PER_DAY],
  );
});
