import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeProgress, isFinished, lastEpisodeOf, readProgress } from './library.util.ts';
import { progressWrite } from '../../model/list/list-edit.util.ts';
import { describeTitle, initialsOf } from '../../model/titles/title-label.util.ts';

const title = (name: string, facts = {}): any => ({
  id: name,
  name,
  status: 'finished',
  episodeCount: 12,
  ...facts,
});
const entry = (name: string, status: string, progress: number, facts = {}): any => ({
  titleId: name,
  title: title(name, facts),
  status,
  progress,
  furthest: progress,
  rating: null,
});

const endless = entry('Pokémon', 'watching', 1098, { episodeCount: null });

test('an unknown total shows as "?" and never counts as finished', () => {
  assert.deepEqual([describeProgress(1098, endless.title), isFinished(endless)], ['1098 / ?', false]);
});

test('typed progress is a whole number up to the last episode, and nothing before the premiere', () => {
  assert.deepEqual(readProgress(' 12', 12), { progress: 12 });
  for (const typed of ['', '13', '-1', '1.5', '1e1'])
    assert.equal(readProgress(typed, 12).error, 'Enter a number from 0 to 12.');
  assert.equal(lastEpisodeOf(title('Soon', { status: 'upcoming', startDate: '2999' }), null, new Date()), 0);
});

test('going back hides episodes again, except on a rewatch', () => {
  const before = { status: 'watching', progress: 6, furthest: 6, rating: null } as const;
  assert.deepEqual(progressWrite('a', before, 5), {
    op: 'correct',
    payload: { titleId: 'a', progress: 5, furthest: 5 },
  });
  assert.deepEqual(progressWrite('a', { ...before, furthest: 12 }, 5).payload, {
    titleId: 'a',
    progress: 5,
    furthest: 12,
  });
});

test('a title is described and abbreviated with what is known of it', () => {
  assert.equal(describeTitle(title('a', { format: 'tv', startDate: '2013-04' })), 'TV · 2013 · 12 episodes');
  assert.equal(
    describeTitle(title('a', { format: 'movie', episodeCount: 1, episodeMinutes: 124 })),
    'Film · 124 min',
  );
  assert.deepEqual(['Attack on Titan', 'The', '進撃の巨人', '∞'].map(initialsOf), ['AT', 'T', '進', '']);
});
