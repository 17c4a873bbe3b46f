import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assert as check, nat, property } from 'fast-check';

import { placementsOf } from '../catalog/testing/placed.ts';
import { endOf, hasReached, isSynopsisOpen, reachOf, shieldEpisode } from '../../model/shield/shield.util.ts';
import { fakeTitle, type FakeFacts } from '../../model/testing/fake-title.ts';

const at = (furthest: number, progress = furthest) =>
  reachOf({ status: 'watching', progress, furthest, rating: null }, 12);

test('an episode keeps its text exactly up to the furthest one seen', async () => {
  const agrees = (number: number, furthest: number) => {
    const { name, summary } = shieldEpisode({ number, name: 'Name', summary: 'Summary' }, furthest);
    assert.deepEqual([name, summary], number <= furthest ? ['Name', 'Summary'] : [null, null]);
    assert.equal(
      hasReached([{ titleId: 'a', episode: number }], () => at(furthest)),
      number <= furthest,
    );
  };
  await check(property(nat(15), nat(15), agrees), { seed: 5 });
});

test('a title stays finished through a rewatch, and one with no known end is finished only by Completed', () => {
  assert.equal(
    hasReached([endOf('a')], () => at(12, 0)),
    true,
  );
  assert.equal(
    hasReached([endOf('a')], () => at(11)),
    false,
  );
  const standing = { progress: 900, furthest: 900, rating: null };
  assert.equal(reachOf({ ...standing, status: 'watching' }, null).isFinished, false);
  assert.equal(reachOf({ ...standing, status: 'completed' }, null).isFinished, true);
});

test('a synopsis opens once all that it requires is finished, or the title itself is', () => {
  const openWith = (...finished: string[]) =>
    isSynopsisOpen('c', ['a', 'b'], (id) => at(finished.includes(id) ? 12 : 3));
  assert.deepEqual(
    [openWith(), openWith('b'), openWith('a', 'b'), openWith('c')],
    [false, false, true, true],
  );
});

const FILM = { format: 'movie', episodeCount: 1, episodeMinutes: 100 } as const;

function requirementsOfLast(...chain: FakeFacts[]): string[] {
  const titles = chain.map((facts, at) =>
    fakeTitle(at + 1, {
      startDate: `${2010 + at}`,
      popularity: 100 - at,
      links: [['prequel', at]],
      ...facts,
    }),
  );
  return [...placementsOf(titles).get(titles.at(-1)!.id)!.shieldedBy];
}

test("a sequel's synopsis waits for the film that it picks up from, but not for an extra", () => {
  assert.deepEqual(requirementsOfLast({}, FILM, {}), ['mal-1', 'mal-2']);
  assert.deepEqual(requirementsOfLast({}, FILM, {}, {}), ['mal-1', 'mal-3']);
  assert.deepEqual(requirementsOfLast({}, { format: 'ova' }, {}), ['mal-1']);
});

test('a sequel in another format is hidden too, but never the entry to start with', () => {
  assert.deepEqual(requirementsOfLast({ format: 'ova' }, { format: 'movie' }), ['mal-1']);
  assert.deepEqual(requirementsOfLast({ format: 'movie' }, { popularity: 999 }), []);
});
