import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { parseShipped } from '../catalog/shipped.ts';
import { malIdsOf, wholeFeedOf } from '../feed/testing/feed-client.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const FILM = { format: 'movie', episodeCount: 1, episodeMinutes: 100 } as const;
const title = (malId: number, name: string, startDate: string, facts = {}) =>
  show(malId, { name, startDate, synopsis: 'What happens.', ...facts });
const follows = (malId: number) => ({ relations: [{ malId, type: 'prequel' as const }] });
const step = (malId: number, kind = 'required', more = {}) => ({
  malId,
  kind,
  why: `Why ${malId}.`,
  ...more,
});

const server = await startTestServer({
  titles: [
    // No links at all.
    title(10, 'Clock;Tower', '2011'),
    title(11, 'Clock;Tower 0', '2018'),
    title(12, 'Clock;Tower the Movie', '2013', FILM),
    // A prequel made later, an OVA and a film between the seasons.
    title(20, 'Again', '2016', follows(21)),
    title(21, 'Before', '2019', FILM),
    title(22, 'Snow Day', '2017', { ...follows(20), format: 'ova', episodeCount: 1 }),
    title(23, 'Again Returns', '2020', follows(22)),
    title(24, 'The Crossing', '2021', { ...follows(23), ...FILM }),
    title(25, 'Again at Last', '2022', follows(24)),
    // Films that came out during a long run.
    title(30, 'Leaf', '2010-01-01', { episodeCount: 200 }),
    title(31, 'Side Film', '2011-01-01', { ...FILM, relations: [{ malId: 30, type: 'parent_story' }] }),
    title(32, 'The Ending', '2012-01-01', { ...FILM, ...follows(30) }),
    title(33, 'The Children', '2012-06-01', { ...FILM, ...follows(32) }),
    ...[40, 41, 42, 43, 44].map((malId) => title(malId, `Orb ${malId}`, `${1950 + malId}`)),
    title(50, 'Long Road', '2010', { episodeCount: 30 }),
  ],
  shipped: parseShipped(
    [
      {
        name: 'Orbs',
        chapters: [
          {
            name: 'The Search',
            steps: [step(40), step(41), step(42, 'optional', { after: [40], insteadOf: [41] })],
          },
          { name: 'After the Fall', steps: [step(43), step(44, 'optional')] },
        ],
        storyOrder: [{ name: 'Long Ago', steps: ['43', '40', '41', '42', '44'] }],
      },
    ],
    [
      { malId: 50, from: 1, to: 10, name: 'Setting Out' },
      { malId: 50, from: 16, to: 30, name: 'The Funeral' },
    ],
  ),
});
after(server.stop);

async function viewerWith(list: Record<number, string>): Promise<ApiClient> {
  const viewer = await server.signIn();
  await viewer.sync(
    'list',
    Object.entries(list).map(([malId, status]) => ({ titleId: `mal-${malId}`, status })),
  );
  return viewer;
}
const upNextOf = async (viewer: ApiClient) => malIdsOf((await viewer.get('/feed/up-next')).items);
const upNextWith = async (list: Record<number, string>) => upNextOf(await viewerWith(list));
const isHidden = async (viewer: ApiClient, malId: number) =>
  (await viewer.get(`/titles/mal-${malId}`)).synopsis === null;
const nodeIds = async (viewer: ApiClient, malId: number) =>
  (await viewer.get(`/paths/mal-${malId}`)).nodes.map(({ id }) => id.slice(4));
const chapterNames = async (viewer: ApiClient, malId: number) =>
  (await viewer.get(`/paths/mal-${malId}`)).chapters.map(({ name }) => name);

test('a sequel with no link keeps its synopsis until the first series is finished', async () => {
  const viewer = await viewerWith({});
  await viewer.sync('list', [{ titleId: 'mal-10', progress: 3 }]);
  assert.deepEqual([await isHidden(viewer, 10), await isHidden(viewer, 11)], [false, true]);
  await viewer.sync('list', [{ titleId: 'mal-10', progress: 12 }]);
  assert.equal(await isHidden(viewer, 11), false);
});

test('no later entry or film is offered of a story that is dropped or not begun', async () => {
  const offered = async (viewer: ApiClient) =>
    [...(await wholeFeedOf(viewer)), ...(await upNextOf(viewer))].filter((malId) => malId < 20);
  assert.deepEqual(await offered(await viewerWith({})), [10]);
  assert.deepEqual(await offered(await viewerWith({ 10: 'dropped' })), []);
});

test('an extra never stands in front of the next season, dropped or not', async () => {
  assert.deepEqual(await upNextWith({ 20: 'completed' }), [23]);
  assert.deepEqual(await upNextWith({ 20: 'completed', 21: 'dropped', 22: 'dropped' }), [23]);
});

