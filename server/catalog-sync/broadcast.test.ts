import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { airTime, expectedAirings } from './broadcast.util.ts';

const saturdayNight = { weekday: 6, hour: 1, minute: 25, timeZone: 'Asia/Tokyo' };
const now = new Date('2027-01-06T12:00:00Z');

function expected(number: number, airDate: string, episodeCount: number | null = null) {
  return expectedAirings({ broadcast: saturdayNight, episodeCount, last: { number, airDate } }, now).map(
    (airing) => `${airing.number} ${airing.airsAt.toISOString().slice(0, 16)}`,
  );
}

test('Saturday 01:25 in Tokyo is Friday in UTC, also when it is listed under Friday', () => {
  assert.deepEqual(airTime('2027-01-09', saturdayNight), new Date('2027-01-08T16:25:00Z'));
  assert.deepEqual(airTime('2027-01-08', saturdayNight), new Date('2027-01-08T16:25:00Z'));
});

test('an episode shown outside the slot has no known time', () => {
  assert.equal(airTime('2027-01-05', saturdayNight), null);
});

test('episodes follow a week apart, for two weeks ahead and not past the count', () => {
  assert.deepEqual(expected(4, '2027-01-02'), ['5 2027-01-08T16:25', '6 2027-01-15T16:25']);
  assert.deepEqual(expected(4, '2027-01-01'), expected(4, '2027-01-02'));
  assert.deepEqual(expected(11, '2027-01-02', 12), ['12 2027-01-08T16:25']);
  assert.deepEqual(expected(13, '2027-01-02', 12), []);
});

test('a list that ended years ago tells nothing of this week', () => {
  assert.ok(expected(1, '2018-10-06').every((airing) => !airing.includes('2027')));
});

test("every expected episode is at the slot's local time, across clock changes", async () => {
  const slot = fc.record({
    weekday: fc.nat(6),
    hour: fc.integer({ min: 4, max: 23 }),
    minute: fc.constant(30),
    timeZone: fc.constantFrom('Asia/Tokyo', 'America/New_York', 'Australia/Sydney'),
  });
  const property = fc.property(slot, (broadcast) => {
    const airings = expectedAirings(
      { broadcast, episodeCount: 20, last: { number: 1, airDate: '2026-08-20' } },
      now,
    );
    const local = {
      timeZone: broadcast.timeZone,
      weekday: 'short',
      hour: 'numeric',
      hourCycle: 'h23',
    } as const;
    assert.equal(airings.length, 19);
    assert.equal(new Set(airings.map(({ airsAt }) => airsAt.toLocaleString('en', local))).size, 1);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
