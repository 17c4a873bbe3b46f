import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Standing } from '../list/list.model.ts';
import { describeExtent, describeState } from './path-label.util.ts';
import type { PathNode } from './path.model.ts';
import { followPath, lastWatchable } from './path.util.ts';
import { fakeTitle } from '../testing/fake-title.ts';

function node(malId: number, facts: Partial<PathNode> = {}): PathNode {
  const { from = 1, to = 12 } = facts;
  const minutes = Array((to ?? 12) - from + 1).fill(24);
  const place = { id: `${malId}:${from}`, chapterId: 'chapter-1', order: 1, kind: 'required' as const };
  const episodes = { from, to, available: 12, minutes, minutesEstimated: false, filler: [] };
  return { ...place, title: fakeTitle(malId), ...episodes, ...facts };
}

const follow = (nodes: PathNode[], standings: Record<string, Partial<Standing>>) =>
  followPath(
    nodes,
    (id) => standings[id] && { status: 'watching', progress: 0, furthest: 0, rating: null, ...standings[id] },
  );

test('the marker passes over optional nodes and recaps, and the short time leaves them and filler out', () => {
  const nodes = [
    node(1),
    node(2, { kind: 'optional' }),
    node(3, { kind: 'recap' }),
    node(4, { filler: [2, 9] }),
  ];
  const { here, total, essential } = follow(nodes, {
    'mal-1': { status: 'completed' },
    'mal-4': { progress: 2 },
  });
  assert.deepEqual([here?.id, total, essential], ['4:1', 34 * 24, 9 * 24]);
});

test('the parts of one series are watched in turn', () => {
  const nodes = [node(1, { to: 6 }), node(1, { from: 7 })];
  const at = (progress: number) => follow(nodes, { 'mal-1': { progress } });
  assert.deepEqual([at(5).here?.id, at(6).here?.id, at(12).here], ['1:1', '1:7', null]);
  assert.deepEqual(at(8).nodes.map(describeState), ['Watched', 'Episode 9 next']);
  assert.deepEqual(at(0).nodes.map(describeExtent), ['Episodes 1–6 · 2h 24m', 'Episodes 7–12 · 2h 24m']);
});

test('a rewatch moves the marker back', () => {
  assert.equal(follow([node(1), node(2)], { 'mal-1': { progress: 2, furthest: 12 } }).here?.id, '1:1');
});

test('a viewer who has seen all that has aired is caught up, with no time left', () => {
  const nodes = [node(1, { available: 5 }), node(2, { available: 0 })];
  const { here, total, nodes: states } = follow(nodes, { 'mal-1': { progress: 5 } });
  assert.deepEqual([here, total, states.map(describeState)], [null, 0, ['Caught up', 'Not aired yet']]);
});

test('Mark watched logs no episode that has not aired', () => {
  assert.equal(lastWatchable(node(1, { available: 5 })), 5);
  assert.equal(lastWatchable(node(1, { to: 3, available: 5 })), 3);
  assert.equal(lastWatchable(node(1, { to: null, available: null })), null);
});
