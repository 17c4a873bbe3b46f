import type { Db } from '../db/database.ts';
import { gradually } from '../steps.ts';
import { buildIndexes } from './catalog-index.ts';
import { catalogVersion } from './catalog.tables.ts';
import { Catalog } from './catalog.ts';
import { curatedPaths } from './curated-paths.tables.ts';
import { readShipped, type Shipped } from './shipped.ts';
import { readTitles, type TitleRows } from './title-reader.ts';

/** How a viewer met a title. */
export type Encounter = 'opened' | 'offered';

/** Holds the current snapshot of the catalogue. */
export class CatalogStore {
  current = new Catalog(0, []);
  /** Says that a viewer has met these titles. A sync sets this, and then fetches them first. */
  want: (how: Encounter, titleIds: string[]) => void = () => undefined;
  readonly #db: Db;
  readonly #now: () => Date;
  readonly #shipped: Shipped;
  #rows: TitleRows = new Map();
  #reading: Promise<unknown> = Promise.resolve();
  #keepsIndexed = false;

  constructor(db: Db, now: () => Date, shipped = readShipped()) {
    this.#shipped = shipped;
    this.#db = db;
    this.#now = now;
  }

  /** Builds every index now, and from here on before each swap. A command has no use for them. */
  keepIndexed(): Promise<void> {
    this.#keepsIndexed = true;
    return gradually(buildIndexes(this.current));
  }

  /** Reads the catalogue again if it has changed. Calls take turns, so a large one is read once. */
  refresh(): Promise<void> {
    const read = this.#reading.then(async () => {
      const [{ version } = { version: 0 }] = await this.#db.select().from(catalogVersion);
      if (version === this.current.version) return;
      this.#rows = await readTitles(this.#db, this.#rows, this.#now());
      const curated = await this.#db.select().from(curatedPaths);
      const next = await gradually(Catalog.build(version, [...this.#rows.values()], this.#shipped, curated));
      if (this.#keepsIndexed) await gradually(buildIndexes(next));
      this.current = next;
    });
    this.#reading = read.catch(() => undefined);
    return read;
  }
}
