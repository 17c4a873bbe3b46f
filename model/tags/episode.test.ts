import assert from 'node:assert/strict';
import { test } from 'node:test';

import { airedEpisodes } from './episode.util.ts';
import { fakeTitle } from '../testing/fake-title.ts';
import { loggableEpisodes } from '../titles/title.util.ts';

const now = new Date('2027-01-06T00:00:00Z');
const airsAt = Date.parse('2027-01-09T00:00:00Z');
const airing = (facts: object) => fakeTitle(1, { status: 'airing', episodeCount: 12, ...facts });

test('a listed date of the next episode says what has aired, whatever the viewer claims', () => {
  const title = airing({ lastListedEpisode: 8, scheduledEpisodes: [{ number: 8, airsAt }] });
  assert.deepEqual(
    [0, 10].map((furthest) => airedEpisodes(title, furthest, now)),
    [7, 7],
  );
  assert.equal(airedEpisodes(title, 0, new Date(airsAt)), 8);
});

test('a guessed date bars neither a log nor a vote on what was logged', () => {
  const title = airing({
    lastListedEpisode: 2,
    scheduledEpisodes: [{ number: 2, airsAt, isExpected: true }],
  });
  assert.equal(loggableEpisodes(title, now), 12);
  assert.deepEqual(
    [0, 3].map((furthest) => airedEpisodes(title, furthest, now)),
    [1, 3],
  );
});

test('with no dates, the viewer is trusted up to the count', () => {
  assert.deepEqual(
    [0, 3, 99].map((furthest) => airedEpisodes(airing({}), furthest, now)),
    [0, 3, 12],
  );
});
