import OpenAI from 'openai';

import { REPLY_TOKENS, type buildPrompt } from './prompt.util.ts';
import { takeSentences } from '../shield/guard/sentences.util.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import type { Settings } from '../settings.ts';

/** A server that ignores `max_tokens` is cut off here. */
const LONGEST_REPLY = 4000;

// Every option is given, so that no OPENAI_ variable of the machine reaches the model server.
const clientOf = oncePer(
  ({ ASSISTANT_URL, ASSISTANT_KEY }: Settings) =>
    new OpenAI({
      baseURL: ASSISTANT_URL,
      apiKey: ASSISTANT_KEY ?? 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
    }),
);

const storable = (text: string): string => text.replaceAll('\0', '').toWellFormed();

/** The model's reply, a sentence at a time and not yet guarded. Leaving the loop ends the request. */
export async function* modelSentences(
  { settings, log }: Context,
  messages: ReturnType<typeof buildPrompt>,
): AsyncGenerator<string> {
  const signal = AbortSignal.timeout(settings.ASSISTANT_TIMEOUT_SECONDS * 1000);
  let pending = '';
  let length = 0;
  let finishReason: string | undefined;
  try {
    const stream = await clientOf(settings).chat.completions.create(
      {
        model: settings.ASSISTANT_MODEL ?? 'default',
        messages,
        max_tokens: REPLY_TOKENS,
        temperature: 0.4,
        stream: true,
      },
      { signal },
    );
    for await (const { choices } of stream) {
      const piece = choices[0]?.delta?.content ?? '';
      finishReason = choices[0]?.finish_reason ?? finishReason;
      const { sentences, rest } = takeSentences(pending + piece.slice(0, LONGEST_REPLY - length));
      pending = rest;
      length += piece.length;
      yield* sentences.map(storable);
      if (length >= LONGEST_REPLY) return;
    }
    // Some servers report a failure only by stopping short.
    if (!finishReason) throw new Error('The reply ended without a finish reason');
  } catch (error) {
    log.warn({ cause: (error as Error).message }, 'The chat model failed');
    throw signal.aborted
      ? new Refusal(504, 'model_timeout', 'The assistant took too long. That message was not counted.')
      : modelFailure();
  }
  const isCutOff = finishReason === 'length' && !/[.!?]\W*$/.test(pending);
  if (pending.trim() && !isCutOff) yield storable(pending.trimEnd());
}

export const modelFailure = (): Refusal =>
  new Refusal(502, 'model_failed', "The assistant couldn't finish. That message was not counted.");
