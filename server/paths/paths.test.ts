import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const sequel = (malId: number, prequel: number, facts = {}) =>
  show(malId, { startDate: '2012-04-01', relations: [{ malId: prequel, type: 'prequel' }], ...facts });
const film = (malId: number, parent: number) =>
  show(malId, {
    format: 'movie',
    episodeCount: 1,
    startDate: '2011-01-01',
    relations: [{ malId: parent, type: 'parent_story' }],
  });
/** Two seasons and a film between them, numbered from `first`. */
const saga = (first: number) => [show(first), sequel(first + 1, first), film(first + 2, first)];

const server = await startTestServer({
  titles: [10, 20, 30, 40, 50, 60, 70].flatMap(saga),
  episodes: [{ malId: 10, number: 5, seedTag: 'filler', minutes: 30 }],
});
after(server.stop);
const curator = await server.signIn({ isCurator: true });
const viewer = await server.signIn();

const step = (malId: number, more = {}) => ({ titleId: `mal-${malId}`, kind: 'required', ...more });
const nodeIds = async (malId: number) =>
  (await viewer.get(`/paths/mal-${malId}`)).nodes.map(({ id }: any) => id);

async function save(malId: number, chapters: unknown[]) {
  const { revision } = await curator.get(`/curator/paths/mal-${malId}`);
  return curator.request('PUT', `/curator/paths/mal-${malId}`, { revision, chapters });
}

test('a franchise has an automatic path, reached by any of its titles', async () => {
  const path = await viewer.get('/paths/mal-12');
  assert.deepEqual([path.franchiseId, path.automatic], ['mal-10', true]);
  assert.deepEqual(
    path.nodes.map(({ title, kind, chapterId }: any) => `${title.id} ${kind} ${chapterId}`),
    ['mal-10 required chapter-1', 'mal-12 optional chapter-1', 'mal-11 required chapter-2'],
  );
  assert.deepEqual([path.nodes[0].filler, path.nodes[0].minutes[4]], [[5], 30]);
  assert.equal((await viewer.request('GET', '/paths/mal-404')).status, 404);
});

test('a chapter is named only once the required steps before it are seen', async () => {
  await save(20, [
    { name: 'Setting Out', steps: [step(20, { to: 6 }), step(22, { kind: 'optional' })] },
    { name: 'The Betrayal', steps: [step(20, { from: 7 })] },
    { name: 'The Funeral', steps: [step(21)] },
  ]);
  const names = async () => (await viewer.get('/paths/mal-20')).chapters.map(({ name }: any) => name);
  assert.deepEqual(await names(), ['Setting Out', null, null]);
  await viewer.sync('list', [{ titleId: 'mal-20', progress: 6 }]);
  assert.deepEqual(await names(), ['Setting Out', 'The Betrayal', null]);
  await viewer.sync('correct', [{ titleId: 'mal-20', progress: 5 }]);
  assert.deepEqual(await names(), ['Setting Out', null, null]);
});

test("an edit outlasts a reload that changes the franchise's id, and new titles follow it", async () => {
  await save(30, [{ name: 'Backwards', steps: [step(31), step(30)] }]);
  await server.addToCatalog({ titles: [...saga(30), sequel(3, 31, { startDate: '2020-01-01' })] });
  const path = await viewer.get('/paths/mal-30');
  assert.deepEqual([path.franchiseId, path.automatic, path.chapters[0].name], ['mal-3', false, 'Backwards']);
  assert.deepEqual(await nodeIds(3), ['mal-31:1', 'mal-30:1', 'mal-3:1']);

  await curator.call('DELETE', '/curator/paths/mal-3');
  assert.deepEqual(await nodeIds(3), ['mal-30:1', 'mal-32:1', 'mal-31:1', 'mal-3:1']);
});

test('a reload that joins two edited franchises keeps both edits', async () => {
  await save(40, [{ name: 'One', steps: [step(41), step(40)] }]);
  await save(50, [{ name: 'Two', steps: [step(52), step(50), step(40)] }]);
  await server.addToCatalog({ titles: [sequel(50, 41, { startDate: '2015-01-01' })] });
  assert.deepEqual(await nodeIds(50), ['mal-41:1', 'mal-40:1', 'mal-52:1', 'mal-50:1']);
  await save(50, [{ name: 'Both', steps: [step(40), step(50)] }]);
  assert.deepEqual(await nodeIds(40), ['mal-40:1', 'mal-50:1']);
});

test('a reload that shortens a title cuts its steps to fit', async () => {
  await save(70, [{ name: 'Parts', steps: [step(70, { to: 8 }), step(70, { from: 9 })] }]);
  await server.addToCatalog({ titles: [show(70, { episodeCount: 6 })] });
  const { nodes } = await viewer.get('/paths/mal-70');
  assert.deepEqual(
    nodes.map(({ from, to }: any) => [from, to]),
    [[1, 6]],
  );
  assert.equal((await save(70, (await curator.get('/curator/paths/mal-70')).chapters)).status, 200);
});

test('a bad path is refused with its cause, and the old one stands', async () => {
  for (const [steps, cause] of [
    [[step(60, { kind: 'recap' })], /at least one required/],
    [[step(60, { kind: 'bonus' })], /kind/],
    [[step(404)], /no title mal-404/],
    [[step(60, { to: 13 })], /ends at episode 12/],
    [[step(60, { from: 5, to: 4 })], /before its first/],
    [[step(60, { to: 6 }), step(60, { from: 6 })], /no overlap/],
  ] as const) {
    const reply = await save(60, [{ name: 'One', steps }]);
    assert.equal(reply.status, 400);
    assert.match(reply.body.message, cause);
  }
  assert.equal((await viewer.get('/paths/mal-60')).automatic, true);
});

test('of two saves from one revision, the second is refused', async () => {
  const put = (name: string) =>
    curator.request('PUT', '/curator/paths/mal-60', {
      revision: 'automatic',
      chapters: [{ name, steps: [step(60)] }],
    });
  const replies = await Promise.all([put('Mine'), put('Yours')]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  const { body } = replies.find(({ status }) => status === 200)!;
  assert.deepEqual((await curator.get('/curator/paths/mal-60')).chapters, body.chapters);
});

test('only a curator reads or changes a draft', async () => {
  for (const method of ['GET', 'PUT', 'DELETE']) {
    assert.equal((await viewer.request(method, '/curator/paths/mal-20')).status, 403);
  }
});
