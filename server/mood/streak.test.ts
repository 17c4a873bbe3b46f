import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, constantFrom, property } from 'fast-check';

import { shiftDay, startOfLocalDay } from '../../model/time/local-day.util.ts';
import { streakDay, type LastCheck } from './streak.util.ts';
import { clockChanges, dayByIntl, HOUR, instants, ODD_ZONES, zones } from '../../model/testing/time-zones.ts';

const runs = { seed: 11, numRuns: 300 };

const standing = (time: string, zone: string, last: LastCheck) => {
  const { done, streak } = streakDay(new Date(time), zone, last);
  return { done, streak };
};

test('a streak holds today and tomorrow, and is gone after a gap', () => {
  const last = { day: '2027-01-05', timeZone: 'UTC', streak: 4 };
  assert.deepEqual(standing('2027-01-05T23:59:59Z', 'UTC', last), { done: true, streak: 4 });
  assert.deepEqual(standing('2027-01-06T00:00:00Z', 'UTC', last), { done: false, streak: 4 });
  assert.deepEqual(standing('2027-01-06T23:59:59Z', 'UTC', last), { done: false, streak: 4 });
  assert.deepEqual(standing('2027-01-07T00:00:00Z', 'UTC', last), { done: false, streak: 0 });
});

test('flying east over the date line skips a date and keeps the streak', () => {
  const last = { day: '2027-01-05', timeZone: 'America/Los_Angeles', streak: 4 };
  assert.deepEqual(standing('2027-01-06T13:00:00+09:00', 'Asia/Tokyo', last), { done: true, streak: 4 });
  assert.deepEqual(standing('2027-01-07T09:00:00+09:00', 'Asia/Tokyo', last), { done: false, streak: 4 });
  assert.deepEqual(standing('2027-01-08T09:00:00+09:00', 'Asia/Tokyo', last), { done: false, streak: 0 });
});

test('flying back into the same date does not reopen it', () => {
  const last = { day: '2027-01-06', timeZone: 'Asia/Tokyo', streak: 4 };
  const home = 'America/Los_Angeles';
  assert.deepEqual(standing('2027-01-06T20:00:00-08:00', home, last), { done: true, streak: 4 });
  assert.deepEqual(standing('2027-01-07T23:00:00-08:00', home, last), { done: false, streak: 4 });
});

test('one check a day, at any hour, builds the streak through a change of the clocks', () => {
  const changes = ODD_ZONES.flatMap((zone) => clockChanges(zone).map((at) => ({ zone, at })));
  const shares = array(constantFrom(0, 0.03, 0.5, 0.97, 1), { minLength: 6, maxLength: 6 });
  return check(
    property(constantFrom(...changes), shares, ({ zone, at }, sharesOfDay) => {
      let last: LastCheck | null = null;
      sharesOfDay.forEach((share, index) => {
        const day = shiftDay(dayByIntl(at, zone), index - 3);
        const [start, end] = [startOfLocalDay(day, zone), startOfLocalDay(shiftDay(day, 1), zone)];
        const today = streakDay(new Date(start + share * (end - 1 - start)), zone, last);
        assert.deepEqual([today.day, today.done, today.streak], [day, false, index]);
        last = { day, timeZone: zone, streak: index + 1 };
      });
    }),
    runs,
  );
});

test('after any flight, the next check opens on a later date and keeps the streak for a whole day', () => {
  return check(
    property(instants, zones, zones, (at, from, to) => {
      const last = { day: dayByIntl(at, from), timeZone: from, streak: 4 };
      const { done, endsAt: opensAt } = streakDay(new Date(at), to, last);
      assert.ok(done);
      for (const now of [opensAt, opensAt + 22 * HOUR]) {
        const today = streakDay(new Date(now), to, last);
        assert.deepEqual([today.done, today.streak, today.day > last.day], [false, 4, true]);
      }
    }),
    runs,
  );
});
