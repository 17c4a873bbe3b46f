import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyChanges, noChanges } from './list-copy.util.ts';
import { entryWithout, ListView } from './list-view.util.ts';

const updatedAt = '2027-01-01T00:00:00Z';
const title = (id: string): any => ({ id, name: id, episodeCount: 12 });
const entry = (id: string, status: string, progress: number, rest = {}): any => ({
  ...{ titleId: id, title: title(id), status, progress, furthest: progress, rating: null, loggedAt: null },
  ...rest,
});
const whole = {
  revision: 4,
  entries: [
    entry('a', 'watching', 3),
    entry('b', 'completed', 12, { logged: { progress: 5, furthest: 5 } }),
    entry('c', 'dropped', 3),
    entry('d', 'planned', 0),
  ],
};
const shown = (view: ListView) =>
  view.entries()!.map((one) => `${one.titleId} ${one.status} ${one.progress}`);

test('waiting writes add, change and remove entries, and leave the rest the very same', () => {
  const view = new ListView(whole, undefined, [
    { op: 'list', payload: { titleId: 'new', status: 'planned' }, title: title('new'), updatedAt },
    { op: 'list', payload: { titleId: 'a', progress: 12 }, updatedAt },
    { op: 'list', payload: { titleId: 'b', status: 'watching' }, updatedAt },
    { op: 'remove', payload: { titleId: 'c' }, updatedAt },
    { op: 'vote', payload: { episodeId: 'a:1', choice: 'canon' }, updatedAt },
  ] as any);
  assert.deepEqual(shown(view), ['new planned 0', 'a completed 12', 'b watching 5', 'd planned 0']);
  assert.equal(view.entry('d'), whole.entries[3]);
});

test('a poll with no news keeps the very same changes, and a newer whole list outdates them', () => {
  const none = noChanges(whole);
  assert.equal(applyChanges(none, { entries: [], removed: [], revision: 4 }), none);
  const changes = applyChanges(none, {
    entries: [entry('a', 'watching', 4)],
    removed: ['b', 'c'],
    revision: 5,
  });
  assert.deepEqual(shown(new ListView(whole, changes)), ['a watching 4', 'd planned 0']);
  assert.equal(new ListView({ ...whole, revision: 6 }, changes).entry('a')!.progress, 3);
});

test('until an Undo lands, the entry shows without that write and with what came after', () => {
  const logged = entry('a', 'watching', 1);
  assert.equal(entryWithout(logged, null, logged), null);
  assert.equal(entryWithout(null, logged, null), logged);
  const { progress, rating } = entryWithout({ ...logged, rating: 8 }, null, logged)!;
  assert.deepEqual([progress, rating], [0, 8]);
  const kept = entryWithout(entry('a', 'dropped', 9), logged, entry('a', 'dropped', 1))!;
  assert.deepEqual([kept.status, kept.progress], ['watching', 9]);
});
