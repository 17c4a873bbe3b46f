import { Parser } from 'htmlparser2';

import { BACKUP_FORMAT } from '../../../model/backup/backup.model.ts';
import { MAX_IMPORT_ENTRIES, TOO_MANY_ENTRIES } from '../../../model/import/import.model.ts';
import { ImportFailure } from '../import-failure.ts';

/** The text of each field of an element. A row in a folder has the folder's name as its `my_status`. */
export type ExportRow = Map<string, string>;

export interface ExportRows {
  anime: ExportRow[];
  mangaRows: number;
  info?: ExportRow;
}

/** Far above any list's, since markup that is never closed, as in a note, nests too. */
const MAX_DEPTH = 500;
const ROOTS = new Set(['myanimelist', 'list']);
const ROWS = new Set(['anime', 'manga', 'myinfo', 'folder', 'item']);
const FIELD = /^((series|my|user|manga|update|shiki)_\w+|name|link)$/;

export function notAnExport(text: string): ImportFailure {
  return new ImportFailure(
    text.slice(0, 200).includes(BACKUP_FORMAT)
      ? 'This is a backup. Open it with Restore a backup.'
      : 'This is not a MyAnimeList export. Choose the .xml or .xml.gz file that it gave you.',
  );
}

/** The rows of a MyAnimeList export, or of the folders that streaming sites write. Refuses a file that is cut off. */
export function rowsOf(text: string): ExportRows {
  const rows: ExportRows = { anime: [], mangaRows: 0 };
  let [depth, isCutOff] = [0, false];
  let row: ExportRow = new Map();
  let folder: ExportRow | undefined;
  let field: string | undefined;

  const append = (part: string): void => void (field && row.set(field, row.get(field) + part));
  /** Markup inside a field is its text. A stray `<` may have swallowed the field's own end. */
  const appendMarkup = (): void =>
    append(text.slice(parser.startIndex, parser.endIndex + 1).replace(`</${field}>`, ''));

  function startRow(name: string): void {
    field = undefined;
    row = new Map(name === 'item' ? [['my_status', folder?.get('name') ?? '']] : []);
    if (name === 'folder') folder = row;
    else if (name === 'myinfo') rows.info = row;
    else if (name === 'manga') rows.mangaRows++;
    else if (rows.anime.push(row) > MAX_IMPORT_ENTRIES) throw new ImportFailure(TOO_MANY_ENTRIES);
  }

  const parser: Parser = new Parser(
    {
      onopentag(name) {
        if ((!depth && !ROOTS.has(name)) || ++depth > MAX_DEPTH) throw notAnExport(text);
        if (ROWS.has(name)) startRow(name);
        else if (FIELD.test(name)) row.set((field = name), '');
        else appendMarkup();
      },
      ontext: append,
      onclosetag(name, isImplied) {
        if (!--depth) isCutOff = isImplied;
        if (name === field || ROWS.has(name)) field = undefined;
        else if (!isImplied) appendMarkup();
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  parser.end(text);
  if (isCutOff) throw new ImportFailure('The file is cut off before its end. Download it again.');
  return rows;
}
