import { setImmediate as breathe } from 'node:timers/promises';

import pLimit from 'p-limit';

/** Long work as a generator, with a bare `yield` wherever it may pause. */
export type Steps<Value> = Generator<void, Value, void>;

/** A request takes several turns of the event loop, and may find a slice ahead of it in each. */
const SLICE_MS = 0.25;

export function atOnce<Value>(steps: Steps<Value>): Value {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** However much long work is under way, a request finds only one slice of it ahead. */
const inTurn = pLimit(1);

/** Lets waiting requests in after each slice. */
export async function gradually<Value>(steps: Steps<Value>): Promise<Value> {
  for (let pausedAt = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - pausedAt < SLICE_MS) continue;
    await inTurn(breathe);
    pausedAt = performance.now();
  }
}

const ITEMS_PER_STEP = 64;

/** A loop that may pause now and then. */
export function* eachOf<Item>(items: Iterable<Item>, visit: (item: Item) => unknown): Steps<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_PER_STEP === 0) yield;
  }
}

/** Long work that is done once, by whoever needs its result. */
export class SharedWork<Value> {
  readonly #start: () => Steps<Value>;
  #steps?: Steps<Value>;
  #done?: { value: Value };

  constructor(start: () => Steps<Value>) {
    this.#start = start;
  }

  /** Takes over the work where it stands. Work that failed starts afresh. */
  *finish(): Steps<Value> {
    while (!this.#done) {
      const steps = this.#steps ?? this.#start();
      this.#steps = undefined;
      const step = steps.next();
      if (step.done) this.#done = { value: step.value };
      else this.#steps = steps;
      yield;
    }
    return this.#done.value;
  }

  /** For a caller that cannot wait. */
  get value(): Value {
    return this.#done ? this.#done.value : atOnce(this.finish());
  }
}
