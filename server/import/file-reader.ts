import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import type { FileResult, FileTask } from './file-worker.ts';

const MAX_WAITING_FILES = 16;
const MAX_HEAP_MB = 384;
const MAX_READ_MS = 30_000;
const UNREADABLE = 'The file could not be read within the time and memory that any list needs.';

const readerOf = oncePer((ctx: Context) => {
  // A process, since a thread that runs out of memory inside JSON.parse takes the server with it.
  const pool = new Tinypool({
    filename: new URL('file-worker.ts', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    // An installed package names its TypeScript loader here.
    env: { NODE_OPTIONS: process.env.NODE_OPTIONS ?? '' },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
  });
  pool.on('error', (err) => ctx.log.warn({ err }, 'The idle file reader stopped'));
  // Files wait outside the pool, which would strand its own queue when its process dies.
  return { pool, inTurn: pLimit(1), accounts: new Set<string>() };
});

export const stillReading = (): Refusal =>
  new Refusal(409, 'import_under_way', 'Your last file is still being read.');

/** Reads an export or a backup in the reader process. An account has one place in the line, even after it hangs up. */
export async function readUpload(ctx: Context, uid: string, task: FileTask): Promise<FileResult> {
  const { pool, inTurn, accounts } = readerOf(ctx);
  if (accounts.has(uid)) throw stillReading();
  if (accounts.size > MAX_WAITING_FILES)
    throw new Refusal(429, 'busy', 'The server is reading many files. Try again in a minute.');
  accounts.add(uid);
  try {
    return await inTurn(() => pool.run(task, { signal: AbortSignal.timeout(MAX_READ_MS) }));
  } catch (err) {
    ctx.log.warn({ err }, 'A file stopped the reader');
    return { failure: UNREADABLE };
  } finally {
    accounts.delete(uid);
  }
}

export const closeReader = (ctx: Context): Promise<void> => readerOf(ctx).pool.destroy();
