import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../model/backup/backup.model.ts';
import type { SourceEntry } from '../../model/import/import.model.ts';
import { tidyName } from '../import/import.util.ts';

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
