import { setImmediate as breathe } from 'node:timers/promises';

import pLimit from 'p-limit';

/** Long work as a generator, with a bare `yield` wherever it may pause. */
export type Steps<Value> = Generator<void, Value, void>;

const SLICE_MS = 1;

export function atOnce<Value>(steps: Steps<Value>): Value {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** However much long work is under way, a request finds only one slice of it ahead. */
const inTurn = pLimit(1);

/** Lets waiting requests in about every millisecond. */
export async function gradually<Value>(steps: Steps<Value>): Promise<Value> {
  for (let pausedAt = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - pausedAt < SLICE_MS) continue;
    await inTurn(breathe);
    pausedAt = performance.now();
  }
}

const ITEMS_PER_STEP = 200;

/** A loop that may pause now and then. */
export function* eachOf<Item>(items: readonly Item[], visit: (item: Item) => unknown): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index]);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield;
  }
}
