import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as holds, constantFrom, integer, property, record } from 'fast-check';

import {
  episodesAfter,
  parseVotableRanges,
  restoringWrites,
  voteWrites,
  withVotes,
} from './episode-view.util.ts';
import { nextStepOf } from '../../components/title/next-step.util.ts';
import { previewSeeds } from '../../components/tag-curation/seed-preview.util.ts';
import { TAG_CHOICES } from '../../model/tags/tag.util.ts';
import { fakeEpisodes } from '../../model/testing/fake-episodes.ts';

const title = { id: 'mal-1', format: 'tv', episodeMinutes: 24, loggableEpisodes: null } as const;

test('a waiting vote resolves the tag at once, and only on its own title', () => {
  const known = fakeEpisodes('c').map((episode) => ({
    ...episode,
    votes: { canon: 1, mixed: 0, filler: 3 },
  }));
  const writes = [...voteWrites('mal-1', [1], 'filler'), ...voteWrites('mal-2', [1], 'canon')];
  const [episode] = episodesAfter(title, known, 0, writes);
  assert.deepEqual([episode.tag, episode.votes.filler, episode.myVote], ['filler', 4, 'filler']);
});

test('votes laid over twice count once, and their undo restores everything', () => {
  const ballot = record({
    numbers: array(integer({ min: 1, max: 8 })),
    choice: constantFrom(...TAG_CHOICES, null),
  });
  const rule = property(array(ballot), array(ballot), (earlier, later) => {
    const [first, second] = [earlier, later].map((ballots) =>
      ballots.flatMap(({ numbers, choice }) => voteWrites('mal-1', numbers, choice)),
    );
    const before = withVotes('mal-1', fakeEpisodes('ccffmmuu'), first);
    const after = withVotes('mal-1', before, second);
    assert.deepEqual(withVotes('mal-1', after, second), after);
    assert.deepEqual(withVotes('mal-1', after, restoringWrites('mal-1', before)), before);
  });
  holds(rule, { seed: 1 });
});

test('a log made offline adds its episodes, and a correction hides names again', () => {
  const known = fakeEpisodes('cc').map((episode) => ({ ...episode, aired: false }));
  const ahead = episodesAfter(title, known, 3, []).map(({ id, aired }) => [id, aired]);
  assert.deepEqual(ahead, [
    ['mal-1:1', true],
    ['mal-1:2', true],
    ['mal-1:3', true],
  ]);
  assert.deepEqual(
    episodesAfter(title, known, 1, []).map(({ name }) => name),
    ['Name 1', null],
  );
  assert.match(
    parseVotableRanges('1-2', episodesAfter(title, known, 1, [])).error ?? '',
    /Episode 2 is not known to have aired/,
  );
});

test('a preview tells retagged episodes from those that votes still decide', () => {
  const episodes = fakeEpisodes('ccfu');
  episodes[1].votes = { canon: 5, mixed: 0, filler: 0 };
  const { retagged, outvoted } = previewSeeds(episodes, [{ from: 1, to: 4 }], 'filler');
  assert.deepEqual({ retagged, outvoted }, { retagged: [1, 4], outvoted: [2] });
});

test("a title's main step follows what has aired", () => {
  const label = (
    episodeCount: number | null,
    loggableEpisodes: number | null,
    progress: number,
    status = 'watching',
  ) =>
    nextStepOf({ episodeCount, loggableEpisodes }, {
      status,
      progress,
      furthest: progress,
      rating: null,
    } as never).label;
  assert.equal(label(null, null, 1098), 'Log episode 1099');
  assert.equal(label(1, 1, 0), 'Mark watched');
  assert.equal(label(12, 0, 0), 'Not aired yet');
  assert.equal(label(12, 5, 5), 'Caught up');
  assert.equal(label(12, 12, 12), 'Mark completed');
  assert.equal(label(12, 12, 12, 'completed'), 'Watch again');
});
