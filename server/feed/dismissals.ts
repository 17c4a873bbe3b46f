import { and, desc, eq, sql } from 'drizzle-orm';

import type { Dismissal, TitleList } from '../../model/feed/feed.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { signedOut } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { dismissals } from './feed.tables.ts';

export async function setDismissed(
  ctx: Context,
  uid: string,
  { titleId, dismissed }: Dismissal,
): Promise<void> {
  if (dismissed) ctx.catalog.current.title(titleId);
  await ctx.db.transaction(async (tx) => {
    // A new revision makes every server read this viewer again.
    const [profile] = await tx
      .update(profiles)
      .set({ listRevision: sql`${profiles.listRevision} + 1` })
      .where(eq(profiles.uid, uid))
      .returning({ uid: profiles.uid });
    if (!profile) throw signedOut();
    if (dismissed)
      await tx.insert(dismissals).values({ uid, titleId, dismissedAt: ctx.now() }).onConflictDoNothing();
    else await tx.delete(dismissals).where(and(eq(dismissals.uid, uid), eq(dismissals.titleId, titleId)));
  });
}

/** Newest first. */
export async function dismissedTitles(ctx: Context, uid: string): Promise<TitleList> {
  const rows = await ctx.db
    .select()
    .from(dismissals)
    .where(eq(dismissals.uid, uid))
    .orderBy(desc(dismissals.dismissedAt));
  return { items: rows.flatMap(({ titleId }) => ctx.catalog.current.find(titleId) ?? []).map(summarize) };
}
