import { z } from 'zod';

import type { ListEntry, Shelf } from '../../model/list/list.model.ts';
import { shelfOf } from '../../model/list/shelf.util.ts';
import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import { describeTitle } from '../../model/titles/title-label.util.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';
import { byRelease } from '../../model/titles/title.util.ts';
import { isInProgress } from './library.util.ts';

export const sortSchema = z.enum(['recent', 'airing', 'rating', 'name']);
export type Sort = z.infer<typeof sortSchema>;

export const SORT_NAMES: Record<Sort, string> = {
  recent: 'Recent',
  airing: 'Next airing',
  rating: 'My rating',
  name: 'Name',
};

export interface LibraryFilter {
  search: string;
  onlyInProgress: boolean;
}

export const nameOf = ({ title, originalName }: ListEntry, inRomaji: boolean): string =>
  (inRomaji && originalName) || title.name;

/** Folding is the costly part of searching and sorting, so each name is folded once, when first needed. */
const foldedNames = new WeakMap<TitleSummary, Map<string, string>>();

function folded({ title }: ListEntry, name: string): string {
  const names = foldedNames.get(title) ?? new Map<string, string>();
  const result = names.get(name) ?? foldName(name);
  foldedNames.set(title, names.set(name, result));
  return result;
}

function matches(entry: ListEntry, query: string): boolean {
  const { title, originalName = '', altNames = [], tags = [] } = entry;
  return [title.name, originalName, ...altNames, ...tags].some((name) =>
    holdsWords(folded(entry, name), query),
  );
}

/** The entries that pass the filter, on their shelves. The search reads every name of a title, and its tags. */
export function shelve(
  entries: readonly ListEntry[],
  { search, onlyInProgress }: LibraryFilter,
): Record<Shelf, ListEntry[]> {
  const shelves: Record<Shelf, ListEntry[]> = {
    watching: [],
    onHold: [],
    planned: [],
    completed: [],
    dropped: [],
  };
  const query = foldName(search);
  for (const entry of entries) {
    if (onlyInProgress && !isInProgress(entry)) continue;
    if (!query || matches(entry, query)) shelves[shelfOf(entry)].push(entry);
  }
  return shelves;
}

export interface Order {
  sort: Sort;
  inRomaji: boolean;
  /** When a title's next episode airs, in epoch ms. Only the sort by it asks. */
  airsAt?: (entry: ListEntry) => number | undefined;
}

/** An export does not say when an entry changed, but may say when it was finished or begun. */
function lastActiveAt({ updatedAt, source, finishedOn, startedOn }: ListEntry): number {
  const day = source === 'import' && (finishedOn ?? startedOn);
  return Math.max(Date.parse(updatedAt), (day && Date.parse(day)) || 0);
}

/** Lower comes first. */
function rankOf(entry: ListEntry, { sort, airsAt }: Order): number {
  if (sort === 'name') return 0;
  if (sort === 'rating') return -(entry.rating ?? 0);
  // What has no airing to come follows, the most recent first.
  return airsAt?.(entry) ?? Number.MAX_SAFE_INTEGER - lastActiveAt(entry);
}

/** Equal entries go by name. */
export function sortEntries(entries: readonly ListEntry[], order: Order): ListEntry[] {
  const name = (entry: ListEntry): string => folded(entry, nameOf(entry, order.inRomaji));
  const ranked = entries.map((entry) => ({ entry, rank: rankOf(entry, order), name: '' }));
  ranked.sort((a, b) => {
    if (a.rank !== b.rank) return a.rank - b.rank;
    const [first, second] = [(a.name ||= name(a.entry)), (b.name ||= name(b.entry))];
    return first === second ? byRelease(a.entry.title, b.entry.title) : first < second ? -1 : 1;
  });
  return ranked.map(({ entry }) => entry);
}

/** For each title that shares its name with another on the list, a line that tells it apart. */
export function tellApart(entries: readonly ListEntry[], inRomaji: boolean): Map<string, string> {
  const byName = new Map<string, ListEntry[]>();
  for (const entry of entries) {
    const name = nameOf(entry, inRomaji).toLowerCase();
    byName.set(name, [...(byName.get(name) ?? []), entry]);
  }
  const lines = new Map<string, string>();
  for (const twins of byName.values()) {
    if (twins.length < 2) continue;
    const facts = twins.map(({ title }) => describeTitle(title));
    const areEnough = new Set(facts).size === twins.length;
    for (const [index, twin] of twins.entries())
      lines.set(twin.titleId, (areEnough && facts[index]) || nameOf(twin, !inRomaji));
  }
  return lines;
}
