import Fuse from 'fuse.js';

import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isSeries } from '../catalog/placement/title-traits.ts';
import { NameIndex } from './name-index.ts';
import { seasonIn, seasonsOf } from './season-query.ts';

/** How many names the index hands to fuse.js, whose cost grows with each. */
const SHORTLIST = 80;
/** The share of a query's letters that may be wrong. */
const MAX_DISTANCE = 0.4;
/** Beside a close match, ones looser by this much and by more than one slip are noise. */
const MAX_SPREAD = 0.15;
const REORDERED_DISTANCE = 0.02;
/** Folding can turn one letter into eighteen, so names and queries are cut after it. */
const MOST_LETTERS = 200;
/** How many titles of one name, such as a remake and its original, have their seasons looked up. */
const NAMESAKES = 2;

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
const searchable = (text: string): string => (foldName(text) || text.trim()).slice(0, MOST_LETTERS).trimEnd();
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

export const searchIndexOf = catalogIndex(function* (catalog) {
  const names: Name[] = [];
  for (const [at, title] of catalog.titles.entries()) {
    if (at % 200 === 0) yield;
    if (!title.adult) names.push(...namesOf(title));
  }
  const fame = Float32Array.from(names, ({ title }) => fameOf(title));
  const index = new NameIndex(names.length);
  yield* index.fill(names.map(({ folded }) => folded));
  return { names, fame, index };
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

/** Punctuation is all that parts "K-On!!" from "K-On!", so a text that has some counts as it is written. */
function isSpelledAs(text: string, { spelled }: Name): boolean {
  const plain = (name: string): string => name.normalize('NFKC').toLowerCase().trim();
  return /[\p{P}\p{S}]/u.test(text) && plain(text) === plain(spelled);
}

function matchNames(catalog: Catalog, query: string, text: string): TitleMatch[] {
  const names = shortlist(catalog, query);
  const distances = distancesOf(names, query);
  const oneSlip = 1 / joined(query).length;
  const farthest = Math.min(MAX_DISTANCE, Math.min(...distances) + Math.max(MAX_SPREAD, oneSlip));
  return names
    .flatMap((name, at) => {
      const distance = distances[at];
      if (distance > farthest) return [];
      const exact = joined(name.folded) === joined(query);
      return {
        title: name.title,
        name: name.spelled,
        distance,
        exact,
        rank: rankOf(name, query, distance, exact) + (exact && isSpelledAs(text, name) ? 0.3 : 0),
      };
    })
    .sort((a, b) => b.rank - a.rank);
}

const oncePerTitle = (matches: TitleMatch[]): TitleMatch[] =>
  [...Map.groupBy(matches, ({ title }) => title).values()].map(([best]) => best);

/** For "Overlord season 2", the second season of what "Overlord" finds, whatever it is called. */
function matchSeasons(catalog: Catalog, query: string, text: string): TitleMatch[] {
  const season = seasonIn(query);
  if (!season || season.after) return [];
  const spelled = text.replace(/\s+(?:\S+\s+season|season\s+\d+|s\d+)\s*$/i, '');
  const shows = oncePerTitle(matchNames(catalog, season.before, spelled)).filter(({ title }) =>
    isSeries(title),
  );
  const exact = shows.filter((show) => show.exact);
  const found = (exact.length ? exact.slice(0, NAMESAKES) : shows.slice(0, 1)).map((show) =>
    seasonsOf(catalog, show.title, season.number).map((title) => ({ ...show, title, name: title.name })),
  );
  return [...found.flatMap((seasons) => seasons.slice(0, 1)), ...found.flat()];
}

/** Titles that go by the text, best first: by any name, in part or mistyped. Never an adult title. */
export function searchTitles(catalog: Catalog, text: string, limit: number): TitleMatch[] {
  const query = searchable(text);
  if (!query) return [];
  const named = matchNames(catalog, query, text);
  const exact = named.filter((match) => match.exact && isSeries(match.title));
  const seasons = matchSeasons(catalog, query, text);
  return oncePerTitle(seasons.length ? [...exact, ...seasons, ...named] : named).slice(0, limit);
}
