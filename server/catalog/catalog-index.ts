import { isGeneratorObject } from 'node:util/types';

import { oncePer } from '../memo.ts';
import { SharedWork, type Steps } from '../steps.ts';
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
  function* start(catalog: Catalog): Steps<Value> {
    const work = build(catalog);
    return isGeneratorObject(work) ? yield* work as Steps<Value> : (work as Value);
  }

  const workOf = oncePer((catalog: Catalog) => new SharedWork(() => start(catalog)));
  indexes.push((catalog) => workOf(catalog).finish());
  return (catalog) => workOf(catalog).value;
}

export function* buildIndexes(catalog: Catalog): Steps<void> {
  for (const finish of indexes) yield* finish(catalog);
}
