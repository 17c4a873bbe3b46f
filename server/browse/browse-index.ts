import { LRUCache } from 'lru-cache';

import type { BrowseFilters } from '../../model/browse/browse.model.ts';
import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import { seasonOf } from '../../model/seasons/anime-season.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import { eachOf, type Steps } from '../steps.ts';

/** The orders that are the same for every viewer. */
export type SharedOrder = 'members' | 'score';

const CACHED_TITLES = 1_000_000;
const NAME_FIELDS = { genre: 'genres', studio: 'studios', voiceActor: 'voiceActors' } as const;

/** Titles in one order, with those of each name, year and season listed in the same order. */
export class BrowseIndex {
  readonly all: CatalogTitle[] = [];
  readonly byName: Record<TraitFactor, Map<string, CatalogTitle[]>> = {
    genre: new Map(),
    studio: new Map(),
    voiceActor: new Map(),
  };
  readonly #byPeriod = new Map<string, CatalogTitle[]>();
  readonly #periodsOf = new Map<string | null, string[]>();
  readonly #found = new LRUCache<string, readonly CatalogTitle[], BrowseFilters>({
    maxSize: CACHED_TITLES,
    sizeCalculation: (titles) => titles.length + 100,
    memoMethod: (_key, _stale, { context }) => this.#intersect(context),
  });

  add(title: CatalogTitle): void {
    this.all.push(title);
    for (const factor of TRAIT_FACTORS) {
      for (const name of title[NAME_FIELDS[factor]]) file(this.byName[factor], name, title);
    }
    for (const period of this.#periods(title)) file(this.#byPeriod, period, title);
  }

  find(filters: BrowseFilters): readonly CatalogTitle[] {
    const { genre, studio, voiceActor } = filters;
    const key = JSON.stringify([genre, studio, voiceActor, periodOf(filters)]);
    return this.#found.memo(key, { context: filters });
  }

  #periods({ startDate }: CatalogTitle): string[] {
    let periods = this.#periodsOf.get(startDate);
    if (!periods) {
      const year = startDate ? Number(startDate.slice(0, 4)) : undefined;
      periods = [periodOf({ year }), periodOf(seasonOf(startDate) ?? {})].filter(Boolean);
      this.#periodsOf.set(startDate, periods);
    }
    return periods;
  }

  /** Walks only the shortest of the filters' lists. */
  #intersect(filters: BrowseFilters): readonly CatalogTitle[] {
    const tests = TRAIT_FACTORS.flatMap((factor) => {
      const name = filters[factor];
      if (!name) return [];
      const passes = (title: CatalogTitle): boolean => title[NAME_FIELDS[factor]].includes(name);
      return { titles: this.byName[factor].get(name) ?? [], passes };
    });
    const period = periodOf(filters);
    if (period) {
      const passes = (title: CatalogTitle): boolean => this.#periods(title).includes(period);
      tests.push({ titles: this.#byPeriod.get(period) ?? [], passes });
    }
    const [shortest, ...others] = tests.sort((a, b) => a.titles.length - b.titles.length);
    return others.reduce((titles, { passes }) => titles.filter(passes), shortest?.titles ?? this.all);
  }
}

const periodOf = ({ year, season }: BrowseFilters): string => (year ? `${year}${season ?? ''}` : '');

function file<Key>(lists: Map<Key, CatalogTitle[]>, key: Key, title: CatalogTitle): void {
  const list = lists.get(key);
  if (!list) lists.set(key, [title]);
  // A cast may name one actor twice.
  else if (list.at(-1) !== title) list.push(title);
}

function* indexed(titles: readonly CatalogTitle[]): Steps<BrowseIndex> {
  const index = new BrowseIndex();
  yield* eachOf(titles, (title) => isOfferable(title) && index.add(title));
  return index;
}

const byMembers = catalogIndex(({ titles }) => indexed(titles));

/** Scores repeat, so sorting their groups is quick enough to need no pause. */
const byScore = catalogIndex(function* ({ titles }) {
  const groups = new Map<number, CatalogTitle[]>();
  yield* eachOf(titles, (title) => file(groups, title.score ?? 0, title));
  return yield* indexed([...groups].sort(([a], [b]) => b - a).flatMap(([, group]) => group));
});

export const browseIndexOf = (catalog: Catalog, order: SharedOrder = 'members'): BrowseIndex =>
  (order === 'score' ? byScore : byMembers)(catalog);
