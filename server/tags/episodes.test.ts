import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { numbersOf } from '../../model/tags/episode-range.util.ts';
import { episodeListSchema } from '../../model/tags/episode.model.ts';
import { formatDuration, timeToFinish } from '../../model/tags/time-to-finish.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { taggedEpisodesOf } from './tagged-episodes.ts';
import { castByOthers, episodesOf } from './testing/voting.ts';

const rows = (malId: number, to: number, facts: (number: number) => object = () => ({})) =>
  numbersOf({ from: 1, to }).map((number) => ({ malId, number, ...facts(number) }));
const endless = { status: 'airing', episodeCount: undefined } as const;

const server = await startTestServer({
  titles: [
    show(1),
    show(2, { episodeCount: 230 }),
    show(3, endless),
    show(4),
    show(5, endless),
    show(6, { episodeCount: 2 }),
    show(7),
  ],
  episodes: [
    ...rows(2, 230, (number) => ({ seedTag: number <= 225 ? 'canon' : undefined })),
    ...rows(3, 1100, () => ({ airDate: '2020-01-01' })),
    { malId: 3, number: 1101, airDate: '2099-01-01' },
    ...rows(4, 12, (number) => ({ name: `Name ${number}`, summary: `Summary ${number}` })),
    { malId: 6, number: 3, minutes: 47 },
    ...rows(7, 3, () => ({ seedTag: 'canon' })),
  ],
});
after(server.stop);
const viewer = await server.signIn();
const curator = await server.signIn({ isCurator: true });

const tagsOf = async (titleId: string) => (await episodesOf(viewer, titleId)).map(({ tag }) => tag);
const seed = (titleId: string, episodes: string, tag: string | null) =>
  curator.request('PUT', '/curator/tags/seeds', { titleId, episodes, tag });

test('a title that the catalogue lists no episodes of still has them all', async () => {
  const episodes = await episodesOf(viewer, 'mal-1');
  assert.equal(episodes.length, 12);
  const { id, tag, minutes, aired, votes } = episodes[11];
  assert.deepEqual(
    { id, tag, minutes, aired, votes },
    { id: 'mal-1:12', tag: 'unknown', minutes: 24, aired: true, votes: { canon: 0, mixed: 0, filler: 0 } },
  );
});

test("rows past a title's count are kept, with their own length", async () => {
  const all = await taggedEpisodesOf(server.ctx, ['mal-6', 'mal-1']);
  assert.deepEqual(
    all.get('mal-6')?.map(({ minutes }) => minutes),
    [24, 24, 47],
  );
});

test('where the seed source stops, later episodes are Unknown, not Canon', async () => {
  assert.deepEqual((await tagsOf('mal-2')).slice(224), ['canon', ...Array(5).fill('unknown')]);
});

test('with no total, 1,100 aired and 1,098 seen, 48 minutes are left and nothing is completed', async () => {
  await viewer.sync('list', [{ titleId: 'mal-3', progress: 1098 }]);
  const time = timeToFinish(await viewer.get('/titles/mal-3'), await episodesOf(viewer, 'mal-3'), 1098);
  assert.deepEqual([formatDuration(time.total), time.isCatchUp], ['0h 48m', true]);
  assert.equal((await viewer.entry('mal-3')).status, 'watching');
});

test('text stops at the progress, in the list and for one episode', async () => {
  await viewer.sync('list', [{ titleId: 'mal-4', progress: 1 }]);
  const textOf = ({ name, summary }: any) => [name, summary];
  assert.deepEqual((await episodesOf(viewer, 'mal-4')).slice(0, 2).map(textOf), [
    ['Name 1', 'Summary 1'],
    [null, null],
  ]);
  assert.deepEqual(textOf((await viewer.get('/episodes?titleId=mal-4&summaries=false')).episodes[0]), [
    'Name 1',
    null,
  ]);
  assert.deepEqual(textOf(await viewer.get('/episodes/mal-4:1')), ['Name 1', 'Summary 1']);
  assert.deepEqual(textOf(await viewer.get('/episodes/mal-4:2')), [null, null]);
});

test('the list holds exactly the fields of its schema', async () => {
  const reply = await viewer.get('/episodes?titleId=mal-4');
  assert.deepEqual(reply, episodeListSchema.parse(reply));
});

