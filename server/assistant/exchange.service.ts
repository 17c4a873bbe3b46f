import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';

import type { Exchange, Question } from '../../model/assistant/assistant.model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { ANSWER_PREFIX, refundAbandoned } from './abandoned.ts';
import type { Asking } from './answer.ts';
import { chatMessages, type MessageRow } from '../thread/thread.tables.ts';
import { readMessage, respond } from './respond.ts';
import { shieldMessages } from './thread.service.ts';
import { reserveMessage, usageOf } from './usage.service.ts';

/** Says the answer piece by piece. If it fails, the question is neither kept nor counted. */
export type Reply = (say: Asking['say']) => Promise<Exchange>;

const answerKeyOf = (questionKey: string): string => ANSWER_PREFIX + questionKey;

const stillAnswering = (): Refusal =>
  new Refusal(409, 'still_answering', 'That message is still being answered. Try again in a moment.');

async function exchangeOf(ctx: Context, viewer: Viewer, rows: MessageRow[]): Promise<Exchange> {
  const [messages, usage] = await Promise.all([shieldMessages(ctx, viewer.uid, rows), usageOf(ctx, viewer)]);
  return { messages, usage };
}

/** The stored answer to a question that is sent again, as after a lost connection. */
async function replay(ctx: Context, viewer: Viewer, key: string): Promise<Reply | undefined> {
  const own = and(eq(chatMessages.uid, viewer.uid), inArray(chatMessages.key, [key, answerKeyOf(key)]));
  const rows = await ctx.db.select().from(chatMessages).where(own).orderBy(chatMessages.id);
  if (rows.length === 2) {
    return async (say) => {
      const exchange = await exchangeOf(ctx, viewer, rows.toReversed());
      say(exchange.messages[0].text ?? '');
      return exchange;
    };
  }
  if (rows.length) throw stillAnswering();
  return undefined;
}

/** Counts and stores a question, or refuses it. Nothing is streamed until the returned function is called. */
export async function acceptQuestion(
  ctx: Context,
  viewer: Viewer,
  { message, titleId, id }: Question,
): Promise<Reply> {
  const open = titleId ? ctx.catalog.current.title(titleId) : undefined;
  const key = `question:${id ?? randomUUID()}`;
  await refundAbandoned(ctx, viewer.uid);
  const stored = id && (await replay(ctx, viewer, key));
  if (stored) return stored;

  const reading = await readMessage({ ctx, viewer, message }, open);
  const refund = await reserveMessage(ctx, viewer);
  const store = (
    row: Pick<MessageRow, 'key' | 'role' | 'text'> & Partial<MessageRow>,
  ): Promise<MessageRow[]> =>
    ctx.db
      .insert(chatMessages)
      .values({
        uid: viewer.uid,
        kind: 'chat',
        titleId: (open ?? reading.title)?.id,
        createdAt: ctx.now(),
        ...row,
      })
      .onConflictDoNothing()
      .returning();
  const [question] = await store({ key, role: 'user', text: message });
  if (!question) {
    await refund();
    throw stillAnswering();
  }

  return async (send) => {
    let text = '';
    const say = (piece: string): void => {
      text += piece;
      send(piece);
    };
    try {
      const facts = await respond({ ctx, viewer, message, say }, reading);
      const answers = await store({ key: answerKeyOf(key), role: 'assistant', text, ...facts });
      return await exchangeOf(ctx, viewer, [...answers, question]);
    } catch (error) {
      await refund();
      await ctx.db.delete(chatMessages).where(eq(chatMessages.id, question.id));
      throw error;
    }
  };
}
