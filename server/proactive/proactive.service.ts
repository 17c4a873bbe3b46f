import { subHours } from 'date-fns/subHours';
import { and, between, desc, eq, gt, not, notExists, or, sql, type SQL } from 'drizzle-orm';

import {
  continuationText,
  NUDGE_WINDOWS,
  QUIET_DAYS,
  stalledText,
  suggestionText,
  type NudgeKind,
} from './nudge.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { postAssistantMessages, type AssistantPost } from '../thread/post-message.ts';
import { titles } from '../catalog/catalog.tables.ts';
import type { Context } from '../context.ts';
import { recommend } from '../feed/feed.service.ts';
import { upNext } from '../feed/up-next.ts';
import { viewerTasteOf } from '../feed/viewer-taste.ts';
import { listEntries } from '../list/list.tables.ts';
import { profiles, type Viewer } from '../profile/profile.tables.ts';
import { nudges } from './proactive.tables.ts';

/** Viewers written to in one run. The rest wait for the next. */
const BATCH = 500;

interface Occasion {
  viewer: Viewer;
  kind: NudgeKind;
  titleId: string;
  progress: number;
}

type Words = Pick<AssistantPost, 'text' | 'titleId'>;

/** Each viewer's latest occasion. Only episodes logged by hand count, so an import starts nothing. */
function findOccasions({ db, now }: Context): Promise<Occasion[]> {
  const { uid, titleId, status, progress, loggedAt } = listEntries;
  const kind = sql<NudgeKind>`case ${status} when 'completed' then 'finished' else 'stalled' end`;
  const isWithin = ({ from, to }: { from: number; to: number }): SQL =>
    between(loggedAt, subHours(now(), to), subHours(now(), from));
  const finished = and(eq(status, 'completed'), isWithin(NUDGE_WINDOWS.finished));
  // Whoever follows a title that still airs may only be waiting for it.
  const stalled = and(
    eq(status, 'watching'),
    eq(listEntries.onHold, false),
    eq(titles.status, 'finished'),
    isWithin(NUDGE_WINDOWS.stalled),
  );
  const isRecent = gt(nudges.sentAt, subHours(now(), QUIET_DAYS * 24));
  const isSame = and(eq(nudges.titleId, titleId), eq(nudges.kind, kind));
  const said = db
    .select()
    .from(nudges)
    .where(and(eq(nudges.uid, uid), or(isRecent, isSame)));
  return db
    .selectDistinctOn([uid], { viewer: profiles, kind, titleId, progress })
    .from(listEntries)
    .innerJoin(profiles, eq(profiles.uid, uid))
    .innerJoin(titles, eq(titles.id, titleId))
    .where(and(or(finished, stalled), not(titles.adult), not(profiles.mutedProactive), notExists(said)))
    .orderBy(uid, desc(loggedAt), titleId)
    .limit(BATCH);
}

async function whatComesAfter(ctx: Context, viewer: Viewer, finished: CatalogTitle): Promise<Words | null> {
  const taste = await viewerTasteOf(ctx, viewer);
  const franchiseOf = ({ id }: CatalogTitle): string => taste.catalog.placement(id).franchiseId;
  const entries = taste.entries.filter(({ title }) => franchiseOf(title) === franchiseOf(finished));
  const [next] = upNext({ ...taste, entries }, ctx.now()).items;
  if (next) return { text: continuationText(finished, next.title), titleId: next.title.id };
  const [card] = await recommend(ctx, viewer, { limit: 1 });
  return card ? { text: suggestionText(finished, card), titleId: card.title.id } : null;
}

/** Resolves with how many messages were new. */
export async function sendProactiveMessages(ctx: Context): Promise<number> {
  let posted = 0;
  for (const { viewer, kind, titleId, progress } of await findOccasions(ctx)) {
    const { uid } = viewer;
    const title = ctx.catalog.current.find(titleId);
    if (!title) continue;
    const words =
      kind === 'finished'
        ? await whatComesAfter(ctx, viewer, title)
        : { text: stalledText(title, progress), titleId };
    // Posted before it is marked: the key makes it land once, whoever repeats this.
    if (words)
      posted += await postAssistantMessages(ctx, [
        { ...words, uid, key: `${kind}:${titleId}`, kind: 'proactive' },
      ]);
    await ctx.db.insert(nudges).values({ uid, kind, titleId, sentAt: ctx.now() }).onConflictDoNothing();
  }
  return posted;
}
