import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { followPath } from '../../model/paths/path.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const linked = (malId: number, year: number, type: string, other: number, facts = {}) =>
  show(malId, { startDate: `${year}-04-01`, relations: [{ malId: other, type }], ...facts });

const server = await startTestServer({
  titles: [
    linked(1, 2010, 'spin_off', 3),
    linked(2, 2012, 'prequel', 1),
    linked(3, 2011, 'parent_story', 1),
    linked(4, 2014, 'prequel', 3),
    linked(5, 2015, 'parent_story', 3, { format: 'special', episodeCount: 1 }),
    linked(6, 1990, 'alternative_version', 1),
    linked(7, 2016, 'alternative_version', 1, { adult: true }),
    linked(8, 2016, 'alternative_version', 1, { format: 'promo' }),
    linked(9, 2016, 'character', 1),
  ],
});
after(server.stop);
const viewer = await server.signIn();

async function outline(malId: number) {
  const { chapters, nodes } = await viewer.get(`/paths/mal-${malId}`);
  return nodes.map(({ title, kind, chapterId, isApart }: any) =>
    isApart ? `${title.id} ${kind}, ${chapters.find(({ id }: any) => id === chapterId).name}` : title.id,
  );
}

test('a path ends with the main stories of its spin-offs and other versions', async () => {
  assert.deepEqual(await outline(1), [
    'mal-1',
    'mal-2',
    'mal-3 optional, Spin-offs',
    'mal-4 optional, Spin-offs',
    'mal-6 optional, Other versions',
  ]);
});

test("a spin-off's own path does not put its source last", async () => {
  assert.deepEqual(await outline(3), ['mal-3', 'mal-4', 'mal-5']);
});

test('they add nothing to the time left, and never hold the marker', async () => {
  const { nodes } = await viewer.get('/paths/mal-1');
  const finished = { status: 'completed', progress: 12, furthest: 12 } as any;
  const { total, here } = followPath(nodes, (id) => (['mal-1', 'mal-2'].includes(id) ? finished : undefined));
  assert.deepEqual([total, here], [0, null]);
});

test('one that a curator has placed is not listed again', async () => {
  const curator = await server.signIn({ isCurator: true });
  const steps = [1, 3, 2].map((malId) => ({
    titleId: `mal-${malId}`,
    kind: malId === 3 ? 'optional' : 'required',
  }));
  await curator.call('PUT', '/curator/paths/mal-1', {
    revision: 'automatic',
    chapters: [{ name: 'All', steps }],
  });
  assert.deepEqual(await outline(1), ['mal-1', 'mal-3', 'mal-2', 'mal-6 optional, Other versions']);
});
