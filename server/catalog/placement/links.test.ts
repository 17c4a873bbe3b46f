import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { placementsOf } from '../testing/placed.ts';
import { fakeTitle } from '../../../model/testing/fake-title.ts';
import { relationTypeSchema, titleFormatSchema } from '../../../model/titles/title.model.ts';

test('a crossover does not make Conan and Lupin one franchise', () => {
  const placed = placementsOf([
    fakeTitle(235, { name: 'Detective Conan', popularity: 300, links: [['side_story', 6115]] }),
    fakeTitle(1412, { name: 'Lupin III', popularity: 100, links: [['side_story', 6115]] }),
    fakeTitle(6115, { name: 'Lupin III vs. Detective Conan', format: 'special', popularity: 30 }),
  ]);
  assert.equal(placed.get('mal-1412')!.franchiseId, 'mal-1412');
  assert.partialDeepStrictEqual(placed.get('mal-6115'), {
    franchiseId: 'mal-235',
    role: 'side',
    requires: ['mal-235'],
  });
});

test('Fairy Tail is not Rave, and a spin-off is its own franchise', () => {
  const placed = placementsOf([
    fakeTitle(246, { name: 'Rave', links: [['side_story', 18393]] }),
    fakeTitle(6702, { name: 'Fairy Tail', links: [['spin_off', 7000]] }),
    fakeTitle(7000, { links: [['parent_story', 6702]] }),
    fakeTitle(18393, { name: 'Fairy Tail x Rave', format: 'ova', links: [['parent_story', 6702]] }),
  ]);
  for (const id of ['mal-246', 'mal-6702', 'mal-7000']) assert.equal(placed.get(id)!.franchiseId, id);
});

for (const [name, startDate, format, prequelDate] of [
  ['One Piece', '1999-10-20', 'ona', '2024-01-22'],
  ['Jujutsu Kaisen', '2020-10-03', 'movie', '2021-12-24'],
  ['Re:Zero', '2016-04-04', 'movie', '2019-11-08'],
] as const) {
  test(`${name} is no sequel of a prequel made later`, () => {
    const placed = placementsOf([
      fakeTitle(1, { name, startDate, popularity: 2_000_000, links: [['prequel', 2]] }),
      fakeTitle(2, { format, startDate: prequelDate }),
    ]);
    assert.partialDeepStrictEqual(placed.get('mal-1'), { role: 'main', isSequel: false, isEntry: true });
    assert.equal(placed.get('mal-2')!.role, 'side');
  });
}

test('requirements pass through a film, from links recorded at either end', () => {
  const placed = placementsOf([
    fakeTitle(1, { startDate: '2010', links: [['sequel', 2]] }),
    fakeTitle(2, { startDate: '2011', format: 'movie' }),
    fakeTitle(3, { startDate: '2012', popularity: 9999, links: [['prequel', 2]] }),
    fakeTitle(4, { startDate: null, status: 'upcoming', links: [['prequel', 3]] }),
  ]);
  assert.deepEqual(placed.get('mal-3')!.requires, ['mal-1']);
  assert.deepEqual(placed.get('mal-4')!.requires, ['mal-1', 'mal-3']);
  assert.ok(placed.get('mal-1')!.isEntry);
});

test('a story told twice is required once, in its original telling', () => {
  const placed = placementsOf([
    fakeTitle(1, {
      startDate: '2017',
      popularity: 9999,
      links: [
        ['summary', 2],
        ['alternative_version', 3],
      ],
    }),
    fakeTitle(2, { startDate: '2018', format: 'movie' }),
    fakeTitle(3, { startDate: '2019' }),
    fakeTitle(4, {
      startDate: '2020',
      format: 'movie',
      links: [
        ['prequel', 1],
        ['prequel', 2],
        ['prequel', 3],
      ],
    }),
    fakeTitle(5, { startDate: '2020', links: [['prequel', 3]] }),
  ]);
  assert.deepEqual(placed.get('mal-4')!.requires, ['mal-1']);
  assert.deepEqual(placed.get('mal-5')!.requires, ['mal-1', 'mal-3']);
  assert.deepEqual([placed.get('mal-1')!.standsFor, placed.get('mal-3')!.standsFor], [['mal-3'], ['mal-1']]);
});

test('a recap is never the entry, however popular', () => {
  const placed = placementsOf([
    fakeTitle(1, { format: 'movie', popularity: 9999, links: [['full_story', 2]] }),
    fakeTitle(2),
  ]);
  assert.partialDeepStrictEqual(placed.get('mal-1'), { franchiseId: 'mal-2', role: 'recap', isEntry: false });
});

test('any tangle of links gives each franchise one entry, and never a sequel', async () => {
  const facts = fc.record({
    format: fc.constantFrom(...titleFormatSchema.options),
    startDate: fc.constantFrom(null, '2001', '2002-04', '2003-01-05', '2004'),
    popularity: fc.nat(5),
    links: fc.array(fc.tuple(fc.constantFrom(...relationTypeSchema.options), fc.nat(12)), { maxLength: 4 }),
  });
  const property = fc.property(fc.array(facts, { maxLength: 10 }), (rows) => {
    const placed = placementsOf(rows.map((row, malId) => fakeTitle(malId, row)));
    assert.equal(placed.size, rows.length);
    for (const [franchiseId, members] of Map.groupBy(placed.values(), (place) => place.franchiseId)) {
      assert.equal(placed.get(franchiseId)!.franchiseId, franchiseId);
      const entries = members.filter(({ isEntry }) => isEntry);
      assert.equal(entries.length, 1);
      assert.deepEqual(entries[0].requires, []);
      for (const id of members.flatMap(({ requires }) => requires)) {
        assert.equal(placed.get(id)!.franchiseId, franchiseId);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a recap that calls its story a summary does not stand in for it', () => {
  const placed = placementsOf([
    fakeTitle(1, { startDate: '2010', links: [['summary', 2]] }),
    fakeTitle(2, {
      startDate: '2011',
      format: 'special',
      links: [
        ['summary', 1],
        ['prequel', 1],
      ],
    }),
    fakeTitle(3, { startDate: '2012', links: [['prequel', 2]] }),
  ]);
  assert.deepEqual(placed.get('mal-3')!.requires, ['mal-1']);
});