test('a film that the story goes through comes next, and dropping it opens the season after', async () => {
  const list = { 20: 'completed', 23: 'completed' };
  const [before, skipping] = [await viewerWith(list), await viewerWith({ ...list, 24: 'dropped' })];
  assert.deepEqual([await upNextOf(before), await isHidden(before, 25)], [[24], true]);
  assert.deepEqual([await upNextOf(skipping), await isHidden(skipping, 25)], [[25], false]);
});

test('Up next stays through a rewatch, and goes when it is dismissed', async () => {
  const viewer = await viewerWith({ 20: 'completed' });
  await viewer.sync('correct', [{ titleId: 'mal-20', progress: 0, furthest: 12, status: 'watching' }]);
  assert.deepEqual(await upNextOf(viewer), [23]);
  await viewer.call('PUT', '/feed/dismissed', { titleId: 'mal-23', dismissed: true });
  assert.deepEqual(await upNextOf(viewer), []);
});

test("a film that goes on from a series' end is never put inside it", async () => {
  assert.deepEqual(await nodeIds(await viewerWith({}), 30), ['30:1', '31:1', '30:54', '32:1', '33:1']);
});

test('Up next, the shield and the chapter names follow a shipped path, also through another telling', async () => {
  const viewer = await viewerWith({ 40: 'completed' });
  const path = await viewer.get('/paths/mal-44');
  assert.partialDeepStrictEqual(path, {
    name: 'Orbs',
    source: 'shipped',
    hasStoryOrder: true,
    nodes: [{ why: 'Why 40.' }],
  });
  const state = async () => [
    await upNextOf(viewer),
    await isHidden(viewer, 43),
    await chapterNames(viewer, 40),
  ];
  assert.deepEqual(await state(), [[41], true, ['The Search', null]]);
  await viewer.sync('list', [{ titleId: 'mal-42', status: 'completed' }]);
  assert.deepEqual(await state(), [[43], false, ['The Search', 'After the Fall']]);
});

test('they follow the story order for a viewer who chooses it, and for nobody else', async () => {
  const viewer = await viewerWith({ 43: 'completed' });
  await viewer.call('PUT', '/paths/mal-41/order', { order: 'story' });
  assert.deepEqual(
    [(await nodeIds(viewer, 40))[0], await upNextOf(viewer), await isHidden(viewer, 41)],
    ['43:1', [40], true],
  );
  assert.deepEqual(await upNextWith({ 43: 'completed' }), []);
  assert.equal(
    (await viewer.call('PUT', '/paths/mal-40/order', { order: 'release' })).nodes[0].id,
    'mal-40:1',
  );
  assert.equal((await viewer.request('PUT', '/paths/mal-10/order', { order: 'story' })).status, 422);
});

test('an arc is named on the path and in the episode list once its first episode is next', async () => {
  const viewer = await viewerWith({});
  const arcs = async () => (await viewer.get('/episodes?titleId=mal-50')).arcs.map(({ name }) => name);
  assert.deepEqual(await nodeIds(viewer, 50), ['50:1', '50:11', '50:16']);
  for (const [progress, last] of [
    [14, null],
    [15, 'The Funeral'],
  ] as const) {
    await viewer.sync('list', [{ titleId: 'mal-50', progress }]);
    assert.deepEqual(await chapterNames(viewer, 50), ['Setting Out', 'Episodes 11–15', last]);
    assert.deepEqual(await arcs(), ['Setting Out', last]);
  }
});

test('a save locks only the chapter names that the curator wrote', async () => {
  const curator = await server.signIn({ isCurator: true });
  const draft = await curator.get('/curator/paths/mal-30');
  draft.chapters[2].name = 'The Wedding';
  await curator.call('PUT', '/curator/paths/mal-30', draft);
  assert.deepEqual(await chapterNames(await viewerWith({}), 30), [
    'Episodes 1–53',
    'Episodes 54–200',
    null,
    'The Children',
  ]);
});

test('a curator overrides a shipped path, and a reset brings it back', async () => {
  const curator = await server.signIn({ isCurator: true });
  const draft = await curator.get('/curator/paths/mal-40');
  draft.chapters[0].steps[1].kind = 'optional';
  assert.equal((await curator.call('PUT', '/curator/paths/mal-40', draft)).source, 'curated');
  assert.deepEqual(await upNextWith({ 40: 'completed' }), [43]);
  assert.equal((await curator.call('DELETE', '/curator/paths/mal-40')).source, 'shipped');
  assert.deepEqual(await upNextWith({ 40: 'completed' }), [41]);
});
