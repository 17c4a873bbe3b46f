import type { Readable } from 'node:stream';

import { escapeUTF8 } from 'entities';

import type { ExportPreview } from '../../model/backup/backup.model.ts';
import type { SourceEntry } from '../../model/import/import.model.ts';
import type { Shelf, StoredDetails } from '../../model/list/list.model.ts';
import { shelfOf } from '../../model/list/shelf.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { enclosed, piecesOf } from '../http/long-replies.ts';
import { tidyName, tidyText, viewingOf } from '../import/import.util.ts';
import { EXTRA_FIELDS } from '../import/sources/mal-export-row.ts';
import { stateOfEntry, UNKNOWN_LENGTH, type TitleLength } from '../import/step-rules.ts';
import { titleOf } from '../import/step-writer.ts';
import type { Steps } from '../steps.ts';

const MAL_STATUSES: Record<Shelf, string> = {
  watching: 'Watching',
  onHold: 'On-Hold',
  planned: 'Plan to Watch',
  completed: 'Completed',
  dropped: 'Dropped',
};

function element(name: string, fields: Record<string, string | number>): string {
  const lines = Object.entries(fields).map(
    ([field, value]) => `    <${field}>${escapeUTF8(String(value))}</${field}>\n`,
  );
  return `  <${name}>\n${lines.join('')}  </${name}>\n`;
}

const dateOf = (day: string | null | undefined): string => (day ?? '0000').padEnd(10, '-00');

const hasSeenAll = ({ seenAll, furthest = 0 }: SourceEntry, { episodeCount }: TitleLength): boolean =>
  !!seenAll || (!!episodeCount && furthest >= episodeCount);

type Stated = NonNullable<StoredDetails['stated']>;

/** Whether the source's own words still describe the entry. */
function stillHolds(stated: Stated, entry: SourceEntry, title: TitleLength): boolean {
  const state = stateOfEntry(
    { ...entry, ...viewingOf(stated), onHold: stated.shelf === 'onHold', logged: undefined },
    title,
  );
  return shelfOf(state) === shelfOf(entry) && state.progress === entry.progress;
}

/** The format says "seen to the end" only by a rewatch, under way or counted. */
function viewingFields(entry: SourceEntry, title: TitleLength): Stated & { rewatches: number } {
  const { stated, rewatches = 0 } = entry.details ?? {};
  if (stated && stillHolds(stated, entry, title)) return { ...stated, rewatches };
  const { progress } = entry;
  const shelf = shelfOf(entry);
  const wentBack =
    hasSeenAll(entry, title) && shelf !== 'completed' && progress < (title.episodeCount ?? Infinity);
  // MyAnimeList keeps a rewatch under Completed.
  if (wentBack && shelf === 'watching')
    return { shelf: 'completed', isRewatching: true, progress, rewatches };
  return { shelf, isRewatching: wentBack && !rewatches, progress, rewatches };
}

function animeElement(entry: SourceEntry, title: TitleLength, overwrite: boolean): string {
  const { shelf, isRewatching, progress, rewatches } = viewingFields(entry, title);
  const { startedOn, finishedOn, notes = '', tags = [], extras } = entry.details ?? {};
  return element('anime', {
    series_animedb_id: entry.malId ?? 0,
    series_title: tidyName(entry.name),
    series_episodes: title.episodeCount ?? 0,
    my_id: 0,
    my_watched_episodes: progress,
    my_start_date: dateOf(startedOn),
    my_finish_date: dateOf(finishedOn),
    my_score: entry.rating ?? 0,
    my_status: MAL_STATUSES[shelf],
    my_comments: tidyText(notes),
    my_times_watched: rewatches,
    my_tags: tags.map(tidyName).join(', '),
    my_rewatching: Number(isRewatching),
    ...Object.fromEntries(
      Object.entries(EXTRA_FIELDS).map(([name, unset]) => [name, tidyName(extras?.[name] ?? unset)]),
    ),
    // At 0, MyAnimeList leaves alone a title that the account already lists.
    update_on_import: Number(overwrite),
  });
}

const lengthOf = (entry: SourceEntry, catalog: Catalog): TitleLength =>
  titleOf(catalog, entry) ?? UNKNOWN_LENGTH;

/** A MyAnimeList export. An entry with no MyAnimeList id has no place in one. */
export function* writeMalExport(
  entries: SourceEntry[],
  catalog: Catalog,
  { overwrite }: { overwrite: boolean },
): Steps<Readable> {
  const held = entries.filter(({ malId }) => malId);
  const rows = yield* piecesOf(held, (some) =>
    some.map((entry) => animeElement(entry, lengthOf(entry, catalog), overwrite)).join(''),
  );
  const info = element('myinfo', { user_export_type: 1, user_total_anime: held.length });
  return enclosed(
    `<?xml version="1.0" encoding="UTF-8" ?>\n<myanimelist>\n${info}`,
    rows,
    '</myanimelist>\n',
  );
}

export function previewExport(entries: SourceEntry[], catalog: Catalog): ExportPreview {
  const held = entries.filter(({ malId }) => malId);
  const partlySeen = held.filter(
    (entry) => (entry.furthest ?? 0) > entry.progress && !hasSeenAll(entry, lengthOf(entry, catalog)),
  );
  return {
    entries: held.length,
    withoutId: entries.filter(({ malId }) => !malId).map(({ name }) => name),
    withoutFurthest: partlySeen.map(({ name }) => name),
  };
}
