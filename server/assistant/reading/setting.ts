import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { underWay } from '../../../model/list/current-watch.util.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import { listEntries } from '../../list/list.tables.ts';
import { oncePer } from '../../memo.ts';
import { chatMessages } from '../../thread/thread.tables.ts';
import type { Asking } from './asking.ts';

/** Answers within which a pick is not offered again. */
const REMEMBERED_ANSWERS = 6;
const FOLLOW_UP_MS = 60 * 60_000;

const queriesOf = oncePer((db: Db) => {
  const { titleId, status, onHold, progress, furthest, rating, loggedAt, updatedAt } = listEntries;
  const { topic, shownTitleIds, createdAt } = chatMessages;
  return {
    watching: db
      .select({ titleId, onHold, progress, furthest, rating, loggedAt, updatedAt })
      .from(listEntries)
      .where(and(eq(listEntries.uid, sql.placeholder('uid')), eq(status, 'watching')))
      .prepare('assistant_watching'),
    answers: db
      .select({ topic, shownTitleIds, createdAt })
      .from(chatMessages)
      .where(and(eq(chatMessages.uid, sql.placeholder('uid')), isNotNull(topic)))
      .orderBy(desc(chatMessages.id))
      .limit(REMEMBERED_ANSWERS)
      .prepare('assistant_answers'),
  };
});

/** What goes without saying in a viewer's message: what they are watching, and what they were just told. */
export async function settingOf(
  ctx: Context,
  uid: string,
  openId: string | undefined,
): Promise<Pick<Asking, 'watching' | 'earlier' | 'offeredIds'>> {
  const catalog = ctx.catalog.current;
  const queries = queriesOf(ctx.db);
  const [rows, answers] = await Promise.all([
    queries.watching.execute({ uid }),
    queries.answers.execute({ uid }),
  ]);
  const entries = rows.flatMap((row) => {
    const title = catalog.find(row.titleId);
    const times = { loggedAt: row.loggedAt?.toISOString() ?? null, updatedAt: row.updatedAt.toISOString() };
    return title ? { ...row, ...times, title, status: 'watching' as const } : [];
  });

  const recent = answers.filter(({ createdAt }) => ctx.now().getTime() - createdAt.getTime() < FOLLOW_UP_MS);
  const topic = recent[0]?.topic;
  const list =
    recent.find(({ shownTitleIds, topic }) => shownTitleIds.length > 1 || topic?.ability === 'picks') ??
    recent[0];
  // Opening the chat on another title changes the subject. After a log, the tab moves to that title by itself.
  const isSameChat = topic && [topic.openId, topic.titleId].includes(openId);
  return {
    watching: underWay(entries),
    earlier: isSameChat
      ? { ...topic, shown: list.shownTitleIds.flatMap((id) => catalog.find(id) ?? []) }
      : undefined,
    offeredIds: answers.flatMap(({ shownTitleIds }) => shownTitleIds),
  };
}
