import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  cardLinkOf,
  CODE_ALPHABET,
  formatCardCode,
  parseCardCode,
} from '../../model/taste-card/card-code.util.ts';
import { placementsOf } from '../catalog/testing/placed.ts';
import { likesAnything, likingsOf, lovedTitles, tasteOverlap } from './taste-card.util.ts';
import { NO_FAVOURITES } from '../feed/taste.util.ts';
import { atOnce } from '../steps.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';

test('overlap is the same from either side, from 0 to 1, and 1 with oneself', async () => {
  const names = fc.subarray(['A', 'B', 'C', 'D']);
  const title = fc.record({ genres: names, studios: names }).map((facts) => fakeTitle(1, facts));
  const likings = fc
    .array(fc.record({ title, rating: fc.integer({ min: 1, max: 10 }) }))
    .map((entries) => atOnce(likingsOf(entries, NO_FAVOURITES)));
  const property = fc.property(likings, likings, (mine, theirs) => {
    const overlap = tasteOverlap(mine, theirs);
    assert.ok(overlap >= 0 && overlap <= 1);
    assert.ok(Math.abs(overlap - tasteOverlap(theirs, mine)) < 1e-9);
    assert.equal(Math.round(tasteOverlap(mine, mine) * 100), likesAnything(mine) ? 100 : 0);
  });
  await fc.assert(property, { seed: 1 });
});

test('the seasons of one favourite do not crowd other franchises off a card', () => {
  const seasons = Array.from({ length: 205 }, (_, index) =>
    fakeTitle(index + 1, { startDate: `${1990 + index}`, links: [['prequel', index]] }),
  );
  const other = fakeTitle(999);
  const placed = placementsOf([...seasons, other]);
  const entries = [...seasons.map((title) => ({ title, rating: 10 })), { title: other, rating: 8 }];
  const loved = atOnce(lovedTitles(entries, (id) => placed.get(id)!)).map(({ malId }) => malId);
  assert.deepEqual([loved.length, loved.slice(0, 3)], [200, [1, 999, 2]]);
});

test('a code is read from its link, and from however it is typed', async () => {
  const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 12, maxLength: 12 });
  const property = fc.property(codes, (code) => {
    const sloppy = ` ${formatCardCode(code).toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l')}\n`;
    assert.deepEqual([cardLinkOf(code), sloppy].map(parseCardCode), [code, code]);
  });
  await fc.assert(property, { seed: 1 });
  for (const text of ['', 'https://example.com/7K2M9QXD4TBA', '7K2M-9QXD'])
    assert.equal(parseCardCode(text), null);
});

test('a code is found in the message that it was sent in', () => {
  for (const text of [
    'My code: 8YP7-M99H-CXAV.',
    'here is my card code 8YP7 M99H CXAV what about mine',
    'Recommending this!\n"8yp7–m99h–cxav"',
    'Compare (animewatch://compare?code=8YP7M99HCXAV)',
    '８ＹＰ７－Ｍ９９Ｈ－ＣＸＡＶ',
  ])
    assert.equal(parseCardCode(text), '8YP7M99HCXAV', text);
  assert.equal(parseCardCode('What does this mean, then?'), null);
});
