import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Standing } from '../list/list.model.ts';
import {
  describeExtent,
  describeKind,
  describeState,
  describeTimeLeft,
  nodeName,
} from './path-label.util.ts';
import type { PathNode } from './path.model.ts';
import { followPath, lastWatchable } from './path.util.ts';
import { fakeTitle } from '../testing/fake-title.ts';

function node(malId: number, facts: Partial<PathNode> = {}): PathNode {
  const { from = 1, to = 12 } = facts;
  const minutes = Array((to ?? 12) - from + 1).fill(24);
  const place = { id: `${malId}:${from}`, chapterId: 'chapter-1', order: 1, kind: 'required' as const };
  const episodes = {
    from,
    to,
    available: 12,
    minutes,
    minutesEstimated: false,
    filler: [],
    worthWatching: [],
  };
  return {
    ...place,
    title: fakeTitle(malId),
    why: null,
    isCore: true,
    isApart: false,
    tellings: [],
    ...episodes,
    ...facts,
  };
}

const follow = (nodes: PathNode[], standings: Record<string, Partial<Standing>>) =>
  followPath(
    nodes,
    (id) =>
      standings[id] && {
        status: 'watching',
        progress: 0,
        furthest: standings[id].progress ?? 0,
        rating: null,
        ...standings[id],
      },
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

test('a rewatch moves neither the marker nor the time left', () => {
  const { here, total } = follow([node(1), node(2)], { 'mal-1': { progress: 2, furthest: 12 } });
  assert.deepEqual([here?.id, total], ['2:1', 12 * 24]);
});

test('the marker passes a story seen in another telling and a dropped film, but not a dropped series', () => {
  const nodes = [node(1, { tellings: ['mal-9'] }), node(2, { isCore: false }), node(3)];
  const dropped = { status: 'dropped' } as const;
  const progress = follow(nodes, { 'mal-9': { status: 'completed' }, 'mal-2': dropped, 'mal-3': dropped });
  assert.equal(progress.here?.id, '3:1');
  assert.deepEqual(progress.nodes.map(describeState), ['Seen in another version', 'Dropped', null]);
});

test('a season of unknown length leaves the time unknown, aired or not', () => {
  for (const available of [null, 0]) {
    const nodes = [node(1), node(2, { to: null, available, minutes: [] })];
    assert.equal(
      describeTimeLeft(follow(nodes, { 'mal-1': { status: 'completed' } }), 'essential'),
      'Unknown',
    );
    assert.equal(describeTimeLeft(follow(nodes, {}), 'essential'), '4h 48m+');
  }
  assert.equal(describeTimeLeft(follow([node(1)], { 'mal-1': { progress: 12 } }), 'total'), '0h 0m');
});

test('a required run reads as skippable once only filler is left of it', () => {
  const kindAt = (progress: number) =>
    describeKind(follow([node(1, { to: 4, filler: [3, 4] })], { 'mal-1': { progress } }).nodes[0]).name;
  assert.deepEqual([1, 2, 4].map(kindAt), ['Required', 'Filler', 'Required']);
});

test('an extra goes by its format and year while it lies ahead, unless it is on the list', () => {
  const title = fakeTitle(2, { name: 'Farewell, Captain', format: 'special', startDate: '2014-08-30' });
  const nodes = [node(1), node(2, { kind: 'optional', title }), node(3)];
  const nameWith = (standings: Parameters<typeof follow>[1]) => nodeName(follow(nodes, standings).nodes[1]);
  assert.equal(nameWith({ 'mal-1': { progress: 10 } }), 'Special, 2014');
  assert.equal(nameWith({ 'mal-1': { progress: 12 } }), 'Farewell, Captain');
  assert.equal(nameWith({ 'mal-2': { status: 'planned' } }), 'Farewell, Captain');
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
