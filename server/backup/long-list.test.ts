import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listReplySchema } from '../../model/list/list.model.ts';
import { ROWS_PER_QUERY } from '../db/each-row.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const LENGTH = 2 * ROWS_PER_QUERY + 1;
const malIds = Array.from({ length: LENGTH }, (_, at) => at + 1);
const titleIds = malIds.map((malId) => `mal-${malId}`);

const server = await startTestServer({
  titles: malIds.map((malId) => show(malId, { name: `"Shōw" [] ${malId}` })),
});
after(() => server.stop());
const viewer = await server.signIn();
await viewer.sync(
  'list',
  titleIds.map((titleId) => ({ titleId, status: 'completed', rating: 7 })),
);

const idsIn = ({ entries }: { entries: { titleId: string }[] }) =>
  entries.map(({ titleId }) => titleId).sort();

test('a list of several pages comes whole, also to twenty calls at once', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => viewer.get('/list')));
  for (const reply of replies) assert.deepEqual(idsIn(reply), titleIds.toSorted());
  assert.deepEqual(replies[0], listReplySchema.parse(replies[0]));
  assert.deepEqual(idsIn(await viewer.get('/list?since=0')), titleIds.toSorted());
});

test('so do its backup, its export and its stats', async () => {
  const { entries } = await viewer.get('/backup');
  assert.deepEqual(
    entries.map(({ malId }: { malId: number }) => malId),
    malIds,
  );
  assert.equal((await viewer.get('/export')).match(/<\/anime>/g).length, LENGTH);
  assert.equal((await viewer.get('/stats')).completed, LENGTH);
});

test('a list that ends with a page is not cut short, and its changes name only what changed', async () => {
  const { revision } = await viewer.get('/list');
  await viewer.sync('remove', [{ titleId: 'mal-1' }]);
  assert.deepEqual(idsIn(await viewer.get('/list')), titleIds.slice(1).sort());
  const { entries, removed } = await viewer.get(`/list?since=${revision}`);
  assert.deepEqual({ entries, removed }, { entries: [], removed: ['mal-1'] });
});
