import type { ImportStep, SourceEntry } from '../../model/import/import.model.ts';
import type { EntryHistory } from '../../model/list/list-merge.util.ts';
import type { ListStatus, Standing } from '../../model/list/list.model.ts';
import { MAX_EPISODE, type CatalogTitle } from '../../model/titles/title.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';

const MAX_NAME_LENGTH = 300;

/** A name from outside as one storable line. */
export function tidyName(name: string): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Cc}\p{Surrogate}\ufffe\uffff]+/gu, ' ')
    .trim();
}

/** 0 is no score. Any other score rates at least 1. */
export function ratingOfScore(score: number, outOf: number): number | null {
  return score > 0 ? Math.max(1, Math.round((score * 10) / outOf)) : null;
}

/** A rewatch under way counts as Watching, and its story as seen. */
export function viewingOf(
  status: ListStatus,
  { isRewatching = false, rewatches = 0 }: { isRewatching?: boolean; rewatches?: number },
): Pick<SourceEntry, 'status' | 'seenAll'> {
  return {
    status: isRewatching && status === 'completed' ? 'watching' : status,
    seenAll: isRewatching || rewatches > 0 || status === 'completed',
  };
}

/** Tells entries apart. For one with a MyAnimeList id it is the title's id. */
export function entryKey({ malId, anilistId, name }: SourceEntry): string {
  if (malId) return titleIdOf(malId);
  return anilistId ? `anilist-${anilistId}` : `name-${name}`;
}

/** The first entry of each title, leaving out the keys in `known`. */
export function distinctEntries(entries: SourceEntry[], known: string[] = []): SourceEntry[] {
  const seen = new Set(known);
  return entries.filter((entry) => !seen.has(entryKey(entry)) && seen.add(entryKey(entry)));
}

type TitleLength = Pick<CatalogTitle, 'episodeCount' | 'lastListedEpisode'>;

/** Progress stops at the title's end, but not at what has aired: the source may be ahead of the catalogue. */
export function standingOfEntry(entry: SourceEntry, title: TitleLength): Standing {
  const end = title.episodeCount ? Math.max(title.episodeCount, title.lastListedEpisode) : MAX_EPISODE;
  const seen = entry.seenAll ? (title.episodeCount ?? 0) : 0;
  const progress = Math.min(end, Math.max(entry.progress, entry.status === 'completed' ? seen : 0));
  const furthest = Math.min(end, Math.max(progress, seen, entry.furthest ?? 0));
  return { status: entry.status, progress, furthest, rating: entry.rating };
}

/** What the list holds of a title. A removed one has no status. */
export interface HeldEntry extends Omit<Standing, 'status'> {
  status: ListStatus | null;
  updatedAt: Date;
  editedAt: Date | null;
}

/** What to merge into the entry; or nothing, as it is the `same` already or newer and so `kept`. */
export type StepOutcome = EntryHistory | 'same' | 'kept';

const justAfter = (held: HeldEntry | undefined): number => (held?.updatedAt.getTime() ?? 0) + 1;
const editedAfter = (held: HeldEntry | undefined, at: number): boolean =>
  !!held?.editedAt && held.editedAt.getTime() > at;

function imported(theirs: Standing, changedAt: number | undefined, held?: HeldEntry): StepOutcome {
  const { status, progress, furthest, rating } = theirs;
  if (held) {
    const goesFurther = progress > held.progress || furthest > held.furthest;
    if (status === held.status && (rating ?? held.rating) === held.rating && !goesFurther) return 'same';
    if (changedAt === undefined ? held.editedAt : changedAt < justAfter(held)) return 'kept';
  }
  // An undated entry takes the earliest time it can, so that an edit still waiting on a phone beats it.
  const at = changedAt ?? justAfter(held);
  return {
    touchedAt: at,
    status: { at, value: status },
    logs: [{ at, progress, furthest }],
    ...(rating !== null && { rating: { at, value: rating } }),
  };
}

function restored(saved: Standing, askedAt: number, changedAt = 1, held?: HeldEntry): StepOutcome {
  const fields = ['status', 'progress', 'furthest', 'rating'] as const;
  if (fields.every((field) => held?.[field] === saved[field])) return 'same';
  if (editedAfter(held, askedAt)) return 'kept';
  // With nothing to overrule, the entry keeps its own time, and so its place in the Library.
  const at = held ? Math.max(askedAt, justAfter(held)) : Math.min(askedAt, Math.max(1, changedAt));
  return {
    touchedAt: at,
    status: { at, value: saved.status },
    rating: { at, value: saved.rating },
    correction: { at, progress: saved.progress, furthest: saved.furthest },
  };
}

/** An import only adds to an entry. A restore sets it outright, unless it was edited after the asking. */
export function outcomeOf(step: ImportStep, title: TitleLength, held?: HeldEntry): StepOutcome {
  if (step.op === 'remove') {
    const stays = !held?.status || editedAfter(held, step.at);
    return stays ? 'same' : { removedAt: Math.max(step.at, justAfter(held)) };
  }
  const standing = standingOfEntry(step.entry, title);
  const { changedAt } = step.entry;
  return step.op === 'import'
    ? imported(standing, changedAt, held)
    : restored(standing, step.at, changedAt, held);
}
