import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { backupApi } from '@/model/backup/backup.endpoints';
import type { BackupPreview, ExportPreview } from '@/model/backup/backup.model';
import { call } from '@/utils/api.util';
import { shareFile } from '@/utils/share-file.util';
import { pickFile } from '@/utils/pick-file.util';
import { syncNow, useQueue } from '@/utils/write-queue.util';

import { followJob } from './use-import';

/** The server's list must hold this device's changes before it is saved or overwritten. */
async function sendWaitingChanges(): Promise<void> {
  await syncNow();
  if (useQueue.getState().writes.length)
    throw new Error('Some changes have not synced yet. Try again in a moment.');
}

const dated = (stem: string, extension: string): string =>
  `${stem}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;

/** Hands a backup to the share sheet. */
export function useShareBackup(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await sendWaitingChanges();
      const text = await call(backupApi.backup);
      await shareFile({ name: dated('anime-backup', 'json'), mimeType: 'application/json', text });
    },
  });
}

export function useCheckExport(): UseMutationResult<ExportPreview, Error, void> {
  return useMutation({ mutationFn: () => sendWaitingChanges().then(() => call(backupApi.exportPreview)) });
}

/** Hands a MyAnimeList export to the share sheet. */
export function useShareExport(): UseMutationResult<void, Error, { overwrite: boolean }> {
  return useMutation({
    async mutationFn(query: { overwrite: boolean }) {
      const text = await call(backupApi.export, { query });
      await shareFile({ name: dated('animelist', 'xml'), mimeType: 'application/xml', text });
    },
  });
}

export interface CheckedBackup {
  bytes: ArrayBuffer;
  preview: BackupPreview;
}

/** Asks for a backup and has the server validate it. Its data is null if no file was chosen. */
export function useCheckBackup(): UseMutationResult<CheckedBackup | null, Error, void> {
  return useMutation({
    gcTime: 0,
    async mutationFn() {
      const bytes = await pickFile();
      if (!bytes) return null;
      await sendWaitingChanges();
      return { bytes, preview: await call(backupApi.check, { body: bytes }) };
    },
  });
}

export function useRestore(bytes: ArrayBuffer): UseMutationResult<void, Error, { replace: boolean }> {
  return useMutation({
    mutationFn: async (query: { replace: boolean }) =>
      followJob(await call(backupApi.restore, { query, body: bytes })),
  });
}
