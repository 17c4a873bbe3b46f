import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/model/import/import.model';

import { api } from './api.util';
import { pickedBytes } from './picked-bytes.util';

/** A long list on a slow connection takes far longer than an ordinary call. */
export const FILE_TIMEOUT_MS = 300_000;

/** Opens the system's picker; null if cancelled. It offers every type, since phones disagree on that of .xml.gz. */
export async function pickFile(): Promise<ArrayBuffer | null> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return null;
  if ((picked.size ?? 0) > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);
  return pickedBytes(picked);
}

export async function upload<Reply>(path: string, bytes: ArrayBuffer, params?: object): Promise<Reply> {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return (await api.post<Reply>(path, bytes, { headers, params, timeout: FILE_TIMEOUT_MS })).data;
}
