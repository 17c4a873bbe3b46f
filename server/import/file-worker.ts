// Runs in a process of its own, so that unpacking and parsing a large file holds up no request.
import { gunzipSync } from 'node:zlib';

import { decodeBuffer } from 'encoding-sniffer';

import {
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  type ImportStep,
  type SourceEntry,
} from '../../model/import/import.model.ts';
import { distinctEntries, warningOf } from './import.util.ts';
import { batchesOf, type Batch } from './batch.ts';
import { ImportFailure } from './import-failure.ts';
import { readBackup } from './sources/backup-file.ts';
import { readMalExport } from './sources/mal-export.ts';

export type FileTask = { bytes: Uint8Array } & ({ kind: 'export' } | { kind: 'backup'; askedAt: number });

export interface ReadList {
  batches: Batch[];
  found: number;
  warning?: string | null;
  /** Of a backup only: when it was made, and its titles. */
  backup?: { createdAt: string; titles: Pick<SourceEntry, 'malId' | 'anilistId'>[] };
}

export type FileResult = ReadList | { failure: string };

const GZIP_MARK = Buffer.from([0x1f, 0x8b]);

function unpack(file: Buffer): Buffer {
  if (!file.subarray(0, 2).equals(GZIP_MARK)) return file;
  try {
    return gunzipSync(file, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    if (error instanceof RangeError)
      throw new ImportFailure(
        `The file unpacks to more than ${MAX_FILE_MB} MB, the most that an import takes.`,
      );
    throw new ImportFailure('The packed file is cut off or damaged. Download it again.');
  }
}

function read(task: FileTask): ReadList {
  if (!task.bytes.length) throw new ImportFailure('The file is empty.');
  const text = decodeBuffer(unpack(Buffer.from(task.bytes)), { defaultEncoding: 'utf-8' });
  if (task.kind === 'export') {
    const { entries, unread, warnings } = readMalExport(text);
    const steps = [
      ...distinctEntries(entries).map((entry): ImportStep => ({ op: 'import', entry })),
      ...unread,
    ];
    return { found: steps.length, warning: warningOf(warnings), batches: batchesOf(steps) };
  }
  const { createdAt, entries: saved } = readBackup(text);
  const entries = distinctEntries(saved);
  return {
    found: entries.length,
    batches: batchesOf(entries.map((entry) => ({ op: 'restore', entry, at: task.askedAt }))),
    backup: { createdAt, titles: entries.map(({ malId, anilistId }) => ({ malId, anilistId })) },
  };
}

export default function readFile(task: FileTask): FileResult {
  try {
    return read(task);
  } catch (error) {
    if (error instanceof ImportFailure) return { failure: error.message };
    throw error;
  }
}
