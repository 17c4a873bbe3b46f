import { isGeneratorObject } from 'node:util/types';

import { oncePer } from '../memo.ts';
import { atOnce, type Steps } from '../steps.ts';
import type { Catalog } from './catalog.ts';

/** In the order of their declaration, so that one comes after those that it imports. */
const indexes: ((catalog: Catalog) => Steps<unknown>)[] = [];

/**
 * A value worked out once for each snapshot. A server builds it before it swaps the snapshot in. If
 * `build` is a generator, requests are served between its steps.
 */
export function catalogIndex<Value>(
  build: (catalog: Catalog) => Steps<Value> | Value,
): (catalog: Catalog) => Value {
  const stateOf = oncePer((_: Catalog): { steps?: Steps<Value>; built?: { value: Value } } => ({}));

  function* start(catalog: Catalog): Steps<Value> {
    const work = build(catalog);
    return isGeneratorObject(work) ? yield* work as Steps<Value> : (work as Value);
  }

  /** A request that cannot wait takes over the build where it stands. One that failed starts afresh. */
  function* finish(catalog: Catalog): Steps<Value> {
    const state = stateOf(catalog);
    while (!state.built) {
      const steps = state.steps ?? start(catalog);
      state.steps = undefined;
      const step = steps.next();
      if (step.done) state.built = { value: step.value };
      else state.steps = steps;
      yield;
    }
    return state.built.value;
  }

  indexes.push(finish);
  return (catalog) => (stateOf(catalog).built ?? { value: atOnce(finish(catalog)) }).value;
}

export function* buildIndexes(catalog: Catalog): Steps<void> {
  for (const finish of indexes) yield* finish(catalog);
}