test('an unknown title or episode is refused', async () => {
  for (const path of ['/episodes?titleId=mal-999', '/episodes/mal-4:13', '/episodes/mal-4']) {
    assert.equal((await viewer.request('GET', path)).status, 404, path);
  }
  assert.equal((await viewer.request('GET', '/episodes')).status, 400);
});

test('an episode past the known ones shows to everyone once a quorum has tagged it', async () => {
  for (let voters = 0; voters < 5; voters++) {
    assert.deepEqual(await tagsOf('mal-5'), []);
    const voter = await server.signIn();
    await voter.sync('list', [{ titleId: 'mal-5', progress: 2 }]);
    await voter.call('PUT', '/votes', { episodeId: 'mal-5:2', choice: 'filler' });
  }
  assert.deepEqual(await tagsOf('mal-5'), ['unknown', 'filler']);
});

test("a seed that numbers a second season's episode 27 is refused with the cause", async () => {
  const { status, body } = await seed('mal-1', '1, 27', 'filler');
  assert.equal(status, 422);
  assert.match(body.message, /no episode 27: this title has 12, and each season counts from 1/);
  assert.deepEqual(await tagsOf('mal-1'), Array(12).fill('unknown'));
});

test("curators' seeds and votes outlast a reload, and the catalogue's seed can be restored", async () => {
  assert.deepEqual((await seed('mal-7', '1; 4–5', 'filler')).body, { changed: 3 });
  await seed('mal-7', '2', 'unknown');
  await castByOthers(server, 'mal-7:6', Array(5).fill('canon'));
  await server.addToCatalog({ titles: [show(7)], episodes: rows(7, 3, () => ({ seedTag: 'mixed' })) });
  assert.deepEqual((await tagsOf('mal-7')).slice(0, 6), [
    'filler',
    'unknown',
    'mixed',
    'filler',
    'filler',
    'canon',
  ]);
  await seed('mal-7', '1-4', null);
  assert.deepEqual((await tagsOf('mal-7')).slice(0, 5), ['mixed', 'mixed', 'mixed', 'unknown', 'filler']);
});

test("a curator sees overturned and close episodes, and discards a dissenter's votes", async () => {
  const [dissenter] = await castByOthers(server, 'mal-2:1', Array(5).fill('filler'));
  await castByOthers(server, 'mal-2:2', ['canon', 'canon', 'canon', 'filler', 'filler']);
  await castByOthers(server, 'mal-2:3', Array(5).fill('canon'));
  await dissenter.sync('vote-range', [{ titleId: 'mal-2', from: 10, to: 12, choice: 'filler' }]);
  const disputed = async (query: string) =>
    (await curator.get(`/curator/tags/disputes${query}`)).items.map(({ title, number, tag }: any) => [
      title.id,
      number,
      tag,
    ]);
  assert.deepEqual(await disputed(''), [
    ['mal-2', 1, 'filler'],
    ['mal-2', 2, 'canon'],
  ]);
  assert.deepEqual(await disputed('?titleId=mal-1'), []);

  const [{ uid, votes, dissent }] = (await curator.get('/curator/tags/voters?titleId=mal-2')).items;
  assert.deepEqual({ uid, votes, dissent }, { uid: dissenter.uid, votes: 4, dissent: 4 });
  assert.deepEqual(await curator.call('DELETE', `/curator/tags/voters/${uid}`), { changed: 4 });
  await dissenter.sync('vote', [{ episodeId: 'mal-2:1', choice: 'filler' }], new Date(Date.now() - 60_000));
  assert.deepEqual(
    await disputed(''),
    [['mal-2', 2, 'canon']],
    'a vote queued before the discard stays discarded',
  );
  assert.equal((await curator.request('DELETE', '/curator/tags/voters/nobody')).status, 404);
});

test('only a curator may curate', async () => {
  const replies = await Promise.all([
    viewer.request('PUT', '/curator/tags/seeds', { titleId: 'mal-1', episodes: '1', tag: 'filler' }),
    viewer.request('GET', '/curator/tags/disputes'),
    viewer.request('GET', '/curator/tags/voters?titleId=mal-1'),
    viewer.request('DELETE', `/curator/tags/voters/${curator.uid}`),
  ]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [403, 403, 403, 403],
  );
});
