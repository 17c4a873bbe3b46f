import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { editsOf } from '../../model/list/list-merge.util.ts';
import { layersOf, stateOfLayers, withAct, withoutAct, type EntryHistory } from '../list/entry-history.ts';
import { applyStep, outcomeOf, stateOfEntry } from './step-rules.ts';

const options = { seed: 6, numRuns: 1000 };
const title = { episodeCount: 12, lastListedEpisode: 0 };
const statuses = fc.constantFrom('watching', 'planned', 'completed', 'dropped');
const ratings = fc.integer({ min: 1, max: 10 });

const entries = fc.record({
  malId: fc.constant(1),
  name: fc.constant('Show'),
  status: statuses,
  onHold: fc.boolean(),
  progress: fc.integer({ min: 0, max: 15 }),
  rating: fc.option(ratings),
  seenAll: fc.boolean(),
  details: fc.constantFrom({}, { notes: 'Theirs' }),
  changedAt: fc.option(fc.integer({ min: 1, max: 20 }), { nil: undefined }),
});
const edits = fc.oneof(
  fc.record({
    op: fc.constant('list'),
    payload: fc.record(
      { status: statuses, progress: fc.nat(12), rating: ratings, notes: fc.constant('Mine') },
      { requiredKeys: [] },
    ),
  }),
  fc.record({
    op: fc.constant('correct'),
    payload: fc.record({ progress: fc.nat(12), furthest: fc.nat(12) }),
  }),
  fc.constant({ op: 'remove' }),
);
const imports = entries.map((entry) => ({ op: 'import', entry }));
const pasts = fc.array(fc.oneof(imports, edits), { maxLength: 6 });

const stateOf = (history: EntryHistory) => stateOfLayers(layersOf(history), title.episodeCount);

/** Plays edits and steps, each with its place as its id and time. Those in `leftOut` never happen. */
function play(acts: any[], { leftOut = -1, daysApart = 0 } = {}): EntryHistory {
  return acts.reduce((history, act, place) => {
    const job = { id: String(place), now: place * daysApart * 86_400_000 };
    if (place === leftOut) return history;
    if (act.entry) return applyStep(history, act, title, job);
    return withAct(history, { id: job.id, ...editsOf(act, 100 + place, 12) }, job.now);
  }, {});
}

test('an import never lowers progress or clears a rating, and importing again changes nothing', async () => {
  const property = fc.property(pasts, imports, (past, step: any) => {
    const [before, once, twice] = [past, [...past, step], [...past, step, step]].map((acts) => play(acts));
    const [was, is] = [stateOf(before), stateOf(once)];
    if (was)
      assert.ok(is!.progress >= was.progress && is!.furthest >= was.furthest && (!was.rating || is!.rating));
    assert.deepEqual(stateOf(twice), is);
    assert.match(outcomeOf(step, title, once, twice).kind, /same|kept/);
  });
  await fc.assert(property, options);
});

test('an import leaves alone each field edited by hand since the first', async () => {
  const edit = fc.record({ status: statuses, rating: fc.option(ratings), notes: fc.constant('Mine') });
  const property = fc.property(
    imports,
    edit,
    fc.array(imports, { maxLength: 3 }),
    (first, payload, later) => {
      const { status, rating, details } = stateOf(play([first, { op: 'list', payload }, ...later]))!;
      assert.deepEqual({ status, rating, notes: details.notes }, { ...payload });
    },
  );
  await fc.assert(property, options);
});

test('an import that is undone leaves what the rest come to without it', async () => {
  const property = fc.property(pasts, imports, pasts, (before, step, since) => {
    const acts = [...before, step, ...since];
    const undone = withoutAct(play(acts), String(before.length));
    assert.deepEqual(stateOf(undone), stateOf(play(acts, { leftOut: before.length })));
  });
  await fc.assert(property, options);
});

test('settling old acts changes nothing', async () => {
  const property = fc.property(pasts, pasts, (first, second) => {
    const acts = [...first, ...second];
    const settled = play(acts, { daysApart: 3 });
    assert.ok((settled.recent?.length ?? 0) <= 3);
    assert.deepEqual(stateOf(settled), stateOf(play(acts)));
  });
  await fc.assert(property, options);
});

test('a restore sets an entry outright, unless it was edited after the asking', async () => {
  const property = fc.property(pasts, entries, fc.constantFrom('manual', 'import'), (past, saved, source) => {
    const entry: any = { ...saved, source };
    assert.deepEqual(stateOf(play([...past, { op: 'restore', entry, at: 200 }])), stateOfEntry(entry, title));
    const edited = [...past, { op: 'list', payload: { rating: 3 } }];
    for (const op of ['restore', 'remove'])
      assert.deepEqual(play([...edited, { op, entry, at: 50 }]), play(edited));
  });
  await fc.assert(property, options);
});
