import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { FACTOR_WEIGHTS, TRAIT_FACTORS } from '../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { chipsFor } from './chips.util.ts';
import { matchScore, traitPartsFor, trendPart } from './score.util.ts';
import { NO_FAVOURITES, ratingsByTrait, tasteWeights, traitsOf } from './taste.util.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';

const SEEDED = { seed: 3, numRuns: 400 };
const unit = fc.double({ min: 0, max: 1, noNaN: true });
const names = fc.array(fc.constantFrom(...'abcdefgh'), { maxLength: 7 });
const traits = fc.record({ genres: names, studios: names, voiceActors: names });
const ratings = fc.array(fc.record({ title: traits, rating: fc.option(fc.integer({ min: 1, max: 10 })) }));
const picks = fc.record({ genre: names, studio: names, voiceActor: names });

test('a rating adds (r − 5.5) / 4.5 to genres, studios and the top five actors; a favourite adds 1', () => {
  const title = fakeTitle(1, { genres: ['Drama', 'Drama'], studios: ['Bones'], voiceActors: [...'abcdef'] });
  const taste = tasteWeights([{ title, rating: 8 }], { ...NO_FAVOURITES, studio: ['Bones'] });
  assert.equal(taste.genre.get('Drama'), 2.5 / 4.5);
  assert.equal(taste.studio.get('Bones'), 7 / 4.5);
  assert.deepEqual([...taste.voiceActor.keys()], [...'abcde']);
});

test('ratings that cancel leave exactly nothing', () => {
  const title = fakeTitle(1, { genres: ['Drama'] });
  const taste = tasteWeights([9, 8, 1, 4].map((rating) => ({ title, rating })));
  assert.equal(taste.genre.get('Drama'), 0);
});

test('the score is the weighted sum less the gems term', async () => {
  const parts = fc.record({ genre: unit, studio: unit, voiceActor: unit, regionalTrend: unit });
  const property = fc.property(parts, unit, fc.nat(100), (p, percentile, gems) => {
    const match = 0.35 * p.genre + 0.25 * p.studio + 0.2 * p.voiceActor + 0.2 * p.regionalTrend;
    assert.ok(Math.abs(matchScore(p, percentile, gems) - (match - gems * percentile * 0.003)) < 1e-12);
  });
  await fc.assert(property, SEEDED);
});

test('a part lies in 0 to 1, needs something liked, and is above 0 when nothing is disliked', async () => {
  const property = fc.property(ratings, picks, traits, (entries, favourites, title) => {
    const taste = tasteWeights(entries, favourites);
    const parts = traitPartsFor(taste)(title);
    for (const factor of TRAIT_FACTORS) {
      const weights = traitsOf(title)[factor].map((name) => taste[factor].get(name) ?? 0);
      assert.ok(parts[factor] >= 0 && parts[factor] <= 1);
      if (!weights.some((weight) => weight > 0)) assert.equal(parts[factor], 0);
      else if (weights.every((weight) => weight >= 0)) assert.ok(parts[factor] > 0);
    }
  });
  await fc.assert(property, SEEDED);
});

test('chips are the largest weighted parts, and name only what the title has and the viewer likes', async () => {
  const property = fc.property(
    ratings,
    picks,
    traits,
    unit,
    fc.nat(9),
    (entries, favourites, title, trend, viewers) => {
      const taste = tasteWeights(entries, favourites);
      const parts = { ...traitPartsFor(taste)(title), regionalTrend: trend };
      const likings = { ratings: ratingsByTrait(entries), taste, favourites, rarity: () => 1 };
      const chips = chipsFor(title, parts, likings, { region: 'BR', viewers });
      const shares = Object.entries(parts)
        .filter(([, part]) => part > 0)
        .map(([factor, part]) => FACTOR_WEIGHTS[factor] * part);
      assert.deepEqual(
        chips.map(({ factor }) => FACTOR_WEIGHTS[factor] * parts[factor]),
        shares.sort((a, b) => b - a).slice(0, 3),
      );
      for (const { factor, value, text } of chips) {
        if (factor === 'regionalTrend') {
          assert.equal(text.includes('your region'), viewers >= 5);
          continue;
        }
        assert.ok(traitsOf(title)[factor].includes(value) && taste[factor].get(value)! > 0);
        assert.equal(text.includes('favourite'), favourites[factor].includes(value));
      }
    },
  );
  await fc.assert(property, SEEDED);
});

function chipsAfter(entries: { title: CatalogTitle; rating: number }[], title: CatalogTitle): string[] {
  const taste = tasteWeights(entries);
  const likings = { ratings: ratingsByTrait(entries), taste, favourites: NO_FAVOURITES, rarity: () => 1 };
  const parts = { ...traitPartsFor(taste)(title), regionalTrend: 0 };
  return chipsFor(title, parts, likings, { region: 'US', viewers: 0 }).map(({ text }) => text);
}

test("a chip's wording follows the level of the ratings, however many there are", () => {
  const title = fakeTitle(1, { studios: ['Madhouse'] });
  const after = (ratings: number[]) =>
    chipsAfter(
      ratings.map((rating) => ({ title, rating })),
      title,
    );
  assert.deepEqual([[9], [7, 7, 7], [6, 6, 6, 6, 6], [10, 10, 1, 2], [5]].flatMap(after), [
    'Madhouse, a studio you rate highly',
    'Madhouse, a studio you like',
    'Madhouse, a studio you find decent',
    'Madhouse, a studio you find decent',
  ]);
});

test("the genre chip names what sets a title apart, not what runs through the viewer's whole list", () => {
  const rated = (count: number, genres: string[], rating: number) =>
    Array.from({ length: count }, () => ({ title: fakeTitle(1, { genres }), rating }));
  const list = [
    ...rated(20, ['Shounen'], 9),
    ...rated(3, ['Shounen', 'Sports'], 9),
    ...rated(2, ['Music'], 6),
  ];
  const chipOf = (genres: string[]) => chipsAfter(list, fakeTitle(2, { genres }))[0].split(',')[0];
  assert.equal(chipOf(['Shounen', 'Sports']), 'Sports');
  assert.equal(chipOf(['Shounen', 'Music']), 'Shounen');
});

test('an obscure title has a trend only once five viewers in the region log it', () => {
  const obscure = { members: 900, mostMembers: 1_000_000, popularAbove: 25_000, mostViewers: 30 };
  assert.equal(trendPart({ ...obscure, viewers: 4 }), 0);
  assert.ok(trendPart({ ...obscure, viewers: 5 }) > 0);
  assert.ok(
    trendPart({ ...obscure, viewers: 30 }) > trendPart({ ...obscure, members: 1_000_000, viewers: 0 }),
  );
});
