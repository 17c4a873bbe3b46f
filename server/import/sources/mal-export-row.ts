import type { SourceEntry, UnreadRow } from '../../../model/import/import.model.ts';
import { MAX_NOTES_LENGTH, type Shelf } from '../../../model/list/list.model.ts';
import { readLooseDay } from '../../../model/list/loose-day.util.ts';
import { ratingOfScore, tidyName, viewingOf } from '../import.util.ts';
import type { ExportRow } from './export-rows.ts';

const MAX_INT = 2 ** 31 - 1;

/** The fields that the app has no use for, with what MyAnimeList writes where the viewer set nothing. */
export const EXTRA_FIELDS = {
  my_rated: '',
  my_storage: '',
  my_storage_value: '0.00',
  my_rewatch_value: '',
  my_priority: 'LOW',
  my_rewatching_ep: '0',
  my_discuss: '1',
  my_sns: 'default',
};

/** As trackers and streaming sites spell them, by letters and digits alone. The numbers are MyAnimeList's older codes. */
const SPELLINGS: Record<Shelf | 'rewatching', string> = {
  watching: '1 watching current currentlywatching inprogress started',
  completed: '2 completed complete finished watched seen',
  onHold: '3 onhold hold paused pause stalled postponed',
  dropped: '4 dropped drop abandoned wontwatch',
  planned:
    '6 plantowatch planning planned plan ptw planningtowatch plannedtowatch wanttowatch towatch watchlater watchlist considering',
  rewatching: 'rewatching rewatch repeating',
};
const STATUSES = new Map(
  (Object.keys(SPELLINGS) as (keyof typeof SPELLINGS)[]).flatMap((status) =>
    SPELLINGS[status].split(' ').map((spelling) => [spelling, status] as const),
  ),
);

/** What tools write where they have no value. */
const NOTHING = /^(null|undefined|none|nan|n\/a|[-?/.\s])*$/i;

/** A short field's text; empty if it holds no value. */
function textOf(row: ExportRow, field: string): string {
  const text = tidyName(row.get(field)?.trim() ?? '');
  return NOTHING.test(text) ? '' : text;
}

function wholeNumberOf(text: string): number | undefined {
  const digits = /^\d{1,3}([,. ]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
  return /^\d+(\.0+)?$/.test(digits) && Number(digits) <= MAX_INT ? Number(digits) : undefined;
}

const decimalOf = (text: string): number =>
  /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;

export const isManga = (row: ExportRow): boolean =>
  row.has('manga_mangadb_id') || /\/manga\/\d/.test(row.get('link') ?? '');

/** 100 where most of a file's scores are above 10. */
export function scaleOf(rows: ExportRow[]): number {
  const scores = rows.map((row) => decimalOf(textOf(row, 'my_score'))).filter((score) => score > 0);
  return scores.filter((score) => score > 10).length > scores.length / 2 ? 100 : 10;
}

function idsOf(row: ExportRow): Pick<SourceEntry, 'malId' | 'anilistId'> {
  const [, site, id = ''] =
    /\b(myanimelist\.net|anilist\.co)\/anime(?:\/|\.php\?id=)(\d+)/.exec(textOf(row, 'link')) ?? [];
  const linked = wholeNumberOf(id) || null;
  if (site === 'anilist.co') return { malId: null, anilistId: linked };
  return { malId: wholeNumberOf(textOf(row, 'series_animedb_id')) || linked };
}

/** A row's entry, with a warning for each value that was left out; or why the row cannot be read. */
export function readRow(
  row: ExportRow,
  place: number,
  scale: number,
): { entry: SourceEntry; warnings: string[] } | UnreadRow {
  const ids = idsOf(row);
  const name = tidyName((row.get('series_title') ?? row.get('name') ?? '').trim());
  const label = name || `Row ${place}`;
  const unread = (reason: string): UnreadRow => ({ op: 'skip', row: place, name: label, reason });
  const quoted = (field: string): string => `"${tidyName(textOf(row, field).slice(0, 40))}"`;
  if (!ids.malId && !ids.anilistId && !name) return unread('It names no title.');
  const spelling = textOf(row, 'my_status')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  const status = STATUSES.get(spelling);
  if (!status)
    return unread(
      spelling ? `Its status, ${quoted('my_status')}, is not one that the app knows.` : 'It has no status.',
    );

  const warnings: string[] = [];
  function read<Value>(
    field: string,
    what: string,
    parse: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = textOf(row, field);
    const value = text ? parse(text) : undefined;
    if (text && value === undefined)
      warnings.push(`${label} came in without its ${what}: ${quoted(field)} cannot be read.`);
    return value;
  }
  const notes = row.get('my_comments')?.trim() ?? '';
  if (notes.length > MAX_NOTES_LENGTH)
    warnings.push(`The note on ${label} was cut to ${MAX_NOTES_LENGTH.toLocaleString('en')} characters.`);
  const extras = Object.entries(EXTRA_FIELDS).flatMap(([field, unset]) => {
    const text = tidyName(textOf(row, field).slice(0, 255));
    return text && text !== unset ? [[field, text]] : [];
  });
  const score = read('my_score', 'score', (text) => (decimalOf(text) <= scale ? decimalOf(text) : undefined));
  const viewing = viewingOf({
    shelf: status === 'rewatching' ? 'completed' : status,
    progress: read('my_watched_episodes', 'progress', wholeNumberOf) ?? 0,
    isRewatching: status === 'rewatching' || /^(1|yes|true)$/i.test(textOf(row, 'my_rewatching')),
    rewatches: read('my_times_watched', 'rewatch count', wholeNumberOf),
    startedOn: read('my_start_date', 'start date', readLooseDay),
    finishedOn: read('my_finish_date', 'finish date', readLooseDay),
    notes,
    tags: row.get('my_tags')?.split(','),
    extras: extras.length ? Object.fromEntries(extras) : undefined,
  });
  return { entry: { ...ids, name, ...viewing, rating: ratingOfScore(score ?? 0, scale) }, warnings };
}
