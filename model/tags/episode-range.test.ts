import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as holds, integer, property, string } from 'fast-check';

import { formatRanges, numbersOf, parseRanges, rangesOf } from './episode-range.util.ts';

test('ranges are read as filler lists write them', () => {
  for (const text of [
    '26, 97, 101-106',
    '26,97,101–106,',
    '26; 97; 101 — 106',
    '26 97 101  ‑  106',
    '26\r\n97\r\n101−106\r\n',
    '101 to 104\t103~106, 97, 26, 26',
    '２６、９７、１０１〜１０６',
  ]) {
    assert.equal(formatRanges(parseRanges(text).ranges ?? []), '26, 97, 101–106', text);
  }
});

test('a wrong piece is named, and nothing is read', () => {
  const causes = {
    '26, ep97': /"ep97" is not an episode/,
    '26\n-30': /"-30" is not an episode/,
    '1-2-3': /"1-2-3" is not/,
    '12.5': /"12.5" is not/,
    '106-101': /106-101 runs backwards/,
    '0-3': /numbered from 1/,
    '219-221': /no episode 221: this title has 220/,
    ' ,; ': /at least one episode/,
  };
  for (const [text, cause] of Object.entries(causes)) {
    const { ranges, error } = parseRanges(text, 220);
    assert.equal(ranges, undefined);
    assert.match(error, cause);
  }
});

test('any set of episodes survives being written and read', () => {
  const roundTrip = property(
    array(integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 80 }),
    (numbers) => {
      const { ranges = [] } = parseRanges(formatRanges(rangesOf(numbers)));
      assert.deepEqual(
        ranges.flatMap(numbersOf),
        [...new Set(numbers)].sort((a, b) => a - b),
      );
    },
  );
  holds(roundTrip, { seed: 1 });
});

test('any text gives ranges within the title, or a cause', () => {
  const answers = property(string({ unit: 'binary' }), (text) => {
    const { ranges, error } = parseRanges(text, 12);
    assert.ok(error ?? ranges.every(({ from, to }) => 1 <= from && from <= to && to <= 12));
  });
  holds(answers, { seed: 1 });
});

test('a comma inside a number of a long show does not part it', () => {
  const read = (text: string, last: number) => formatRanges(parseRanges(text, last).ranges!);
  assert.equal(read('1,084', 1100), '1084');
  assert.equal(read('54-60, 1,029–1,030,1,100', 1100), '54–60, 1029–1030, 1100');
  assert.equal(read('1,101', 220), '1, 101');
  assert.equal(read('26,97,101-106', 1100), '26, 97, 101–106');
  assert.match(parseRanges('1,084', 220).error!, /no episode 1084/);
});
