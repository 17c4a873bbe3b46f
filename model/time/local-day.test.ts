import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, constantFrom, integer, property, tuple } from 'fast-check';

import { currentDay, localDay, waitForDayEnd, type ViewerDay } from './local-day.util.ts';
import { clockChanges, dayByIntl, HOUR, instants, ODD_ZONES, zones } from '../testing/time-zones.ts';

const runs = { seed: 7, numRuns: 500 };

function assertEndsAtMidnight(at: number, zone: string) {
  const { day, endsAt } = currentDay(new Date(at), zone);
  const where = `${zone} at ${new Date(at).toISOString()}`;
  assert.equal(day, dayByIntl(at, zone), where);
  assert.ok(endsAt > at, where);
  assert.equal(dayByIntl(endsAt - 1, zone), day, where);
  assert.ok(dayByIntl(endsAt, zone) > day, where);
}

test('the local day is the one on the wall calendar', () => {
  return check(
    property(instants, zones, (at, zone) => assert.equal(localDay(at, zone), dayByIntl(at, zone))),
    runs,
  );
});

test('a day ends at the first instant of the next', () => {
  return check(property(instants, zones, assertEndsAtMidnight), runs);
});

for (const machineZone of ['UTC', 'America/Santiago', 'America/New_York', 'Australia/Lord_Howe']) {
  test(`days end right around every change of the clocks, on a machine in ${machineZone}`, (context) => {
    const before = process.env.TZ;
    context.after(() => (before ? (process.env.TZ = before) : delete process.env.TZ));
    process.env.TZ = machineZone;
    for (const zone of ODD_ZONES) {
      for (const change of [...clockChanges(zone), ...clockChanges(machineZone)]) {
        for (const hours of [-26, -13, -1, -0.25, 0, 0.25, 1, 13])
          assertEndsAtMidnight(change + hours * HOUR, zone);
      }
    }
  });
}

test('however a viewer travels, a day never comes back and never ends early', () => {
  const hops = array(tuple(integer({ min: 0, max: 30 * HOUR }), zones), { maxLength: 20 });
  return check(
    property(instants, hops, (start, journey) => {
      let now = start;
      let used: ViewerDay | undefined;
      for (const [wait, zone] of journey) {
        now += wait;
        const today = currentDay(new Date(now), zone, used);
        assert.ok(today.endsAt > now);
        if (used && now < used.endsAt) assert.equal(today.day, used.day);
        if (used && today.day !== used.day) assert.ok(today.day > used.day);
        used = today;
      }
    }),
    runs,
  );
});

test('a viewer who stays put gets a new day at each midnight', () => {
  return check(
    property(instants, constantFrom(...ODD_ZONES), (at, zone) => {
      const used = currentDay(new Date(at), zone);
      assert.deepEqual(currentDay(new Date(used.endsAt - 1), zone, used), used);
      assert.equal(currentDay(new Date(used.endsAt), zone, used).day, dayByIntl(used.endsAt, zone));
    }),
    runs,
  );
});

test("a device's wrong clock makes it ask neither without pause nor never", () => {
  const waits = ['2027-01-05T23:00Z', '2020-01-01', '2040-01-01'].map((clock) =>
    waitForDayEnd('2027-01-06T00:00Z', Date.parse(clock)),
  );
  assert.deepEqual(waits, [HOUR, 24 * HOUR, 10_000]);
});
