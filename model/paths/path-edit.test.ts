import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { changeStep, dissolveChapter, moveStep, placeAfterMove, splitChapter } from './path-edit.util.ts';
import type { Chapter, Step } from './path.model.ts';

const step = (titleId: string): Step => ({ titleId, kind: 'required', from: 1, to: null });
/** "ab|c" is two chapters, with a step for each letter. */
const read = (text: string): Chapter[] =>
  text.split('|').map((letters, index) => ({ name: `${index}`, steps: [...letters].map(step) }));
const write = (chapters: Chapter[]) =>
  chapters.map(({ steps }) => steps.map(({ titleId }) => titleId).join('')).join('|');

test('a step changes chapter at the nearer end', () => {
  const place = { chapter: 1, step: 0 };
  assert.equal(write(changeStep(read('a|bc|d'), place, step('x'), 0)), 'ax|c|d');
  assert.equal(write(changeStep(read('a|bc|d'), place, step('x'), 1)), 'a|xc|d');
  assert.equal(write(changeStep(read('a|bc|d'), place, step('x'), 2)), 'a|c|xd');
});

test('the first chapter dissolves into the next', () => {
  const [merged] = dissolveChapter(read('ab|c'), 0);
  assert.deepEqual([merged.name, write([merged])], ['1', 'abc']);
});

test('a move or a split can be taken back', async () => {
  const chapters = read('ab|c||def');
  const places = chapters.flatMap(({ steps }, chapter) => steps.map((_, at) => ({ chapter, step: at })));
  const property = fc.property(fc.constantFrom(...places), fc.constantFrom(-1, 1), (place, by) => {
    assert.deepEqual(dissolveChapter(splitChapter(chapters, place, 'New'), place.chapter + 1), chapters);
    const moving = chapters[place.chapter].steps[place.step];
    const target = placeAfterMove(chapters, place, by);
    if (!target) return assert.equal(moving.titleId, by < 0 ? 'a' : 'f');
    const moved = moveStep(chapters, moving, place, target);
    assert.notEqual(write(moved), write(chapters));
    assert.deepEqual(placeAfterMove(moved, target, by < 0 ? 1 : -1), place);
    assert.deepEqual(moveStep(moved, moving, target, place), chapters);
  });
  await fc.assert(property, { seed: 1 });
});
