import { differencesOf, type Difference } from '../../model/import/difference.util.ts';
import type { Offered } from '../../model/import/import.model.ts';
import { isRewatch } from '../../model/list/list-edit.util.ts';
import type { ListEdit } from '../../model/list/list.model.ts';
import { SHELF_NAMES, shelfOf } from '../../model/list/shelf.util.ts';
import { countOf } from '../../model/titles/title-label.util.ts';

const SHOWN_NOTE_LENGTH = 40;

function quoted(note: string): string {
  const letters = [...note.replace(/\s+/g, ' ')];
  return `“${letters.slice(0, SHOWN_NOTE_LENGTH).join('')}${letters.length > SHOWN_NOTE_LENGTH ? '…' : ''}”`;
}

const WORDS: Record<Difference, (entry: Offered) => string> = {
  shelf: (entry) => SHELF_NAMES[shelfOf(entry)],
  progress: ({ progress }) => `episode ${progress}`,
  rating: ({ rating }) => (rating ? `rated ${rating}` : 'unrated'),
  startedOn: ({ startedOn }) => (startedOn ? `started ${startedOn}` : 'no start date'),
  finishedOn: ({ finishedOn }) => (finishedOn ? `finished ${finishedOn}` : 'no finish date'),
  notes: ({ notes }) => (notes ? quoted(notes) : 'no note'),
  tags: ({ tags }) => (tags?.length ? `tagged ${quoted(tags.join(', '))}` : 'no tags'),
  rewatches: ({ rewatches = 0 }) => `rewatched ${countOf(rewatches, 'time')}`,
  skips: ({ skips = [] }) => `filler skipped ${countOf(skips.length, 'time')}`,
};

/** The fields in which a kept entry differs, as each side has them. */
export function describeKept(here: Offered | null, offered: Offered): { here: string; offered: string } {
  const differences = differencesOf(here, offered);
  const wordsOf = (entry: Offered): string => differences.map((name) => WORDS[name](entry)).join(', ');
  return { here: here ? wordsOf(here) : 'Removed', offered: wordsOf(offered) };
}

/** Sets the fields that differ as the source has them. */
export function takeWrite(titleId: string, here: Offered | null, offered: Offered): ListEdit {
  const { status, onHold, progress, furthest } = offered;
  const differences = differencesOf(here, offered);
  const values = differences.flatMap((name) => (name === 'shelf' ? [] : [[name, offered[name]]]));
  const movesEntry = differences.includes('shelf') || differences.includes('progress');
  const payload = { ...Object.fromEntries(values), titleId, ...(movesEntry && { status, onHold, progress }) };
  const goesBack = movesEntry && (progress < (here?.progress ?? 0) || isRewatch(offered));
  return goesBack ? { op: 'correct', payload: { ...payload, furthest } } : { op: 'list', payload };
}
