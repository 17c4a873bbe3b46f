import { announceChange } from '../catalog/announce-change.ts';
import type { Context } from '../context.ts';
import { addSkippedTitles } from '../import/skipped-titles.ts';
import { NEED } from './needs.ts';

/** Told of a change, every server builds its indexes again. So that is rare, unless someone waits for the change. */
function delayFor(priority: number, catalogSize: number): number {
  const longest = priority >= NEED.offered ? 20_000 : priority >= NEED.wantedSummary ? 120_000 : 600_000;
  return Math.min(longest, 5000 + 100 * catalogSize);
}

/** Shows viewers what a sync has stored, in batches. */
export class Publisher {
  readonly #ctx: Context;
  #dueAt = Infinity;
  #timer?: NodeJS.Timeout;
  #underWay: Promise<void> = Promise.resolve();

  constructor(ctx: Context) {
    this.#ctx = ctx;
  }

  /** Hears that a task of that priority has changed the catalogue. */
  changed(priority: number): void {
    const delay = delayFor(priority, this.#ctx.catalog.current.titles.length);
    if (Date.now() + delay >= this.#dueAt) return;
    this.#dueAt = Date.now() + delay;
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => {
      this.flush().catch((err) => this.#ctx.log.warn({ err }, 'Synced titles could not be published'));
    }, delay);
  }

  /** Publishes the changes that wait, if there are any. */
  flush(): Promise<void> {
    return this.#dueAt === Infinity ? this.#underWay : this.publishNow();
  }

  /** Resolves once viewers see all that is stored, and titles that imports skipped are on their lists. */
  publishNow(): Promise<void> {
    this.#dueAt = Infinity;
    clearTimeout(this.#timer);
    const published = this.#underWay.then(async () => {
      await announceChange(this.#ctx.db);
      await this.#ctx.catalog.refresh();
      await addSkippedTitles(this.#ctx);
    });
    this.#underWay = published.catch(() => undefined);
    return published;
  }
}
