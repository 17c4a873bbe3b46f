import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../testing/test-server.ts';
import {
  allTables,
  everythingCatalog,
  PREMIERES,
  rowsHolding,
  useEverything,
} from '../testing/viewer-data.ts';

const server = await startTestServer(everythingCatalog);
after(() => server.stop());
const { db } = server.ctx;

test("deleting an account empties every table of it, and touches nobody else's rows", async () => {
  const [leaver, stayer] = [
    await useEverything(server, 'leaver-mark'),
    await useEverything(server, 'stayer-mark'),
  ];
  const filled = await rowsHolding(db, leaver.uid);
  const unfilled = (await allTables(db))
    .filter(({ name, isViewers }) => isViewers && !filled[name])
    .map(({ name }) => name);
  assert.deepEqual(unfilled, [], "useEverything() must put a row in each table of viewers' data");
  assert.ok(filled.profiles && (await rowsHolding(db, 'leaver-mark')).chat_messages);
  const kept = await rowsHolding(db, stayer.uid);

  await leaver.call('DELETE', '/account');
  assert.deepEqual(await rowsHolding(db, leaver.uid), {});
  assert.deepEqual(await rowsHolding(db, 'leaver-mark'), {});
  assert.deepEqual(await rowsHolding(db, stayer.uid), kept);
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
