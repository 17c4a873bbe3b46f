import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { and, eq } from 'drizzle-orm';

import { titleIdOf } from '../../../model/titles/title.util.ts';
import { episodeRowSchema } from '../../catalog-load/catalog-rows.ts';
import { changeCatalog, writeEpisodeTexts } from '../../catalog-load/catalog-writer.ts';
import { episodes } from '../../catalog/catalog.tables.ts';
import { episodeReply } from './jikan-replies.ts';
import { checkedRow } from '../store-titles.ts';
import type { SyncStep } from '../source.ts';
import { drop, reschedule } from '../task-list.ts';

const LONGEST_WAIT_DAYS = 180;

/** Summaries get written soon after an episode airs or never, so the wait grows with its age. */
function daysToWait(airDate: string | null, now: Date): number {
  const age = airDate ? differenceInDays(now, airDate) : LONGEST_WAIT_DAYS;
  return Math.min(Math.max(Math.abs(age), 1), LONGEST_WAIT_DAYS);
}

/** One episode's summary and length. */
export const syncSummary: SyncStep = async ({ ctx, client }, task) => {
  const { malId, part: number } = task;
  const { synopsis, duration } =
    (await client.read(`anime/${malId}/episodes/${number}`, episodeReply))?.data ?? {};
  const minutes = duration ? Math.round(duration / 6) / 10 : undefined;
  const row = checkedRow(episodeRowSchema, { malId, number, summary: synopsis ?? undefined, minutes });

  const isThisEpisode = and(eq(episodes.titleId, titleIdOf(malId)), eq(episodes.number, number));
  const now = ctx.now();
  await changeCatalog(ctx.db, async (db) => {
    const [episode] = await db.select().from(episodes).where(isThisEpisode);
    // A load has replaced the title's episodes since this was planned.
    if (!episode) return drop(db, task);
    if (minutes) await db.update(episodes).set({ minutes }).where(isThisEpisode);
    await writeEpisodeTexts(db, 'summary', [row]);
    await (row.summary
      ? drop(db, task)
      : reschedule(db, task, addDays(now, daysToWait(episode.airDate, now))));
  });
  return { summaries: row.summary || minutes ? 1 : 0 };
};
