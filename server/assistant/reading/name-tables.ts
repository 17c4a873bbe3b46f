import { setImmediate } from 'node:timers/promises';

import { foldName } from '../../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { oncePer } from '../../memo.ts';

/** Members from which a title goes by parts of its name too. */
const NICKNAMED_FROM = 50_000;
/** Members, over all their titles, from which a studio or an actor is asked for by name. */
const CREDITED_FROM = 20_000;
/** Members from which a long name goes by its initials. */
const INITIALLED_FROM = 500_000;
const MOST_HOLDERS = 8;
const TITLES_AT_ONCE = 1000;

export interface Credit {
  factor: 'studios' | 'voiceActors';
  name: string;
}

/** Names as `keyOf` gives them, each with the best known that goes by it. */
export interface NameTables {
  titles: Map<string, CatalogTitle>;
  /** The well-known titles under each pair of neighbouring words in their names, best known first. */
  byWordPair: Map<string, CatalogTitle[]>;
  credits: Map<string, Credit>;
  genres: string[];
}

/** "Full Metal" and "Fullmetal" are one name. */
export const keyOf = (name: string): string => foldName(name).replaceAll(' ', '');

function nicknamesOf(name: string): string[] {
  const [head, ...tails] = name.split(/: | - /);
  const owner = /^(\p{L}{5,})'s /u.exec(name)?.slice(1) ?? [];
  return [
    head,
    ...tails.slice(-1),
    ...owner,
    ...[name, head].map((form) => form.replace(/^the |\s*\(.*\)$/gi, '')),
  ];
}

function fileByWordPairs(table: NameTables['byWordPair'], title: CatalogTitle): void {
  const pairs = [title.name, title.originalName].flatMap((name) =>
    foldName(name)
      .split(' ')
      .flatMap((word, at, words) => (at ? `${words[at - 1]} ${word}` : [])),
  );
  for (const pair of new Set(pairs)) {
    const holders = table.get(pair) ?? [];
    if (holders.length < MOST_HOLDERS) table.set(pair, [...holders, title]);
  }
}

function creditNames({ factor, name }: Credit): string[] {
  const words = name.split(' ');
  if (factor === 'voiceActors') return [name, words.toReversed().join(' ')];
  // "Kyoto Animation" is "KyoAni".
  const clipped =
    words.length === 2 && !/^studio/i.test(name) ? words.map((word) => word.slice(0, 3)).join('') : name;
  return [name, clipped, name.replace(/^studio | (?:studios?|pictures|inc\.?|animation)$/gi, '')];
}

async function buildTables({ titles: all }: Catalog): Promise<NameTables> {
  const titles = new Map<string, CatalogTitle>();
  const members = { studios: new Map<string, number>(), voiceActors: new Map<string, number>() };
  const genres = new Set<string>();
  const byWordPair = new Map<string, CatalogTitle[]>();
  for (const [at, title] of all.entries()) {
    if (at % TITLES_AT_ONCE === 0) await setImmediate();
    if (title.adult) continue;
    const names = [title.name, title.originalName, ...title.altNames];
    const keys = (
      title.popularity < NICKNAMED_FROM ? names : names.flatMap((name) => [name, ...nicknamesOf(name)])
    ).map(keyOf);
    for (const key of keys) {
      // A whole name beats the nickname of a better-known title, unless it is far less known.
      const holder = titles.get(key);
      const isWhole = (of: CatalogTitle): boolean =>
        [of.name, of.originalName].some((name) => keyOf(name) === key);
      if (
        !holder ||
        (holder !== title && title.popularity * 4 > holder.popularity && isWhole(title) && !isWhole(holder))
      )
        titles.set(key, title);
    }
    if (title.popularity >= NICKNAMED_FROM) fileByWordPairs(byWordPair, title);
    const initials = foldName(title.name)
      .split(' ')
      .map(([letter]) => letter)
      .join('');
    if (title.popularity >= INITIALLED_FROM && /^[a-z]{4,}$/.test(initials) && !titles.has(initials))
      titles.set(initials, title);
    for (const genre of title.genres) genres.add(genre);
    for (const factor of ['studios', 'voiceActors'] as const)
      for (const name of title[factor])
        members[factor].set(name, (members[factor].get(name) ?? 0) + title.popularity);
  }
  const credits = (['studios', 'voiceActors'] as const)
    .flatMap((factor) => [...members[factor]].map(([name, count]) => ({ credit: { factor, name }, count })))
    .filter(({ count }) => count >= CREDITED_FROM)
    .sort((a, b) => a.count - b.count)
    .flatMap(({ credit }) => creditNames(credit).map((name): [string, Credit] => [keyOf(name), credit]));
  return { titles, byWordPair, credits: new Map(credits), genres: [...genres] };
}

export const nameTablesOf = oncePer(buildTables);
