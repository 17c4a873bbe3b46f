import type { Steps } from '../steps.ts';

const BUCKETS = 1 << 20;
const SPACE = 32;
/** From here on (Japanese, Chinese, Korean) one letter says about as much as three Latin ones. */
const FIRST_DENSE_LETTER = 0x1100;

const bucketOf = (a: number, b: number, c: number): number =>
  Math.imul(Math.imul(Math.imul(a, 65_599) + b, 65_599) + c, 0x9e3779b1) >>> 12;

/** Visits a folded name's grams: each run of three letters, spaces aside, and how each word begins. */
function forEachGram(name: string, visit: (bucket: number) => void): void {
  let [first, second] = [0, 0];
  for (let at = 0; at < name.length; at++) {
    const letter = name.charCodeAt(at);
    if (letter === SPACE) continue;
    // Their order is left out, so that two swapped letters spoil fewer grams.
    visit(
      bucketOf(Math.min(first, second, letter), first + second + letter, Math.max(first, second, letter)),
    );
    if (at === 0 || name.charCodeAt(at - 1) === SPACE)
      visit(bucketOf(SPACE, letter, name.charCodeAt(at + 1) || SPACE));
    if (letter >= FIRST_DENSE_LETTER) visit(bucketOf(SPACE, SPACE, letter));
    first = second;
    second = letter;
  }
}

function* forEachPosting(
  names: readonly string[],
  visit: (bucket: number, name: number) => void,
): Steps<void> {
  const lastName = new Int32Array(BUCKETS).fill(-1);
  for (const [name, text] of names.entries()) {
    if (name % 500 === 0) yield;
    forEachGram(text, (bucket) => {
      if (lastName[bucket] !== name) visit(bucket, name);
      lastName[bucket] = name;
    });
  }
}

/** Narrows many names to the few that share the most grams with a query, in flat arrays. */
export class NameIndex {
  /** The names with gram `g` are `#postings` from `#starts[g]` up to `#starts[g + 1]`. */
  readonly #starts = new Int32Array(BUCKETS + 1);
  #postings = new Int32Array();
  readonly #gramCounts: Uint16Array;
  readonly #shared: Uint16Array;
  readonly #touched: Int32Array;

  constructor(size: number) {
    this.#gramCounts = new Uint16Array(size);
    this.#shared = new Uint16Array(size);
    this.#touched = new Int32Array(size);
  }

  *fill(names: readonly string[]): Steps<void> {
    yield* forEachPosting(names, (bucket, name) => {
      this.#starts[bucket + 1] += 1;
      this.#gramCounts[name] += 1;
    });
    for (let bucket = 0; bucket < BUCKETS; bucket++) this.#starts[bucket + 1] += this.#starts[bucket];
    this.#postings = new Int32Array(this.#starts[BUCKETS]);
    const next = this.#starts.slice();
    yield* forEachPosting(names, (bucket, name) => (this.#postings[next[bucket]++] = name));
  }

  /**
   * Visits each name that shares a gram with the query, with the share of the query's grams that it
   * holds (`recall`) and the share of its own that those are (`precision`).
   */
  forEachNear(query: string, visit: (name: number, recall: number, precision: number) => void): void {
    const grams = new Set<number>();
    forEachGram(query, (bucket) => grams.add(bucket));
    const [shared, touched, postings] = [this.#shared, this.#touched, this.#postings];
    let count = 0;
    for (const gram of grams) {
      for (let at = this.#starts[gram], end = this.#starts[gram + 1]; at < end; at++) {
        if (shared[postings[at]]++ === 0) touched[count++] = postings[at];
      }
    }
    for (let at = 0; at < count; at++) {
      const name = touched[at];
      visit(name, shared[name] / grams.size, shared[name] / this.#gramCounts[name]);
      shared[name] = 0;
    }
  }
}
