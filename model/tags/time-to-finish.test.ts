import assert from 'node:assert/strict';
import { test } from 'node:test';

import { plainEpisode } from './episode.util.ts';
import { describeFillerShare, fillerAhead, fillerToSkip } from './filler-guide.util.ts';
import { fakeEpisodes } from '../testing/fake-episodes.ts';
import { formatDuration, timeToFinish } from './time-to-finish.util.ts';

test('filler is left out, while mixed and unknown count in full', () => {
  const episodes = fakeEpisodes('ccfmmuuccfcc');
  const time = timeToFinish({ episodeCount: 12 }, episodes, 0);
  assert.deepEqual([time.total, time.fillerAware].map(formatDuration), ['4h 48m', '4h 0m']);
  assert.deepEqual(timeToFinish({ episodeCount: 12 }, episodes, 9), {
    total: 72,
    fillerAware: 48,
    isEstimate: false,
    isCatchUp: false,
  });
  assert.equal(timeToFinish({ episodeCount: 12 }, episodes, 13).total, 0);
});

test('unaired episodes count toward finishing, but not toward catching up', () => {
  const episodes = fakeEpisodes('cccc').map((episode) => ({ ...episode, aired: episode.number < 4 }));
  assert.equal(timeToFinish({ episodeCount: 4 }, episodes, 1).total, 72);
  assert.deepEqual(timeToFinish({ episodeCount: null }, episodes, 1), {
    total: 48,
    fillerAware: 48,
    isEstimate: false,
    isCatchUp: true,
  });
});

test("an unknown length is estimated from the title's format, and marked", () => {
  const film = [plainEpisode({ format: 'movie', episodeMinutes: null }, 1)];
  const { total, isEstimate } = timeToFinish({ episodeCount: 1 }, film, 0);
  assert.deepEqual([total, isEstimate], [90, true]);
});

test('a duration rounds to the minute before it is split', () => {
  assert.deepEqual([0, 48, 119.6, 28_128].map(formatDuration), ['0h 0m', '0h 48m', '2h 0m', '468h 48m']);
});

test('skipping takes only the aired filler that comes next', () => {
  const episodes = fakeEpisodes('cffmfuff');
  assert.equal(fillerToSkip(episodes, 0), null);
  assert.deepEqual(fillerToSkip(episodes, 1), { from: 2, to: 3 });
  assert.deepEqual(fillerToSkip(episodes, 4), { from: 5, to: 5 });
  const airing = episodes.map((episode) => ({ ...episode, aired: episode.number < 8 }));
  assert.deepEqual(fillerToSkip(airing, 6), { from: 7, to: 7 });
  assert.deepEqual(fillerAhead(episodes, 2), [
    { from: 3, to: 3 },
    { from: 5, to: 5 },
    { from: 7, to: 8 },
  ]);
});

test('the filler share claims no more than is known', () => {
  const shares = ['uu', 'cu', 'cm', 'ff', 'cf', `f${'c'.repeat(400)}`]
    .map(fakeEpisodes)
    .map(describeFillerShare);
  assert.deepEqual(shares, [
    'No tags yet',
    'No filler known',
    'No filler',
    'All filler',
    '50% filler',
    '1% filler',
  ]);
});
