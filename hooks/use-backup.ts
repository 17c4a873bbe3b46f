import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosResponseTransformer } from 'axios';
import { format } from 'date-fns';

import type { BackupPreview } from '@/model/backup/backup.model';
import type { ImportJob } from '@/model/import/import.model';
import { api } from '@/utils/api.util';
import { shareFile } from '@/utils/share-file.util';
import { FILE_TIMEOUT_MS, pickFile, upload } from '@/utils/upload.util';
import { syncNow, useQueue } from '@/utils/write-queue.util';

import { followJob } from './use-import';

const FILES = {
  backup: { path: '/backup', stem: 'anime-backup', extension: 'json', mimeType: 'application/json' },
  export: { path: '/export', stem: 'animelist', extension: 'xml', mimeType: 'application/xml' },
};
export type ListFile = keyof typeof FILES;

/** The server's list must hold this device's changes before it is saved or overwritten. */
async function sendWaitingChanges(): Promise<void> {
  await syncNow();
  if (useQueue.getState().writes.length)
    throw new Error('Some changes have not synced yet. Try again in a moment.');
}

/** A file stays text, though a backup is JSON. A refusal is parsed, so that its message can be shown. */
const textOrRefusal: AxiosResponseTransformer = (body, headers, status) =>
  status !== 200 && String(headers['content-type']).includes('json') ? JSON.parse(body) : body;

/** Hands the list to the share sheet as a file. */
export function useShareList(): UseMutationResult<void, Error, ListFile> {
  return useMutation({
    async mutationFn(kind: ListFile) {
      const { path, stem, extension, mimeType } = FILES[kind];
      await sendWaitingChanges();
      const { data } = await api.get<string>(path, {
        transformResponse: textOrRefusal,
        timeout: FILE_TIMEOUT_MS,
      });
      await shareFile({
        name: `${stem}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`,
        mimeType,
        text: data,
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
      return { bytes, preview: await upload<BackupPreview>('/backup/check', bytes) };
    },
  });
}

export function useRestore(bytes: ArrayBuffer): UseMutationResult<void, Error, { replace: boolean }> {
  return useMutation({
    mutationFn: async (params: { replace: boolean }) =>
      followJob(await upload<ImportJob>('/backup/restore', bytes, params)),
  });
}
