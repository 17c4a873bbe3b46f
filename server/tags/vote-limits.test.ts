import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addDays } from 'date-fns/addDays';

import { numbersOf } from '../../model/tags/episode-range.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { episodesOf, errorsOf, write } from './testing/voting.ts';

// Each title's first 50 episodes are seeded Filler, and the other 50 have no seed.
const MAL_IDS = [1, 2, 3, 4, 5, 6];
const server = await startTestServer({
  titles: MAL_IDS.map((malId) => show(malId, { episodeCount: 100 })),
  episodes: MAL_IDS.flatMap((malId) =>
    numbersOf({ from: 1, to: 50 }).map((number) => ({ malId, number, seedTag: 'filler' as const })),
  ),
});
after(server.stop);
const curator = await server.signIn({ isCurator: true });

const range = (malId: number, from: number, to: number, choice: string | null) =>
  write('vote-range', { titleId: `mal-${malId}`, from, to, choice });
const mark = (episodeId: string, isWorth: boolean, at?: number) => write('worth', { episodeId, isWorth }, at);
const accounts = (count: number) => Promise.all(Array.from({ length: count }, () => server.signIn()));

test('a new account casts 30 votes a day against the seeds, any number with them, and is told why', async () => {
  const viewer = await server.signIn();
  const errors = await errorsOf(viewer, [
    range(1, 1, 50, 'filler'),
    range(1, 51, 100, 'canon'),
    range(1, 51, 81, 'mixed'),
    range(1, 1, 20, 'canon'),
    range(1, 51, 60, 'filler'),
    range(1, 1, 100, null),
  ]);
  assert.deepEqual(errors.map(Boolean), [false, false, true, false, false, false]);
  assert.match(errors[2]!, /first week .* 30 votes a day/);
  const { status, body } = await viewer.request('PUT', '/votes', { episodeId: 'mal-1:1', choice: 'mixed' });
  assert.deepEqual([status, body.code], [429, 'new_account_limit']);
  await viewer.call('PUT', '/votes', { episodeId: 'mal-1:1', choice: 'filler' });
});

test('votes that are sent at once cannot pass the limit together', async () => {
  const viewer = await server.signIn();
  const replies = await Promise.all(
    numbersOf({ from: 51, to: 90 }).map((number) =>
      viewer.request('PUT', '/votes', { episodeId: `mal-2:${number}`, choice: 'filler' }),
    ),
  );
  assert.equal(replies.filter(({ status }) => status === 200).length, 30);
});

test('five new accounts turn at most 30 episodes, which Disputes shows first until they are seeded', async () => {
  for (const viewer of await accounts(5))
    await errorsOf(
      viewer,
      numbersOf({ from: 51, to: 100 }).map((number) => range(3, number, number, 'filler')),
    );
  const massChanges = async () => (await curator.get('/curator/tags/disputes')).massChanges;
  assert.partialDeepStrictEqual(await massChanges(), [{ title: { id: 'mal-3' }, episodes: 30, filler: 30 }]);
  await curator.call('PUT', '/curator/tags/seeds', { titleId: 'mal-3', episodes: '51-80', tag: 'filler' });
  assert.deepEqual(await massChanges(), []);
});

test('a barred account loses its votes and marks, and casts none until it is allowed again', async () => {
  const viewer = await server.signIn({ displayName: 'Vandal' });
  const cast = () => errorsOf(viewer, [range(4, 1, 3, 'canon'), mark('mal-4:9', true)]);
  await cast();
  assert.deepEqual(await curator.call('PUT', `/curator/tags/barred/${viewer.uid}`), { changed: 3 });
  assert.deepEqual((await curator.get('/curator/tags/barred')).items, [
    { uid: viewer.uid, displayName: 'Vandal' },
  ]);
  assert.deepEqual(await cast(), Array(2).fill('A curator has barred this account from voting.'));
  const episodes = await episodesOf(viewer, 'mal-4');
  assert.deepEqual([episodes[0].votes.canon, episodes[8].worthMarks], [0, 0]);

  await curator.call('DELETE', `/curator/tags/barred/${viewer.uid}`);
  assert.deepEqual(await cast(), [null, null]);
  assert.equal((await curator.request('PUT', `/curator/tags/barred/${curator.uid}`)).status, 422);
});

test('only filler takes a mark, each viewer has one, and from three the path points it out', async () => {
  const [first, ...others] = await accounts(3);
  const pointedOut = async () => (await first.get('/paths/mal-5')).nodes[0].worthWatching;
  for (const viewer of [...others, ...others]) await errorsOf(viewer, [mark('mal-5:7', true)]);
  assert.deepEqual(await pointedOut(), []);
  const errors = await errorsOf(first, [
    mark('mal-5:7', true),
    mark('mal-5:7', false, 1),
    mark('mal-5:60', true),
  ]);
  assert.deepEqual(errors, [null, null, 'Episode 60 is not filler, so it takes no mark.']);
  assert.partialDeepStrictEqual((await episodesOf(first, 'mal-5'))[6], { worthMarks: 3, myMark: true });
  assert.deepEqual(await pointedOut(), [7]);
  await others[0].call('DELETE', '/account');
  assert.deepEqual(await pointedOut(), []);
});

test('the limit starts again each day, ends after a week, and never holds a curator', async () => {
  assert.deepEqual(await errorsOf(curator, [range(6, 1, 100, 'mixed')]), [null]);
  const viewer = await server.signIn();
  const start = server.ctx.now();
  const takes = async (day: number, count: number) => {
    server.setTime(addDays(start, day));
    return !(await errorsOf(viewer, [range(6, 1, count, 'canon')]))[0];
  };
  assert.deepEqual(
    [await takes(0, 30), await takes(0, 1), await takes(2, 30), await takes(6, 31), await takes(8, 50)],
    [true, false, true, false, true],
  );
});
