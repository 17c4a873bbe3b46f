import { isAxiosError } from 'axios';
import pLimit from 'p-limit';

import type { Context } from '../../context.ts';
import { Refusal } from '../../http/refusal.ts';
import { oncePer } from '../../memo.ts';
import type { Settings } from '../../settings.ts';
import { openCompletion } from './completion-stream.ts';
import { REPLY_TOKENS, type buildPrompt } from './prompt.util.ts';

type Prompt = ReturnType<typeof buildPrompt>;

/** A server that ignores `max_tokens` is cut off here. Thoughts that come inline count too. */
const LONGEST_REPLY = 4000;
/** How many messages may wait for each stream. */
const QUEUED_PER_STREAM = 4;
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } } as const;

const queueOf = oncePer(({ ASSISTANT_STREAMS }: Settings) => pLimit(ASSISTANT_STREAMS));

/** Some chat templates open the thoughts themselves, so only the closing tag comes. */
const withoutThoughts = (text: string): string =>
  text.replace(/^.*<\/think(?:ing)?>/s, '').replace(/<think(?:ing)?>.*/s, '');

const withoutBrokenEnd = (text: string): string => /^.*[.!?]["”)]?(?=\s|$)/s.exec(text)?.[0] ?? '';

async function readReply(settings: Settings, prompt: Prompt, signal: AbortSignal): Promise<string> {
  const request = {
    model: settings.ASSISTANT_MODEL ?? 'default',
    max_tokens: REPLY_TOKENS,
    temperature: 0.4,
  };
  const stream = await openCompletion(
    settings,
    { ...request, ...NO_THINKING, messages: prompt },
    signal,
  ).catch((error: unknown) => {
    if (!isAxiosError(error) || error.status !== 400) throw error;
    // Some templates have no system role, and some servers refuse options that they do not know.
    const content = prompt.map((turn) => turn.content).join('\n\n');
    return openCompletion(settings, { ...request, messages: [{ role: 'user', content }] }, signal);
  });
  let text = '';
  let finishReason: string | undefined;
  for await (const { choices } of stream) {
    text += choices[0]?.delta?.content ?? '';
    finishReason = text.length > LONGEST_REPLY ? 'length' : (choices[0]?.finish_reason ?? finishReason);
    if (text.length > LONGEST_REPLY) break;
  }
  // Some servers report a failure only by stopping short.
  if (!finishReason) throw new Error('The reply ended without a finish reason');
  const spoken = withoutThoughts(text.slice(0, LONGEST_REPLY));
  const reply = (finishReason === 'length' ? withoutBrokenEnd(spoken) : spoken).trim();
  if (!reply) throw new Error('The reply holds no answer');
  return reply.replaceAll('\0', '').toWellFormed();
}

/** The model's whole reply, not yet guarded. Nothing of it can be shown sooner, since its start may prove to be thoughts. */
export async function askModel({ settings, log }: Context, prompt: Prompt): Promise<string> {
  const inTurn = queueOf(settings);
  if (inTurn.pendingCount >= inTurn.concurrency * QUEUED_PER_STREAM)
    throw new Refusal(503, 'model_busy', 'The assistant is busy. That message was not counted.');
  // Those ahead in the queue time out sooner, so the wait is within this too.
  const signal = AbortSignal.timeout(settings.ASSISTANT_TIMEOUT_SECONDS * 1000);
  try {
    return await inTurn(readReply, settings, prompt, signal);
  } catch (error) {
    log.warn({ cause: (error as Error).message }, 'The chat model failed');
    throw signal.aborted
      ? new Refusal(504, 'model_timeout', 'The assistant took too long. That message was not counted.')
      : new Refusal(502, 'model_failed', "The assistant couldn't finish. That message was not counted.");
  }
}
