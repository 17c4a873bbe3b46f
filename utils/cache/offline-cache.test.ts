import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LARGE_WAIT_MS, MAX_COPIES, OfflineCache } from './offline-cache.util.ts';

function device() {
  const files = new Map<string, string>();
  const writes: string[] = [];
  const storage = {
    get: async (key) => files.get(key),
    set: async (key, value) => void (writes.push(key), files.set(key, value)),
    remove: async (key) => void files.delete(key),
    clear: async () => files.clear(),
  };
  return { writes, open: (version = 1) => new OfflineCache(storage, version, assert.ifError) };
}

test('copies outlast a restart, and go with another contract version', async () => {
  const { open } = device();
  const cache = open(1);
  cache.set('list', [1], true);
  await cache.get('list');
  assert.equal(await open(1).get('list'), '[1]');
  assert.equal(await open(2).get('list'), undefined);
});

test('the oldest copies are evicted, across restarts, and never the list', async () => {
  const { open } = device();
  const first = open();
  first.set('list', [], true);
  for (let n = 0; n < MAX_COPIES; n++) first.set(`title ${n}`, n, false);
  await first.get('list');
  const second = open();
  second.set('one more', 0, false);
  assert.equal(await second.get('title 0'), undefined);
  assert.equal(await second.get('title 1'), '1');
  assert.equal(await second.get('list'), '[]');
});

test('many changes to a long list are one write, and none after a sign-out', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { open, writes } = device();
  const cache = open();
  const list = (progress) => ({ progress, entries: 'x'.repeat(200_000) });
  cache.set('list', list(0), true);
  await cache.get('list');
  for (let progress = 1; progress <= 20; progress++) cache.set('list', list(progress), true);
  t.mock.timers.tick(LARGE_WAIT_MS);
  assert.equal(JSON.parse(await cache.get('list')).progress, 20);
  assert.equal(writes.filter((key) => key === 'list').length, 2);

  cache.set('list', list(21), true);
  await cache.clear();
  t.mock.timers.tick(LARGE_WAIT_MS);
  assert.equal(await cache.get('list'), undefined);
});
