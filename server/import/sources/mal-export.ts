import type { SourceEntry, UnreadRow } from '../../../model/import/import.model.ts';
import { countOf } from '../../../model/titles/title-label.util.ts';
import { ImportFailure } from '../import-failure.ts';
import { notAnExport, rowsOf } from './export-rows.ts';
import { isManga, readRow, scaleOf } from './mal-export-row.ts';

export interface ReadExport {
  entries: SourceEntry[];
  unread: UnreadRow[];
  warnings: string[];
}

/** Reads a MyAnimeList export, also as other tools write one. An odd row or value is named, and the rest come in. */
export function readMalExport(text: string): ReadExport {
  const { anime, mangaRows, info } = rowsOf(text);
  const rows = anime.filter((row) => !isManga(row));
  const manga = mangaRows + anime.length - rows.length;
  // Some tools mark an anime list as manga, so the mark counts only where no row says otherwise.
  if (!rows.length && (manga || info?.get('user_export_type')?.trim() === '2'))
    throw new ImportFailure('This is a manga list. Export your anime list instead.');
  if (!rows.length && !info) throw notAnExport(text);

  const read: ReadExport = { entries: [], unread: [], warnings: [] };
  if (manga)
    read.warnings.push(
      `${countOf(manga, 'manga title')} in the file ${manga > 1 ? 'were' : 'was'} left out.`,
    );
  const scale = scaleOf(rows);
  for (const [index, row] of rows.entries()) {
    const result = readRow(row, index + 1, scale);
    if ('op' in result) read.unread.push(result);
    else {
      read.entries.push(result.entry);
      read.warnings.push(...result.warnings);
    }
  }
  return read;
}
