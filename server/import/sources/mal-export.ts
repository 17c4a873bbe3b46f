import { SaxesParser } from 'saxes';

import { BACKUP_FORMAT } from '../../../model/backup/backup.model.ts';
import {
  MAX_IMPORT_ENTRIES,
  TOO_MANY_ENTRIES,
  type SourceEntry,
} from '../../../model/import/import.model.ts';
import { ImportFailure } from '../import-failure.ts';
import { entryOfRow, type ExportRow } from './mal-export-row.ts';

const MAX_DEPTH = 16;
const NOT_AN_EXPORT = 'This is not a MyAnimeList export. Choose the .xml or .xml.gz file that it gave you.';
const MANGA_LIST = 'This is a manga list. Export your anime list instead.';

/** XML forbids these, yet a pasted comment may hold them. */
const CONTROL_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f]/g;

/** Reads a MyAnimeList export. Any fault refuses the whole file. */
export function readMalExport(text: string): SourceEntry[] {
  const entries: SourceEntry[] = [];
  const parser = new SaxesParser();
  const path: string[] = [];
  let row: ExportRow = new Map();
  let rowLine = 0;
  let content = '';
  let hasRoot = false;
  let hasInfo = false;

  parser.on('opentag', ({ name }) => {
    path.push(name);
    if (path[0] !== 'myanimelist' || path.length > MAX_DEPTH) throw new ImportFailure(NOT_AN_EXPORT);
    hasRoot = true;
    if (path.length <= 3) content = '';
    if (path.length !== 2) return;
    if (name === 'manga') throw new ImportFailure(MANGA_LIST);
    hasInfo ||= name === 'myinfo';
    row = new Map();
    rowLine = parser.line;
  });
  parser.on('text', (part) => (content += part));
  parser.on('cdata', (part) => (content += part));
  parser.on('closetag', ({ name }) => {
    path.pop();
    if (path.length === 2) row.set(name, content.trim());
    if (path.length !== 1) return;
    if (row.get('user_export_type') === '2') throw new ImportFailure(MANGA_LIST);
    if (name === 'anime') entries.push(entryOfRow(row, rowLine));
    if (entries.length > MAX_IMPORT_ENTRIES) throw new ImportFailure(TOO_MANY_ENTRIES);
  });
  parser.on('error', ({ message }) => {
    if (hasRoot) throw new ImportFailure(`The file is damaged at line ${message.slice(0, 120)}`);
    const isBackup = text.slice(0, 200).includes(BACKUP_FORMAT);
    throw new ImportFailure(isBackup ? 'This is a backup. Open it with Restore a backup.' : NOT_AN_EXPORT);
  });

  parser.write(text.replace(CONTROL_CHARACTERS, '').trimStart());
  if (path.length) throw new ImportFailure('The file is cut off before its end. Download it again.');
  parser.close();
  if (!hasInfo && !entries.length) throw new ImportFailure(NOT_AN_EXPORT);
  return entries;
}
