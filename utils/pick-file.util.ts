import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/model/import/import.model';

import { pickedBytes } from './picked-bytes.util';

/** Opens the system's picker; null if cancelled. It offers every type, since phones disagree on that of .xml.gz. */
export async function pickFile(): Promise<ArrayBuffer | null> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return null;
  if ((picked.size ?? 0) > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);
  return pickedBytes(picked);
}
