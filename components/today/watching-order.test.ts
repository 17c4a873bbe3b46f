import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inWatchingOrder } from './watching-order.util.ts';

const DAY = 86_400_000;
const NOW = 1000 * DAY;

const showOf = (name: string, touchedDaysAgo: number, outlook = {}) => ({
  name,
  entry: {
    updatedAt: new Date(NOW).toISOString(),
    loggedAt: new Date(NOW - touchedDaysAgo * DAY).toISOString(),
  },
  outlook: {
    next: 4,
    canLog: true,
    waiting: 9,
    coming: null,
    hasMissedSlot: false,
    latestAt: null,
    ...outlook,
  },
});
const dueIn = (days: number) => ({
  canLog: false,
  waiting: 0,
  coming: { number: 4, airsAt: NOW + days * DAY },
});

test("today's episode comes first, and countdowns stand before shows left long ago", () => {
  const shows = [
    ...[400, 300, 200, 1].map((days) => showOf(`left ${days}`, days)),
    showOf('far behind', 500, { waiting: 900, latestAt: NOW - 1 }),
    showOf('due later', 2, dueIn(5)),
    showOf('due soon', 6, dueIn(1)),
    showOf('out earlier', 3, { waiting: 1, latestAt: NOW - 2 * DAY }),
    showOf('out today', 7, { waiting: 2, latestAt: NOW - DAY / 4 }),
  ];
  assert.deepEqual(
    inWatchingOrder(shows, NOW).map(({ name }) => name),
    [
      'out today',
      'out earlier',
      'left 1',
      'left 200',
      'left 300',
      'due soon',
      'due later',
      'left 400',
      'far behind',
    ],
  );
});
