import { escapeUTF8 } from 'entities';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../model/backup/backup.model.ts';
import type { SourceEntry } from '../../model/import/import.model.ts';
import { tidyName } from '../import/import.util.ts';
import type { ListStatus } from '../../model/list/list.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { titleOf } from '../import/step-writer.ts';

export function writeBackup(entries: SourceEntry[], now: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    entries: entries.map(({ changedAt, ...entry }) => ({
      ...entry,
      name: tidyName(entry.name),
      updatedAt: changedAt ? new Date(changedAt).toISOString() : undefined,
    })),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

const MAL_STATUSES: Record<ListStatus, string> = {
  watching: 'Watching',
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

function animeElement(entry: SourceEntry, episodes: number): string {
  const seenAll = entry.seenAll || (episodes > 0 && (entry.furthest ?? 0) >= episodes);
  const wentBack = seenAll && entry.status !== 'completed' && (!episodes || entry.progress < episodes);
  // MyAnimeList keeps a rewatch under Completed.
  const isRewatching = wentBack && entry.status === 'watching';
  return element('anime', {
    series_animedb_id: entry.malId ?? 0,
    series_title: tidyName(entry.name),
    series_episodes: episodes,
    my_id: 0,
    my_watched_episodes: entry.progress,
    my_start_date: '0000-00-00',
    my_finish_date: '0000-00-00',
    my_score: entry.rating ?? 0,
    my_status: MAL_STATUSES[isRewatching ? 'completed' : entry.status],
    my_times_watched: Number(wentBack && !isRewatching),
    my_rewatching: Number(isRewatching),
    // At 0, MyAnimeList ignores a title that the account already lists.
    update_on_import: 1,
  });
}

/** A MyAnimeList export. An entry with no MyAnimeList id has no place in one. */
export function writeMalExport(entries: SourceEntry[], catalog: Catalog): string {
  const rows = entries
    .filter(({ malId }) => malId)
    .map((entry) => animeElement(entry, titleOf(catalog, entry)?.episodeCount ?? 0));
  const info = element('myinfo', { user_export_type: 1, user_total_anime: rows.length });
  return `<?xml version="1.0" encoding="UTF-8" ?>\n<myanimelist>\n${info}${rows.join('')}</myanimelist>\n`;
}
