/** Long work as a generator, with a bare `yield` wherever it may pause. */
export type Steps<Value> = Generator<void, Value, void>;

/** A request takes several turns of the event loop, and may find a slice ahead of it in each. */
const SLICE_MS = 0.25;
const LONGEST_TURN_MS = 25;

export function atOnce<Value>(steps: Steps<Value>): Value {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Each does one slice of some work, and tells whether that has ended. */
const waiting: (() => boolean)[] = [];

/** All long work shares one place in the event loop. On a busy server it gets a third of the time, and never starves. */
function takeTurns(pausedAt: number): void {
  const now = performance.now();
  const end = now + Math.min((now - pausedAt) / 2, LONGEST_TURN_MS);
  do {
    const slice = waiting.shift()!;
    if (!slice()) waiting.push(slice);
  } while (waiting.length && performance.now() < end);
  if (waiting.length) setImmediate(takeTurns, performance.now());
}

/** Lets waiting requests in after each slice. */
export function gradually<Value>(steps: Steps<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    function slice(): boolean {
      try {
        for (const end = performance.now() + SLICE_MS; performance.now() < end;) {
          const step = steps.next();
          if (!step.done) continue;
          resolve(step.value);
          return true;
        }
        return false;
      } catch (error) {
        reject(error);
        return true;
      }
    }
    if (!slice() && waiting.push(slice) === 1) setImmediate(takeTurns, performance.now());
  });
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
