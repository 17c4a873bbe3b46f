import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assert as check, property, subarray } from 'fast-check';

import { moodSchema } from '../../model/mood/mood.model.ts';
import { MOOD_FITS, moodComment, moodFit } from './mood.util.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';

const GENRES = [
  'Iyashikei',
  'CGDCT',
  'Slice of Life',
  'Comedy',
  'Drama',
  'Action',
  'Mystery',
  'Sports',
  'Suspense',
  'Romance',
];
const faintest = Math.min(...MOOD_FITS);

test('cozy never gives horror, whatever else the title is', () => {
  return check(
    property(subarray(GENRES), (genres) => moodFit('cozy', [...genres, 'Horror']) < faintest),
    { seed: 3 },
  );
});

test('a comment gives a reason for any title that can be picked', () => {
  return check(
    property(subarray(GENRES), (genres) => {
      for (const mood of moodSchema.options.filter((option) => moodFit(option, genres) >= faintest)) {
        const comment = moodComment(mood, fakeTitle(1, { genres }), []);
        assert.match(comment, /I picked this for its \w/);
      }
    }),
    { seed: 3 },
  );
});

test('a comment gives the personal reason and a short length', () => {
  const chips = [
    { factor: 'studio', value: 'Madhouse', text: 'Madhouse, a studio you rate highly' },
  ] as const;
  const comment = moodComment('dark', fakeTitle(1, { genres: ['Horror'] }), chips);
  assert.match(comment, /It's from Madhouse, a studio you rate highly\. It's only 12 episodes\.$/);
});
