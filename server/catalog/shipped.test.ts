import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pathProblem } from '../../model/paths/path-edit.util.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';
import type { WrittenChapter } from './placement/written-path.ts';
import { readShipped } from './shipped.ts';

const { paths, arcs } = readShipped();
const stepsOf = (chapters: WrittenChapter[]) => chapters.flatMap(({ steps }) => steps);

test('each shipped order is one that a curator could save, and a story order holds the same steps', () => {
  assert.ok(paths.length >= 30);
  for (const { name, release, story = release } of paths) {
    for (const chapters of [release, story]) {
      const named = chapters.map(({ steps }) => ({ name, steps }));
      assert.equal(
        pathProblem(named, (id) => fakeTitle(0, { id, name: `${name} ${id}`, episodeCount: null })),
        null,
      );
    }
    assert.deepEqual(new Set(stepsOf(story)), new Set(stepsOf(release)), name);
  }
});

test('a title belongs to one path, and a step names only titles of its own', () => {
  const titleIds = paths.flatMap((path) => path.titleIds);
  assert.deepEqual(titleIds, [...new Set(titleIds)]);
  for (const { name, release, titleIds: own } of paths) {
    const named = stepsOf(release).flatMap(({ after = [], insteadOf = [] }) => [...after, ...insteadOf]);
    assert.deepEqual(
      named.filter((id) => !own.includes(id)),
      [],
      name,
    );
  }
});

test("a show's arcs run forward, with no overlap", () => {
  for (const [titleId, own] of arcs) {
    const ends = own.flatMap(({ from, to }) => [from - 0.5, to ?? Infinity]);
    assert.ok(
      ends.every((end, at) => at === 0 || end > ends[at - 1]),
      titleId,
    );
  }
});
