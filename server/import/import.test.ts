import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { filledText } from '../../model/api/api.model.ts';
import { detailsSchema } from '../../model/list/list.model.ts';
import { looseDayOf } from '../../model/list/loose-day.util.ts';
import { ratingOfScore, tidyName, viewingOf } from './import.util.ts';

test('only a score of 0 is unrated', () => {
  assert.deepEqual(
    [0, 3, 14, 85, 100].map((score) => ratingOfScore(score, 100)),
    [null, 1, 1, 9, 10],
  );
});

test('any name, note or tag can be stored once tidied', async () => {
  const texts = fc.array(fc.constantFrom('\0', '\ud83d', '😀', '\n', ' ', 'a'), {
    maxLength: 400,
    size: 'max',
  });
  const property = fc.property(texts, (parts) => {
    const text = parts.join('');
    filledText(300).parse(tidyName(`a${text}`));
    detailsSchema.parse(viewingOf({ shelf: 'watching', progress: 0, notes: text, tags: [text] }).details);
  });
  await fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a date keeps as much as is known of it', () => {
  const parts = [
    [2024, 6, 4],
    [2017, 10, null],
    [2017, 0, 0],
    [0, 10, 5],
    [0, 0, 0],
    [2024, 13, 1],
  ];
  assert.deepEqual(
    parts.map(([year, month, day]) => looseDayOf(year, month, day)),
    ['2024-06-04', '2017-10', '2017', '0000-10-05', undefined, undefined],
  );
});
