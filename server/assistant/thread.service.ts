import { and, desc, eq, lt, ne } from 'drizzle-orm';

import {
  THREAD_PAGE_SIZE,
  type ChatMessage,
  type News,
  type ThreadPage,
} from '../../model/assistant/assistant.model.ts';
import { hasReached } from '../../model/shield/shield.util.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { reachFor } from '../shield/gate.ts';
import { chatMessages, type MessageRow } from '../thread/thread.tables.ts';

function topicOf(ctx: Context, titleId: string | null): ChatMessage['subject'] {
  const title = titleId ? ctx.catalog.current.find(titleId) : undefined;
  return title && { id: title.id, name: title.name };
}

/** Stored messages as the viewer may see them now: an answer given further on than they are has no text. */
export async function shieldMessages(ctx: Context, uid: string, rows: MessageRow[]): Promise<ChatMessage[]> {
  const titleIds = new Set(rows.flatMap(({ opensAfter }) => opensAfter.map(({ titleId }) => titleId)));
  const reach = await reachFor(ctx, uid, [...titleIds]);
  return rows.map(({ id, role, kind, titleId, text, opensAfter, withheld, shownTitleIds, createdAt }) => ({
    id,
    role,
    kind,
    text: hasReached(opensAfter, reach) ? text : null,
    opensAfter,
    withheld,
    subject: topicOf(ctx, titleId),
    titles: shownTitleIds.flatMap((titleId) => ctx.catalog.current.find(titleId) ?? []).map(summarize),
    createdAt: createdAt.toISOString(),
  }));
}

export async function readThread(
  ctx: Context,
  uid: string,
  { titleId, before }: { titleId?: string; before?: number },
  size = THREAD_PAGE_SIZE,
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
    .limit(size + 1);
  const page = rows.slice(0, size);
  return {
    messages: await shieldMessages(ctx, uid, page),
    next: rows.length > size ? page[size - 1].id : null,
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
