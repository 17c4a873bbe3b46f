import type { Readable } from 'node:stream';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../model/backup/backup.model.ts';
import type { SourceEntry } from '../../model/import/import.model.ts';
import { enclosed, piecesOf } from '../http/long-replies.ts';
import { tidyName } from '../import/import.util.ts';
import type { Steps } from '../steps.ts';

const savedForm = ({ changedAt, ...entry }: SourceEntry): Backup['entries'][number] => ({
  ...entry,
  name: tidyName(entry.name),
  updatedAt: changedAt ? new Date(changedAt).toISOString() : undefined,
});

/** An entry to a line. */
export function* writeBackup(entries: SourceEntry[], now: Date): Steps<Readable> {
  const empty: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    entries: [],
  };
  const write = (some: SourceEntry[]): string =>
    some.map((entry) => `\n    ${JSON.stringify(savedForm(entry))}`).join();
  const [before, after] = JSON.stringify(empty, null, 2).split('[]');
  return enclosed(`${before}[`, yield* piecesOf(entries, write, ','), `\n  ]${after}\n`);
}
