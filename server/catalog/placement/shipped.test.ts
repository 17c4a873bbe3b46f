import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fakeTitle } from '../../../model/testing/fake-title.ts';
import type { ShippedPathFile } from '../shipped-path.ts';
import { catalogOf, outline } from '../testing/placed.ts';

type ShippedStep = ShippedPathFile['chapters'][number]['steps'][number];

const step = (malId: number, more: Partial<ShippedStep> = {}): ShippedStep => ({
  malId,
  kind: 'required',
  why: 'It belongs here.',
  ...more,
});
const path = (...steps: ShippedStep[]): ShippedPathFile => ({
  name: 'Saga',
  chapters: [{ name: 'All', steps }],
});
const dated = (count: number) =>
  Array.from({ length: count }, (_, at) => fakeTitle(at + 1, { startDate: `${2001 + at}` }));

test('a shipped path joins its titles in its own order, and passes over those that the catalogue lacks', () => {
  assert.deepEqual(
    outline(catalogOf(dated(3), path(step(404), step(3), step(1, { kind: 'optional' }), step(2))), 1),
    ['3 main', '1 side after 3', '2 main after 3'],
  );
});

test('a step may wait for only some titles, or for none, and may stand for another', () => {
  const catalog = catalogOf(
    dated(5),
    path(
      step(1),
      step(2),
      step(3, { after: [1] }),
      step(4, { kind: 'optional', after: [] }),
      step(5, { kind: 'recap', after: [1], insteadOf: [2] }),
    ),
  );
  assert.deepEqual(outline(catalog, 1).slice(2), ['3 main after 1', '4 side', '5 recap after 1']);
  assert.deepEqual(catalog.tellingsOf('mal-2'), ['mal-5']);
});

test('titles that it does not know are slotted in: old extras by date, and a new season at the end', () => {
  const titles = [
    fakeTitle(1, { startDate: '2001' }),
    fakeTitle(2, { startDate: '2005', name: 'Paper Comets' }),
    fakeTitle(3, { startDate: '2003', format: 'ova', links: [['parent_story', 1]] }),
    fakeTitle(4, { startDate: '2009', name: 'Paper Comets Season 2' }),
  ];
  assert.deepEqual(outline(catalogOf(titles, path(step(1), step(2))), 1), [
    '1 main',
    '3 side after 1',
    '2 main after 1',
    '4 main after 1,2',
  ]);
});

test('a standalone title is on the path, yet keeps its own franchise whatever its name and links say', () => {
  const titles = [
    fakeTitle(1, { name: 'Paper Comets', startDate: '2001' }),
    fakeTitle(2, { name: 'Paper Comets: Seed', startDate: '2003', links: [['prequel', 1]] }),
    fakeTitle(3, { startDate: '2005', links: [['prequel', 2]] }),
  ];
  const catalog = catalogOf(titles, path(step(1), step(2, { kind: 'optional', standalone: true })));
  assert.deepEqual([outline(catalog, 1), outline(catalog, 2)], [['1 main'], ['2 main', '3 main after 2']]);
  assert.equal(catalog.writtenPath('mal-1')!.release[0].steps.length, 2);
});

test('with none of its required titles in the catalogue, the path is automatic', () => {
  const catalog = catalogOf(dated(1), path(step(404), step(1, { kind: 'optional' })));
  assert.deepEqual([outline(catalog, 1), catalog.writtenPath('mal-1')], [['1 main'], undefined]);
});

test('a new season of an optional series is optional too', () => {
  const titles = [...dated(2), fakeTitle(3, { startDate: '2009', links: [['prequel', 2]] })];
  assert.equal(
    outline(catalogOf(titles, path(step(1), step(2, { kind: 'optional' }))), 1)[2],
    '3 side after 1,2',
  );
});
