import type { ListEntry, ListStatus, Standing } from '../../model/list/list.model.ts';
import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import { MAX_EPISODE, type TitleSummary } from '../../model/titles/title.model.ts';
import { hasStarted } from '../../model/titles/title.util.ts';

export interface LibraryFilter {
  search: string;
  onlyInProgress: boolean;
}

export const isFinished = ({ status, progress, title }: ListEntry): boolean =>
  status === 'completed' || (!!title.episodeCount && progress >= title.episodeCount);

const isInProgress = (entry: ListEntry): boolean => entry.progress > 0 && !isFinished(entry);

/** "3 / 12", or "1098 / ?" where the total is unknown. */
export const describeProgress = (progress: number, { episodeCount }: TitleSummary): string =>
  `${progress} / ${episodeCount ?? '?'}`;

/** The highest episode that the Library offers. The server also knows which have aired. */
export function lastEpisodeOf(title: TitleSummary, standing: Standing | null, now: Date): number {
  const last = hasStarted(title, now) ? (title.episodeCount ?? MAX_EPISODE) : 0;
  return Math.max(last, standing?.furthest ?? 0);
}

/** Typed progress as a number, or what is wrong with it. */
export function readProgress(
  typed: string,
  last: number,
): { progress: number; error?: never } | { progress?: never; error: string } {
  const progress = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  return progress <= last ? { progress } : { error: `Enter a number from 0 to ${last}.` };
}

/** Folding is the costly part of searching and sorting, and a title's name does not change. */
const foldedNames = new WeakMap<TitleSummary, string>();

function foldedNameOf({ title }: ListEntry): string {
  const folded = foldedNames.get(title) ?? foldName(title.name);
  foldedNames.set(title, folded);
  return folded;
}

/** The entries that pass the filter, under their statuses. */
export function shelve(
  entries: readonly ListEntry[],
  { search, onlyInProgress }: LibraryFilter,
): Record<ListStatus, ListEntry[]> {
  const shelves: Record<ListStatus, ListEntry[]> = { watching: [], planned: [], completed: [], dropped: [] };
  const query = foldName(search);
  for (const entry of entries) {
    if (onlyInProgress && !isInProgress(entry)) continue;
    if (!query || holdsWords(foldedNameOf(entry), query)) shelves[entry.status].push(entry);
  }
  return shelves;
}

/** By name and not by last change, so that a row stays under the thumb that logs it. */
export function sortByName(entries: readonly ListEntry[]): ListEntry[] {
  return entries
    .map((entry) => ({ entry, key: `${foldedNameOf(entry)}\t${entry.title.startDate}\t${entry.titleId}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ entry }) => entry);
}
