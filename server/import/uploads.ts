import type { FastifyInstance } from 'fastify';
import { Piscina } from 'piscina';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '../../model/import.model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import type { FileResult, FileTask } from './file-worker.ts';

const MAX_WAITING_FILES = 16;

const readerOf = oncePer((_ctx: Context) => ({
  /** Accounts with a file on its way in. One each, so none can fill the memory or the reader's queue. */
  uploading: new Set<string>(),
  pool: new Piscina<FileTask, FileResult>({
    filename: new URL('file-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  }),
}));

/** Makes a plugin's routes take a file's bytes as their body, whatever type the client names. */
export function acceptFiles(app: FastifyInstance, ctx: Context): void {
  const { uploading, pool } = readerOf(ctx);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: MAX_FILE_BYTES }, (_request, body, done) =>
    done(null, body),
  );
  app.addHook('preParsing', async ({ viewer, headers }, reply) => {
    if (Number(headers['content-length']) > MAX_FILE_BYTES)
      throw new Refusal(413, 'too_large', FILE_TOO_LARGE);
    if (uploading.has(viewer.uid))
      throw new Refusal(409, 'import_under_way', 'Your last file is still being read.');
    if (reply.raw.closed) return;
    uploading.add(viewer.uid);
    reply.raw.once('close', () => uploading.delete(viewer.uid));
  });
  app.addHook('onClose', () => pool.destroy());
}

/** The body of a route under `acceptFiles`. A request with none counts as an empty file. */
export const bytesOf = (body: unknown): Uint8Array => (body instanceof Uint8Array ? body : new Uint8Array());

export async function readUpload(ctx: Context, task: FileTask): Promise<FileResult> {
  const { pool } = readerOf(ctx);
  if (pool.queueSize >= MAX_WAITING_FILES)
    throw new Refusal(429, 'busy', 'The server is reading many files. Try again in a minute.');
  try {
    return await pool.run(task);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { failure: 'The file holds far more than a list does, and could not be read.' };
  }
}
