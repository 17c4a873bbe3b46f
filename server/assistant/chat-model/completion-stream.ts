import type { Readable } from 'node:stream';

import axios, { type AxiosError } from 'axios';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';

import type { Settings } from '../../settings.ts';

/** All that is read of a stream, whatever it holds. */
const MOST_BYTES = 2_000_000;

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z.object({ content: z.string().nullish() }).nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .default([]),
});
type Chunk = z.infer<typeof chunkSchema>;

async function* chunksOf(body: Readable): AsyncGenerator<Chunk> {
  const events = ReadableStream.from(body)
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) {
    if (data === '[DONE]') return;
    const chunk = chunkSchema.parse(JSON.parse(data));
    // A failure in mid-stream keeps the status 200.
    if (chunk.error)
      throw new Error(`The model's server reported ${JSON.stringify(chunk.error).slice(0, 300)}`);
    yield chunk;
  }
}

/** Starts a streamed chat completion on an OpenAI-compatible server. A refusal rejects as axios does. */
export async function openCompletion(
  { ASSISTANT_URL, ASSISTANT_KEY }: Settings,
  request: object,
  signal: AbortSignal,
): Promise<AsyncIterable<Chunk>> {
  const { data } = await axios
    .post<Readable>(
      'chat/completions',
      { ...request, stream: true },
      {
        baseURL: ASSISTANT_URL,
        headers: { Authorization: `Bearer ${ASSISTANT_KEY ?? 'none'}` },
        responseType: 'stream',
        maxContentLength: MOST_BYTES,
        proxy: false,
        signal,
      },
    )
    .catch((error: AxiosError) => {
      // A refusal's body is a stream too, and would hold its connection.
      error.request?.destroy();
      throw error;
    });
  return chunksOf(data);
}
