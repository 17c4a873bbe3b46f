import Fuse from 'fuse.js';

import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { NameIndex } from './name-index.ts';

/** How many names the index hands to fuse.js, whose cost grows with each. */
const SHORTLIST = 80;
/** The share of a query's letters that may be wrong. */
const MAX_DISTANCE = 0.4;
/** Beside a close match, ones looser by this much and by more than one slip are noise. */
const MAX_SPREAD = 0.15;
const REORDERED_DISTANCE = 0.02;

interface Name {
  title: CatalogTitle;
  spelled: string;
  folded: string;
}

export interface TitleMatch {
  title: CatalogTitle;
  /** The name that matched, as the catalogue spells it. */
  name: string;
  /** About the share of the query's letters that are wrong: 0 if the name holds the query. */
  distance: number;
  /** Whether the query is that whole name, apart from case, accents, spaces and punctuation. */
  exact: boolean;
}

/** A name of symbols alone folds to nothing, and is then found as it is written. */
const searchable = (text: string): string => foldName(text) || text.trim();
const joined = (folded: string): string => folded.replaceAll(' ', '');

function namesOf(title: CatalogTitle): Name[] {
  const names = new Map<string, Name>();
  for (const spelled of [title.name, title.originalName, ...title.altNames]) {
    const folded = searchable(spelled);
    if (!names.has(folded)) names.set(folded, { title, spelled, folded });
  }
  return [...names.values()];
}

/** From 0 for an unknown title to about 1 for the best known. */
const fameOf = ({ popularity }: CatalogTitle): number => (Math.log10(popularity + 1) / 6.6) ** 2;

export const searchIndexOf = oncePer((catalog: Catalog) => {
  const names = catalog.titles.filter(({ adult }) => !adult).flatMap(namesOf);
  const fame = Float32Array.from(names, ({ title }) => fameOf(title));
  return { names, fame, index: new NameIndex(names.map(({ folded }) => folded)) };
});

function shortlist(catalog: Catalog, query: string): Name[] {
  const { names, fame, index } = searchIndexOf(catalog);
  let best: { name: number; worth: number }[] = [];
  let bar = 0;
  const trim = (): void => {
    best = best.sort((a, b) => b.worth - a.worth).slice(0, SHORTLIST);
  };
  index.forEachNear(query, (name, recall, precision) => {
    const worth = recall * (1 + 0.7 * fame[name]) + 0.5 * precision + (recall * precision === 1 ? 1 : 0);
    if (worth <= bar || best.push({ name, worth }) < SHORTLIST * 2) return;
    trim();
    bar = best[SHORTLIST - 1].worth;
  });
  trim();
  return best.map(({ name }) => names[name]);
}

/** Closeness counts most. Fame can outweigh a whole name: "mob" means Mob Psycho 100 before Mob. */
function rankOf({ title, folded }: Name, query: string, distance: number, exact: boolean): number {
  const coverage = Math.min(query.length, folded.length) / Math.max(query.length, folded.length);
  // A season's number is one letter, but no slip.
  const hasNumbers = (query.match(/\d+/g) ?? []).every((number) => folded.includes(number));
  const startsWord = ` ${folded}`.includes(` ${query}`) || joined(folded).startsWith(joined(query));
  const bonuses = [exact, startsWord, hasNumbers].filter(Boolean).length;
  return -1.5 * distance + 0.25 * coverage + 0.1 * bonuses + 0.5 * fameOf(title);
}

/** The query with each pair of neighbouring letters swapped. */
function swapsOf(query: string): string[] {
  return Array.from(
    { length: query.length - 1 },
    (_, at) => query.slice(0, at) + query[at + 1] + query[at] + query.slice(at + 2),
  );
}

/** Each name's distance from the query; Infinity where it is too far. */
function distancesOf(names: Name[], query: string): number[] {
  const typed = joined(query);
  const letters = names.map(({ folded }) => joined(folded));
  const fuse = new Fuse(letters, {
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: MAX_DISTANCE,
  });
  const fuzzy = new Map(fuse.search(typed).map(({ refIndex, score }) => [refIndex, score]));
  // fuse.js counts a swap as two slips, and knows nothing of words in another order.
  const swaps = typed.length > 3 ? swapsOf(typed) : [];
  return names.map(({ folded }, at) =>
    Math.min(
      fuzzy.get(at) ?? Infinity,
      swaps.some((swap) => letters[at].includes(swap)) ? 1 / typed.length : Infinity,
      holdsWords(folded, query) ? REORDERED_DISTANCE : Infinity,
    ),
  );
}

/** Titles that go by the text, best first: by any name, in part or mistyped. Never an adult title. */
export function searchTitles(catalog: Catalog, text: string, limit: number): TitleMatch[] {
  const query = searchable(text);
  if (!query) return [];
  const names = shortlist(catalog, query);
  const distances = distancesOf(names, query);
  const oneSlip = 1 / joined(query).length;
  const farthest = Math.min(MAX_DISTANCE, Math.min(...distances) + Math.max(MAX_SPREAD, oneSlip));
  const matches = names
    .flatMap((name, at) => {
      const distance = distances[at];
      if (distance > farthest) return [];
      const exact = joined(name.folded) === joined(query);
      return {
        title: name.title,
        name: name.spelled,
        distance,
        exact,
        rank: rankOf(name, query, distance, exact),
      };
    })
    .sort((a, b) => b.rank - a.rank);
  return [...Map.groupBy(matches, ({ title }) => title).values()].slice(0, limit).map(([best]) => best);
}
