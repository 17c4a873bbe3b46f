import assert from 'node:assert/strict';
import { test } from 'node:test';

import { explainTag, isClose, isOverturned, needsVotes, resolveTag, TAG_CHOICES } from './tag.util.ts';

const tally = (canon: number, mixed: number, filler: number) => ({ canon, mixed, filler });

function* talliesUpTo(most: number) {
  for (let canon = 0; canon <= most; canon++)
    for (let mixed = 0; canon + mixed <= most; mixed++)
      for (let filler = 0; canon + mixed + filler <= most; filler++) yield tally(canon, mixed, filler);
}

test('every tally of up to 12 votes resolves by the rule, with each seed', () => {
  let cases = 0;
  for (const votes of talliesUpTo(12)) {
    const { canon, mixed, filler } = votes;
    for (const seed of [...TAG_CHOICES, null]) {
      let expected = 'mixed';
      if (canon > mixed && canon > filler) expected = 'canon';
      if (filler > mixed && filler > canon) expected = 'filler';
      if (canon + mixed + filler < 5) expected = seed ?? 'unknown';
      assert.equal(resolveTag(votes, seed), expected, JSON.stringify({ votes, seed }));
      cases++;
    }
  }
  assert.equal(cases, 455 * 4);
});

test('a tag says why it stands', () => {
  assert.equal(explainTag(tally(1, 0, 2), 'canon'), "Curator's seed; 2 more votes decide");
  assert.equal(explainTag(tally(1, 0, 3), 'canon'), "Curator's seed; 1 more vote decides");
  assert.equal(explainTag(tally(0, 0, 0), null), 'No seed; 5 votes decide');
  assert.equal(explainTag(tally(2, 1, 9), 'canon'), 'Community, 12 votes');
  assert.equal(explainTag(tally(3, 0, 3), 'canon'), 'Tied, 6 votes');
});

test('a decision is close within one vote, or a tenth of all votes', () => {
  assert.equal(isClose(tally(3, 0, 2)), true);
  assert.equal(isClose(tally(4, 0, 2)), false);
  assert.equal(isClose(tally(55, 0, 45)), true);
  assert.equal(isClose(tally(56, 0, 44)), false);
  assert.equal(isClose(tally(2, 0, 2)), false, 'nothing is decided yet');
});

test('only a decided vote overturns a seed', () => {
  assert.equal(isOverturned(tally(0, 0, 4), 'canon'), false);
  assert.equal(isOverturned(tally(0, 0, 5), 'canon'), true);
  assert.equal(isOverturned(tally(0, 0, 5), null), false);
});

test('votes are asked for where the tag is unknown or contested', () => {
  assert.equal(needsVotes(tally(0, 0, 0), null), true);
  assert.equal(needsVotes(tally(0, 0, 1), 'canon'), true);
  assert.equal(needsVotes(tally(3, 0, 3), 'canon'), true);
  assert.equal(needsVotes(tally(2, 0, 0), 'canon'), false);
  assert.equal(needsVotes(tally(0, 0, 9), 'canon'), false);
});
