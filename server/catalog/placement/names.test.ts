import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fakeTitle, type FakeFacts } from '../../../model/testing/fake-title.ts';
import { catalogOf, outline } from '../testing/placed.ts';

const CAST = ['Ai', 'Bo', 'Cy', 'Di'];
const OTHERS = ['Ed', 'Fu', 'Gi', 'Ha'];
const FILM = { format: 'movie', episodeCount: 1, episodeMinutes: 100 } as const;

/** Titles with no links, two years apart unless dated. */
function placed(...titles: (string | ({ name: string } & FakeFacts))[]): string[] {
  const rows = titles.map((title) => (typeof title === 'string' ? { name: title } : title));
  const facts = (at: number) => ({ startDate: `${2010 + 2 * at}-04-01`, originalName: rows[at].name });
  return outline(catalogOf(rows.map((row, at) => fakeTitle(at + 1, { ...facts(at), ...row }))), 1);
}

for (const [first, second] of [
  ['Paper Comets', 'Paper Comets Season 2'],
  ['Paper Comets', 'Paper Comets: 3rd Season Part 1'],
  ['Paper Comets!', 'Paper Comets! 3'],
  ['Paper Comets', 'Paper Comets II'],
  ['Paper Comets', 'Paper Comets: The Final Season'],
  ['Paper Comets', 'Paper Comets: The Long Winter'],
  ['Paper Comets', 'Paper Comets 0'],
  ['Paper Comets', 'Zoku Paper Comets'],
  ['Paper Comets!', 'Paper Comets!!'],
  ['Paper Comets (TV)', 'Paper Comets Part 2'],
  ['Paper Comets 1st Season', 'Paper Comets 2nd Season'],
  ['Paper Comets: Far from Home', 'Paper Comets II: Far from Home'],
]) {
  test(`"${second}" is a sequel of "${first}" with no link, however popular`, () => {
    assert.deepEqual(placed(first, { name: second, popularity: 9_000_000 }), ['1 main', '2 main after 1']);
  });
}

test('a later part follows the last part before it, also when it is streamed', () => {
  const part = (name: string) => ({ name, format: 'ona' as const });
  assert.deepEqual(placed('Paper Comets', part('Paper Comets: Sea'), part('Paper Comets: Sea Part 2')), [
    '1 main',
    '2 main after 1',
    '3 main after 1,2',
  ]);
});

test('films, specials and shorts of that name hang on the last season before them', () => {
  const short = { name: 'Paper Comets: Recess', episodeMinutes: 3 };
  assert.deepEqual(
    placed('Paper Comets', 'Paper Comets 2', { name: 'Paper Comets the Movie', ...FILM }, short),
    ['1 main', '2 main after 1', '3 side after 1,2', '4 side after 1,2'],
  );
});

test('a numbered season does not wait for what may be a spin-off', () => {
  assert.equal(placed('Paper Comets', 'Paper Comets: Strays', 'Paper Comets Season 2')[2], '3 main after 1');
});

test('the same voices make a sequel of a name that only starts alike', () => {
  const [first, second] = ['Comet', 'Comet Days'];
  assert.deepEqual(placed(first, second), ['1 main']);
  assert.equal(placed({ name: first, voiceActors: CAST }, { name: second, voiceActors: CAST }).length, 2);
});

test('a remake is a start of its own, and its next season follows it alone', () => {
  const remake = { name: 'Paper Comets (2024)', startDate: '2024', voiceActors: CAST };
  const titles = [
    fakeTitle(1, { name: 'Paper Comets', startDate: '1990', voiceActors: CAST }),
    fakeTitle(2, remake),
    fakeTitle(3, { name: 'Paper Comets (2024) 2nd Season', startDate: '2025' }),
  ];
  assert.deepEqual(outline(catalogOf(titles), 2), ['2 main', '3 main after 2']);
});

test('other voices, or a link that says so, keep a like-named series apart', () => {
  const reboot = { name: 'Paper Comets: Sunrise' };
  assert.deepEqual(placed({ name: 'Paper Comets', voiceActors: CAST }, { ...reboot, voiceActors: OTHERS }), [
    '1 main',
  ]);
  assert.deepEqual(placed('Paper Comets', { ...reboot, links: [['alternative_setting', 1]] }), ['1 main']);
});

test('a remake on video is a start of its own, and a short one is an extra', () => {
  const remake = {
    name: 'Paper Comets: Ultimate',
    format: 'ova' as const,
    links: [['alternative_version', 1]],
  };
  assert.deepEqual(placed('Paper Comets', { ...remake, episodeCount: 10 }), ['1 main']);
  assert.deepEqual(placed('Paper Comets', { ...remake, episodeCount: 1 }), ['1 main', '2 side after 1']);
});

test('a pilot does not make a sequel of the title that it led to', () => {
  const pilot = { name: 'Paper Comets', format: 'ona' as const, episodeCount: 1, episodeMinutes: 5 };
  assert.deepEqual(placed(pilot, 'Paper Comets'), ['1 main']);
  assert.deepEqual(placed(pilot, { name: 'Paper Comets', ...FILM }), ['1 main']);
});
