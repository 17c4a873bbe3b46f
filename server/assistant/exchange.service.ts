import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';

import type { Exchange, Question } from '../../model/assistant/assistant.model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { chatMessages, type MessageRow } from '../thread/thread.tables.ts';
import { refundAbandoned } from './abandoned.ts';
import { say, titleIdsIn, wordsOfPart } from './answer.ts';
import { answerKeyOf, questionKeyOf } from './message-keys.ts';
import { messageOf, shieldMessages } from './thread.service.ts';
import { reserveMessage, usageOf, type Reservation } from './usage.service.ts';

/** Works out the answer and stores it. If that fails, the question is kept with the cause, and not counted. */
export type Reply = () => Promise<Exchange>;

export const SERVER_FAILURE = 'Something went wrong on the server. That message was not counted.';

/** Word lists, the classifier and the model's client take a while to load, so the server starts without them. */
export const loadResponder = (): Promise<typeof import('./respond.ts')> => import('./respond.ts');

const stillAnswering = (): Refusal =>
  new Refusal(409, 'still_answering', 'That message is still being answered. Try again in a moment.');

/** The stored answer to a question that is sent again, as after a lost connection. One that failed starts anew. */
async function replay(ctx: Context, viewer: Viewer, id: string): Promise<Reply | undefined> {
  const keys = [questionKeyOf(id), answerKeyOf(id)];
  const own = and(eq(chatMessages.uid, viewer.uid), inArray(chatMessages.key, keys));
  const read = (): Promise<MessageRow[]> =>
    ctx.db.select().from(chatMessages).where(own).orderBy(chatMessages.id);
  const rows = await read();
  if (!rows.length) return undefined;
  if (rows.at(-1)?.role === 'assistant') {
    return async () => ({
      messages: await shieldMessages(ctx, viewer.uid, rows.toReversed()),
      usage: await usageOf(ctx, viewer),
    });
  }
  await refundAbandoned(ctx, viewer.uid);
  const [question] = await read();
  if (!question?.failure) throw stillAnswering();
  await ctx.db.delete(chatMessages).where(eq(chatMessages.id, question.id));
  return undefined;
}

/** At the limit, a message that a stopped server left unanswered may be the one too many. */
async function reserve(ctx: Context, viewer: Viewer): Promise<Reservation> {
  try {
    return await reserveMessage(ctx, viewer);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await refundAbandoned(ctx, viewer.uid);
    return reserveMessage(ctx, viewer);
  }
}

/** Counts and stores a question, or refuses it. The limit comes first, so a message past it is not even read. */
export async function acceptQuestion(ctx: Context, viewer: Viewer, question: Question): Promise<Reply> {
  const { message, id = randomUUID() } = question;
  const open = question.titleId ? ctx.catalog.current.title(question.titleId) : undefined;
  const stored = question.id && (await replay(ctx, viewer, id));
  if (stored) return stored;

  const { usage, refund, giveBack } = await reserve(ctx, viewer);
  const store = (
    row: Pick<MessageRow, 'key' | 'role' | 'text'> & Partial<MessageRow>,
  ): Promise<MessageRow[]> =>
    ctx.db
      .insert(chatMessages)
      .values({ uid: viewer.uid, kind: 'chat', createdAt: ctx.now(), ...row })
      .onConflictDoNothing()
      .returning();

  try {
    const { readMessage, respond } = await loadResponder();
    const asking = await readMessage(ctx, viewer, message, open);
    const titleId = (open ?? asking.title)?.id;
    const [asked] = await store({ key: questionKeyOf(id), role: 'user', text: message, titleId });
    if (!asked) throw stillAnswering();

    return async () => {
      let isCounted = true;
      try {
        const { parts, opensAfter, wording, isUnanswered, topic } = await respond(asking);
        isCounted = !(isUnanswered && (await giveBack()));
        if (!isCounted) parts.push(say("That message wasn't counted."));
        const answers = await store({
          ...{ key: answerKeyOf(id), role: 'assistant', titleId, parts, opensAfter, wording, topic },
          text: parts.map(wordsOfPart).filter(Boolean).join('\n\n'),
          withheld: wording !== undefined,
          shownTitleIds: titleIdsIn(parts),
        });
        // A model takes long enough for the viewer to correct their progress meanwhile.
        const rows = [...answers, asked];
        const messages = ctx.settings.ASSISTANT_URL
          ? await shieldMessages(ctx, viewer.uid, rows)
          : rows.map((row) => messageOf(ctx, row));
        return { messages, usage };
      } catch (error) {
        if (isCounted) await refund();
        const failure = error instanceof Refusal ? error.message : SERVER_FAILURE;
        await ctx.db.update(chatMessages).set({ failure }).where(eq(chatMessages.id, asked.id));
        throw error;
      }
    };
  } catch (error) {
    await refund();
    throw error;
  }
}
