import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';

import { backupApi } from '@/model/backup/backup.endpoints';
import type { BackupPreview } from '@/model/backup/backup.model';
import { call } from '@/utils/api.util';
import { shareFile } from '@/utils/share-file.util';
import { pickFile } from '@/utils/pick-file.util';
import { syncNow, useQueue } from '@/utils/write-queue.util';

import { followJob } from './use-import';

const FILES = {
  backup: { stem: 'anime-backup', extension: 'json', mimeType: 'application/json' },
  export: { stem: 'animelist', extension: 'xml', mimeType: 'application/xml' },
};
export type ListFile = keyof typeof FILES;

/** The server's list must hold this device's changes before it is saved or overwritten. */
async function sendWaitingChanges(): Promise<void> {
  await syncNow();
  if (useQueue.getState().writes.length)
    throw new Error('Some changes have not synced yet. Try again in a moment.');
}

/** Hands the list to the share sheet as a file. */
export function useShareList(): UseMutationResult<void, Error, ListFile> {
  return useMutation({
    async mutationFn(kind: ListFile) {
      const { stem, extension, mimeType } = FILES[kind];
      await sendWaitingChanges();
      const text = await (kind === 'backup' ? call(backupApi.backup) : call(backupApi.export, { query: {} }));
      await shareFile({
        name: `${stem}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`,
        mimeType,
        text,
      });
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
