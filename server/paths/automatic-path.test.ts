import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { automaticPath } from './automatic-path.util.ts';
import { plainChapterName } from './chapter-names.util.ts';
import { belongsOnPath } from '../catalog/placement/title-traits.ts';
import { catalogOf } from '../catalog/testing/placed.ts';
import { pathProblem } from '../../model/paths/path-edit.util.ts';
import { pathEditSchema } from '../../model/paths/path.model.ts';
import { fakeTitle, type FakeFacts } from '../../model/testing/fake-title.ts';
import { relationTypeSchema, titleFormatSchema, type CatalogTitle } from '../../model/titles/title.model.ts';

/** The path of the first title's franchise. */
function pathOf(titles: CatalogTitle[], airDates: string[] = []) {
  const catalog = catalogOf(titles);
  const placementOf = (id: string) => catalog.placement(id);
  const members = catalog.inOrder(placementOf(titles[0].id).franchiseId);
  const entry = members.find(({ id }) => placementOf(id).isEntry)!;
  const episodesOf = (id: string) =>
    Array.from({ length: titles.find((title) => title.id === id)!.episodeCount ?? 0 }, (_, index) => ({
      airDate: airDates[index] ?? null,
    }));
  const chapters = automaticPath(members, { entry, placementOf, episodesOf }).map(({ steps }) => ({
    name: plainChapterName(steps, entry, (id) => catalog.title(id)),
    steps,
  }));
  const steps = chapters.flatMap((chapter) => chapter.steps);
  const brief = steps.map(({ titleId, kind, from, to }) => `${titleId.slice(4)} ${kind} ${from}-${to ?? ''}`);
  return { chapters, steps, brief, members, entry };
}

const film = (malId: number, startDate: string, facts: FakeFacts = {}) =>
  fakeTitle(malId, { format: 'movie', episodeCount: 1, startDate, links: [['parent_story', 1]], ...facts });

test('seasons open chapters, with side stories and recaps where they came out', () => {
  const { brief, chapters } = pathOf([
    fakeTitle(1, { name: 'Lantern Road' }),
    fakeTitle(2, { name: 'Lantern Road: Second Season', startDate: '2013', links: [['prequel', 1]] }),
    film(3, '2012-01-01', { links: [['full_story', 1]] }),
    film(4, '2011-01-01'),
    film(5, '2011-02-01', { format: 'music' }),
    film(6, '2011-03-01', { adult: true }),
  ]);
  assert.deepEqual(brief, ['1 required 1-', '4 optional 1-', '3 recap 1-', '2 required 1-']);
  assert.deepEqual(
    chapters.map(({ name }) => name),
    ['Lantern Road', 'Second Season'],
  );
});

test('a side story waits for its series, and a prequel leads one of the same date', () => {
  const { brief } = pathOf([fakeTitle(1, { links: [['prequel', 3]] }), film(2, '2009-01-01'), fakeTitle(3)]);
  assert.deepEqual(
    brief.map((step) => step[0]),
    ['3', '1', '2'],
  );
});

test('a film sits inside a long series, by air dates or else by weeks', () => {
  const titles = [fakeTitle(1, { episodeCount: 50, startDate: '2010-01-01' }), film(2, '2010-03-01')];
  assert.deepEqual(pathOf(titles).brief, ['1 required 1-9', '2 optional 1-', '1 required 10-']);
  assert.equal(pathOf(titles, ['2010-01-01', '2010-02-28', '2010-03-02']).brief[0], '1 required 1-2');
  assert.equal(pathOf([{ ...titles[0], episodeCount: 24 }, titles[1]]).steps.length, 2);
});

test('a lesser-known retelling is optional, unless it continues the story or the story continues from it', () => {
  const retelling = (links: FakeFacts['links'], ...later: CatalogTitle[]) =>
    pathOf([
      fakeTitle(1),
      fakeTitle(2, { startDate: '2012', links: [['prequel', 1]] }),
      fakeTitle(3, { startDate: '2014', popularity: 10, links: [['alternative_version', 2], ...links!] }),
      ...later,
    ]).brief[2];
  assert.equal(retelling([['prequel', 1]]), '3 optional 1-');
  assert.equal(retelling([['prequel', 2]]), '3 required 1-');
  const next = fakeTitle(4, { startDate: '2016', links: [['prequel', 3]] });
  assert.equal(retelling([['prequel', 1]], next), '3 required 1-');
});

test('any tangle of links gives a path that holds every title and that a curator could save', async () => {
  const facts = fc.record({
    format: fc.constantFrom('tv', 'movie', ...titleFormatSchema.options),
    startDate: fc.constantFrom(
      null,
      '2001',
      '2001-04',
      '2001-01-05',
      '2001-03-01',
      '2001-09-09',
      '2003-01-05',
    ),
    episodeCount: fc.constantFrom(null, 1, 12, 60),
    popularity: fc.nat(5),
    links: fc.array(fc.tuple(fc.constantFrom(...relationTypeSchema.options), fc.nat(7)), { maxLength: 5 }),
  });
  const property = fc.property(fc.array(facts, { minLength: 1, maxLength: 8 }), (rows) => {
    const { chapters, steps, members, entry } = pathOf(rows.map((row, malId) => fakeTitle(malId, row)));
    const expected = members.filter((title) => belongsOnPath(title, entry)).map(({ id }) => id);
    assert.deepEqual(new Set(steps.map(({ titleId }) => titleId)), new Set(expected));
    assert.equal(
      pathProblem(chapters, (id) => members.find((title) => title.id === id)),
      null,
    );
    pathEditSchema.parse({ revision: '', chapters });
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("a remake's special is as optional as the remake, and what a sequel waits for is required", () => {
  const remake = fakeTitle(2, {
    startDate: '2012',
    popularity: 10,
    links: [
      ['alternative_version', 1],
      ['prequel', 5],
    ],
  });
  const story = [
    fakeTitle(5, { startDate: '2008', popularity: 9999 }),
    fakeTitle(1, { startDate: '2010', popularity: 5000, links: [['prequel', 5]] }),
    remake,
  ];
  const special = fakeTitle(3, { startDate: '2013', format: 'special', links: [['prequel', 2]] });
  assert.deepEqual(pathOf([...story, special]).brief.slice(2), ['2 optional 1-', '3 optional 1-']);
  const sequel = fakeTitle(3, {
    startDate: '2013',
    links: [
      ['prequel', 2],
      ['prequel', 5],
    ],
  });
  assert.deepEqual(pathOf([...story, sequel]).brief.slice(2), ['2 required 1-', '3 required 1-']);
});
