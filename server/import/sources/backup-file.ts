import type { z } from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeadSchema,
  backupSchema,
} from '../../../model/backup/backup.model.ts';
import {
  MAX_IMPORT_ENTRIES,
  TOO_MANY_ENTRIES,
  type SourceEntry,
} from '../../../model/import/import.model.ts';
import { tidyName } from '../import.util.ts';
import { ImportFailure } from '../import-failure.ts';

const NOT_A_BACKUP = "This is not one of this app's backups.";

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const start = text.slice(0, 1000);
    if (start.includes('<myanimelist'))
      throw new ImportFailure('This is a MyAnimeList export. Open it with Choose export file.');
    if (!start.includes(BACKUP_FORMAT)) throw new ImportFailure(NOT_A_BACKUP);
    const place = /line \d+/.exec((error as Error).message)?.[0];
    throw new ImportFailure(
      `The backup is cut off or damaged${place ? ` at ${place}` : ''}: it is not valid JSON.`,
    );
  }
}

const FIELD_NAMES: Record<string, string> = {
  malId: 'MyAnimeList id',
  anilistId: 'AniList id',
  furthest: 'furthest episode',
  updatedAt: 'date',
  details: 'notes, tags or dates',
};

/** Where the first fault is, in a viewer's words. */
function describeFault({ issues }: z.ZodError, entries: unknown): string {
  const [part, index, field] = issues[0]?.path ?? [];
  if (typeof index !== 'number' || !Array.isArray(entries))
    return `Its ${part === 'entries' ? 'list of titles' : 'date or version'} cannot be read.`;
  const { name } = Object(entries[index]);
  const entry = `entry ${index + 1}${typeof name === 'string' && tidyName(name) ? ` (${tidyName(name)})` : ''}`;
  return field
    ? `The ${FIELD_NAMES[String(field)] ?? String(field)} of ${entry} cannot be read.`
    : `Its ${entry} cannot be read.`;
}

/** Reads a backup of any version so far. Any fault refuses the whole file. */
export function readBackup(text: string): { createdAt: string; entries: SourceEntry[] } {
  const json = parseJson(text);
  const head = backupHeadSchema.loose().safeParse(json).data;
  if (head && head.version > BACKUP_VERSION)
    throw new ImportFailure(`The backup is version ${head.version}, newer than this server can read.`);
  if (Array.isArray(head?.entries) && head.entries.length > MAX_IMPORT_ENTRIES)
    throw new ImportFailure(TOO_MANY_ENTRIES);
  if (!backupHeadSchema.shape.format.safeParse(Object(json).format).success)
    throw new ImportFailure(NOT_A_BACKUP);

  const { data, error } = backupSchema.safeParse(json);
  if (error) throw new ImportFailure(`The backup is damaged. ${describeFault(error, head?.entries)}`);
  const entries = data.entries.map(({ updatedAt, ...entry }) => ({
    ...(data.version > 1 && { details: {} }),
    ...entry,
    name: tidyName(entry.name),
    changedAt: updatedAt ? Date.parse(updatedAt) : undefined,
  }));
  return { createdAt: data.createdAt, entries };
}
