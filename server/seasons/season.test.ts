import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, integer, property } from 'fast-check';

import { describeDate, describeDays } from '../../model/time/date-label.util.ts';
import { shiftDay } from '../../model/time/local-day.util.ts';
import { weekOf } from './season.util.ts';
import { fakeTitle } from '../../model/testing/fake-title.ts';
import { dayByIntl, HOUR, instants, zones } from '../../model/testing/time-zones.ts';

test("every episode of the week stands once, in order, under the viewer's own day", () => {
  const offsets = array(integer({ min: -48, max: 9 * 24 }), { maxLength: 30 });
  return check(
    property(instants, zones, offsets, (now, zone, hours) => {
      const today = dayByIntl(now, zone);
      const releases = hours.map((ahead, index) => ({
        title: fakeTitle(index + 1),
        number: 2,
        airsAt: now + ahead * HOUR,
      }));
      const expected = releases
        .map(({ airsAt }) => `${dayByIntl(airsAt, zone)} ${new Date(airsAt).toISOString()}`)
        .filter((line) => line >= today && line < shiftDay(today, 7));
      const placed = weekOf(releases, today, zone).flatMap(({ day, airings }) =>
        airings.map(({ airsAt }) => `${day} ${airsAt}`),
      );
      assert.deepEqual(placed, expected.sort());
    }),
    { seed: 5 },
  );
});

test('a date says no more than is known, and a range says nothing twice', () => {
  assert.deepEqual(['2027-04-03', '2027-04', '2027'].map(describeDate), ['3 Apr 2027', 'April 2027', '2027']);
  assert.equal(describeDays('2027-07-02', '2027-07-02'), '2 Jul 2027');
  assert.equal(describeDays('2027-07-02', '2027-07-05'), '2–5 Jul 2027');
  assert.equal(describeDays('2027-07-30', '2027-08-01'), '30 Jul – 1 Aug 2027');
  assert.equal(describeDays('2027-12-30', '2028-01-01'), '30 Dec 2027 – 1 Jan 2028');
});
