import { and, desc, eq, lt, ne } from 'drizzle-orm';

import {
  THREAD_PAGE_SIZE,
  type ChatMessage,
  type News,
  type ThreadPage,
} from '../../model/assistant/assistant.model.ts';
import { shieldMessage } from '../../model/assistant/thread.util.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { reachFor } from '../shield/gate.ts';
import { chatMessages, type MessageRow } from '../thread/thread.tables.ts';
import { card, say } from './answer.ts';
import { questionIdOf } from './message-keys.ts';

/** A stored message with all its text. */
export function messageOf({ catalog: { current: catalog } }: Context, row: MessageRow): ChatMessage {
  const { id, role, kind, text, opensAfter, withheld } = row;
  const subject = row.titleId ? catalog.find(row.titleId) : undefined;
  const titles = row.shownTitleIds.flatMap((titleId) => catalog.find(titleId) ?? []).map(summarize);
  return {
    ...{ id, role, kind, text, opensAfter, withheld, titles },
    parts: row.parts ?? (role === 'user' ? [] : [say(text), ...titles.map((title) => card(title))]),
    questionId: questionIdOf(row.key),
    failure: row.failure ?? undefined,
    subject: subject && { id: subject.id, name: subject.name },
    createdAt: row.createdAt.toISOString(),
  };
}

/** Stored messages as the viewer may see them now: an answer given further on than they are has no text. */
export async function shieldMessages(ctx: Context, uid: string, rows: MessageRow[]): Promise<ChatMessage[]> {
  const titleIds = new Set(rows.flatMap(({ opensAfter }) => opensAfter.map(({ titleId }) => titleId)));
  const reach = await reachFor(ctx, uid, [...titleIds]);
  return rows.map((row) => shieldMessage(messageOf(ctx, row), reach));
}

/** The way past the guard. Like the shield's own Reveal, it changes neither progress nor any prompt. */
export async function revealWording(ctx: Context, uid: string, id: number): Promise<{ text: string }> {
  const [message] = await ctx.db
    .select({ wording: chatMessages.wording })
    .from(chatMessages)
    .where(and(eq(chatMessages.uid, uid), eq(chatMessages.id, id)));
  if (!message?.wording) throw new Refusal(404, 'nothing_withheld', 'That message holds nothing back.');
  return { text: message.wording };
}

export async function readThread(
  ctx: Context,
  uid: string,
  { titleId, before }: { titleId?: string; before?: number },
): Promise<ThreadPage> {
  const rows = await ctx.db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.uid, uid),
        titleId ? eq(chatMessages.titleId, titleId) : undefined,
        before ? lt(chatMessages.id, before) : undefined,
      ),
    )
    .orderBy(desc(chatMessages.id))
    .limit(THREAD_PAGE_SIZE + 1);
  const page = rows.slice(0, THREAD_PAGE_SIZE);
  return {
    messages: await shieldMessages(ctx, uid, page),
    next: rows.length > THREAD_PAGE_SIZE ? page[THREAD_PAGE_SIZE - 1].id : null,
  };
}

export async function readNews(ctx: Context, uid: string): Promise<News> {
  const [latest] = await ctx.db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(and(eq(chatMessages.uid, uid), ne(chatMessages.kind, 'chat')))
    .orderBy(desc(chatMessages.id))
    .limit(1);
  return { latestId: latest?.id ?? 0 };
}

export async function clearThread(ctx: Context, uid: string): Promise<void> {
  await ctx.db.delete(chatMessages).where(eq(chatMessages.uid, uid));
}
