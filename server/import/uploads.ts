import type { FastifyInstance } from 'fastify';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '../../model/import/import.model.ts';
import { Refusal } from '../http/refusal.ts';
import { stillReading } from './file-reader.ts';

/** Makes a plugin's routes take a file's bytes as their body, whatever type the client names. */
export function acceptFiles(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: MAX_FILE_BYTES }, (_request, body, done) =>
    done(null, body),
  );

  // One file on its way in for each account, so that none can fill the memory.
  const uploading = new Set<string>();
  app.addHook('preParsing', async ({ viewer, headers }, reply) => {
    if (Number(headers['content-length']) > MAX_FILE_BYTES)
      throw new Refusal(413, 'too_large', FILE_TOO_LARGE);
    if (uploading.has(viewer.uid)) throw stillReading();
    if (reply.raw.closed) return;
    uploading.add(viewer.uid);
    reply.raw.once('close', () => uploading.delete(viewer.uid));
  });
}

/** The body of a route under `acceptFiles`. A request with none counts as an empty file. */
export const bytesOf = (body: unknown): Uint8Array => (body instanceof Uint8Array ? body : new Uint8Array());
