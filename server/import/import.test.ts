import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { filledText } from '../../model/api/api.model.ts';
import { detailOf, headlineOf } from '../../utils/import/import-label.util.ts';
import type { ImportJob, ImportStep } from '../../model/import/import.model.ts';
import { outcomeOf, ratingOfScore, standingOfEntry, tidyName } from './import.util.ts';
import { merge, standingOf, type EntryHistory } from '../../model/list/list-merge.util.ts';

const options = { seed: 6, numRuns: 500 };
const title = { episodeCount: 12, lastListedEpisode: 0 };

const entries = fc.record({
  malId: fc.constant(1),
  name: fc.constant('Show'),
  status: fc.constantFrom('watching', 'planned', 'completed', 'dropped'),
  progress: fc.integer({ min: 0, max: 15 }),
  rating: fc.option(fc.integer({ min: 1, max: 10 })),
  seenAll: fc.boolean(),
  changedAt: fc.option(fc.integer({ min: 1, max: 20 }), { nil: undefined }),
});

function heldOf(history: EntryHistory, editedAt: Date | null = null) {
  const standing = standingOf(history, title.episodeCount);
  return standing ? { ...standing, editedAt, updatedAt: new Date(history.touchedAt ?? 0) } : undefined;
}

function after(history: EntryHistory, step: ImportStep): EntryHistory {
  const outcome = outcomeOf(step, title, heldOf(history));
  return typeof outcome === 'string' ? history : merge(history, outcome);
}

const histories = fc
  .array(entries, { minLength: 1, maxLength: 4 })
  .map((past) => past.reduce((history: EntryHistory, entry) => after(history, { op: 'import', entry }), {}));

test('an import never lowers progress or clears a rating, and importing again changes nothing', async () => {
  const property = fc.property(histories, entries, (history, entry) => {
    const merged = after(history, { op: 'import', entry });
    const [before, now] = [heldOf(history)!, heldOf(merged)!];
    assert.ok(now.progress >= before.progress && now.furthest >= before.furthest);
    assert.ok(before.rating === null || now.rating !== null);
    assert.equal(after(merged, { op: 'import', entry }), merged);
  });
  await fc.assert(property, options);
});

test('an import leaves alone what was edited by hand since the source changed', async () => {
  const property = fc.property(histories, entries, (history, entry) => {
    const editedAt = new Date(20);
    const held = { ...heldOf(history, editedAt)!, updatedAt: editedAt };
    assert.equal(typeof outcomeOf({ op: 'import', entry }, title, held), 'string');
  });
  await fc.assert(property, options);
});

test('a restore sets an entry outright, unless it was edited after the asking', async () => {
  const property = fc.property(histories, entries, (history, entry) => {
    const step = { op: 'restore', entry, at: 10 } as const;
    assert.deepEqual(standingOf(after(history, step), title.episodeCount), standingOfEntry(entry, title));
    for (const op of ['restore', 'remove'] as const)
      assert.equal(typeof outcomeOf({ ...step, op }, title, heldOf(history, new Date(11))), 'string');
  });
  await fc.assert(property, options);
});

test('only a score of 0 is unrated', () => {
  assert.deepEqual(
    [0, 3, 14, 85, 100].map((score) => ratingOfScore(score, 100)),
    [null, 1, 1, 9, 10],
  );
});

test('any name can be stored once tidied', async () => {
  const names = fc.array(fc.constantFrom('\0', '\ud83d', '😀', '\n', 'a'), { maxLength: 400, size: 'max' });
  await fc.assert(
    fc.property(names, (parts) => filledText(300).safeParse(tidyName(`a${parts.join('')}`)).success),
    options,
  );
});

test('a job says where it stands', () => {
  const base = { id: '1', source: 'mal', username: 'someone', state: 'running', progress: 0.5, kept: 0 };
  const said = (job: Partial<ImportJob>) => {
    const whole = { ...base, found: 3000, imported: 1490, skipped: 10, ...job } as ImportJob;
    return `${headlineOf(whole)}: ${detailOf(whole)}`;
  };
  assert.equal(said({ progress: null }), 'Importing from MyAnimeList: 3,000 titles found so far');
  assert.equal(said({ source: 'file' }), 'Importing from your file: 1,500 of 3,000 titles');
  assert.equal(said({ source: 'backup', state: 'done' }), 'Restore done: 1,490 titles restored, 10 skipped');
  assert.equal(
    said({ state: 'failed', error: 'You cancelled it.' }),
    'Import failed: You cancelled it. 1,490 titles imported, 10 skipped.',
  );
});
