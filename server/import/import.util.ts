import type { SourceEntry } from '../../model/import/import.model.ts';
import { isBlank } from '../../model/list/entry-state.util.ts';
import {
  MAX_NOTES_LENGTH,
  MAX_REWATCHES,
  MAX_TAG_LENGTH,
  MAX_TAGS,
  type Shelf,
  type StoredDetails,
} from '../../model/list/list.model.ts';
import { statusOf } from '../../model/list/shelf.util.ts';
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

/** Text from outside, or for XML: its lines stay, and what cannot be stored or written goes. */
export const tidyText = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Surrogate}\ufffe\uffff]/gu, '')
    .trim();

/** One entry's viewing as its source states it. */
export interface Viewing extends StoredDetails {
  shelf: Shelf;
  progress: number;
  isRewatching?: boolean;
}

/** A rewatch under way counts as Watching, and its story as seen. Details are cut to their limits. */
export function viewingOf({
  shelf,
  progress,
  isRewatching = false,
  ...given
}: Viewing): Pick<SourceEntry, 'status' | 'onHold' | 'progress' | 'seenAll' | 'details'> {
  const rewatches = Math.min(MAX_REWATCHES, given.rewatches ?? 0);
  const tags = given.tags?.map((tag) => tidyName(tag.slice(0, MAX_TAG_LENGTH))).filter(Boolean);
  const details: StoredDetails = {
    ...given,
    rewatches,
    notes: tidyText(given.notes?.slice(0, MAX_NOTES_LENGTH) ?? ''),
    tags: [...new Set(tags)].slice(0, MAX_TAGS),
    stated:
      isRewatching || (rewatches && shelf === 'watching') ? { shelf, isRewatching, progress } : undefined,
  };
  return {
    ...statusOf(isRewatching && shelf === 'completed' ? 'watching' : shelf),
    progress,
    seenAll: isRewatching || rewatches > 0 || shelf === 'completed',
    details: Object.fromEntries(Object.entries(details).filter(([, value]) => !isBlank(value))),
  };
}

/** Tells entries apart. For one with a MyAnimeList id it is the title's id. */
export function entryKey({ malId, anilistId, name }: SourceEntry): string {
  if (malId) return titleIdOf(malId);
  return anilistId ? `anilist-${anilistId}` : `name-${name}`;
}

/** The first entry of each key, leaving out the keys in `known`. */
export function distinctEntries(
  entries: SourceEntry[],
  keyOf = entryKey,
  known: string[] = [],
): SourceEntry[] {
  const seen = new Set(known);
  return entries.filter((entry) => !seen.has(keyOf(entry)) && seen.add(keyOf(entry)));
}

const MAX_WARNINGS = 20;

export function warningOf(lines: string[]): string | null {
  const more = lines.length - MAX_WARNINGS;
  const rest = more > 0 ? [`And ${more.toLocaleString('en')} more of the kind.`] : [];
  return [...lines.slice(0, MAX_WARNINGS), ...rest].join('\n') || null;
}
