import type { SourceEntry } from '../../../model/import/import.model.ts';
import { ratingOfScore, tidyName, viewingOf } from '../import.util.ts';
import type { ListStatus } from '../../../model/list/list.model.ts';
import { ImportFailure } from '../import-failure.ts';

/** The text of each field of an `<anime>` element. */
export type ExportRow = Map<string, string>;

const MAX_INT = 2 ** 31 - 1;

/** By letters and digits alone. The numbers are MyAnimeList's older codes, which other trackers still write. */
const STATUSES = new Map<string, ListStatus>([
  ['watching', 'watching'],
  ['completed', 'completed'],
  ['onhold', 'watching'],
  ['dropped', 'dropped'],
  ['plantowatch', 'planned'],
  ['1', 'watching'],
  ['2', 'completed'],
  ['3', 'watching'],
  ['4', 'dropped'],
  ['6', 'planned'],
]);

/** `line` is where the row starts, for the message of a field that makes no sense. */
export function entryOfRow(row: ExportRow, line: number): SourceEntry {
  const name = tidyName(row.get('series_title') ?? '');

  function refuse(field: string, wanted: string): never {
    const value = tidyName(row.get(field) ?? '').slice(0, 40);
    const entry = `The entry at line ${line}${name && ` (${name})`}`;
    throw new ImportFailure(`${entry} has ${value ? `"${value}"` : 'nothing'} in ${field}, not ${wanted}.`);
  }

  function wholeNumber(field: string): number {
    const text = row.get(field) || '0';
    return /^\d+(\.0)?$/.test(text) && Number(text) <= MAX_INT
      ? Number(text)
      : refuse(field, 'a whole number');
  }

  function score(): number {
    const text = row.get('my_score') || '0';
    return /^\d+(\.\d+)?$/.test(text) && Number(text) <= 10 ? Number(text) : refuse('my_score', '0 to 10');
  }

  const malId = wholeNumber('series_animedb_id') || null;
  if (!malId && !name) refuse('series_animedb_id', "a title's id");
  const status =
    STATUSES.get((row.get('my_status') ?? '').toLowerCase().replace(/[\s_-]/g, '')) ??
    refuse('my_status', 'Watching, Completed, On-Hold, Dropped or Plan to Watch');
  const isRewatching = /^(1|yes|true)$/i.test(row.get('my_rewatching') ?? '');
  return {
    malId,
    name,
    ...viewingOf(status, { isRewatching, rewatches: wholeNumber('my_times_watched') }),
    progress: wholeNumber('my_watched_episodes'),
    rating: ratingOfScore(score(), 10),
  };
}
