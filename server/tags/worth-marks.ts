import { and, eq, sql } from 'drizzle-orm';

import type { WorthMark } from '../../model/tags/vote.model.ts';
import { parseEpisodeId } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { taggedEpisodesOf } from './tagged-episodes.ts';
import { barredVoters, worthMarks } from './tags.tables.ts';
import { barred, unknownEpisode } from './votes.service.ts';

export interface DatedMark {
  titleId: string;
  number: number;
  isWorth: boolean;
  markedAt: number;
}

/** Refuses a mark that names no title in the catalogue. */
export function datedMark(ctx: Context, { episodeId, isWorth }: WorthMark, markedAt: number): DatedMark {
  const episode = parseEpisodeId(episodeId);
  if (!episode) throw unknownEpisode(episodeId);
  return {
    titleId: ctx.catalog.current.title(episode.titleId).id,
    number: episode.number,
    isWorth,
    markedAt,
  };
}

/** Stores one account's marks, and returns those that it refuses. `tx` must hold the account's profile. */
export async function castMarks(
  ctx: Context,
  tx: Db,
  uid: string,
  marks: DatedMark[],
): Promise<Map<DatedMark, Refusal>> {
  if (!marks.length) return new Map();
  if (await tx.$count(barredVoters, eq(barredVoters.uid, uid)))
    return new Map(marks.map((mark) => [mark, barred()]));
  const episodes = await taggedEpisodesOf({ ...ctx, db: tx }, [
    ...new Set(marks.map(({ titleId }) => titleId)),
  ]);
  const refusals = new Map<DatedMark, Refusal>();
  const latest = new Map<string, DatedMark>();
  for (const mark of marks.toSorted((a, b) => a.markedAt - b.markedAt)) {
    const { titleId, number } = mark;
    if (episodes.get(titleId)![number - 1]?.tag === 'filler') latest.set(`${titleId}:${number}`, mark);
    else
      refusals.set(
        mark,
        new Refusal(422, 'not_filler', `Episode ${number} is not filler, so it takes no mark.`),
      );
  }
  if (!latest.size) return refusals;
  await tx
    .insert(worthMarks)
    .values([...latest.values()].map((mark) => ({ uid, ...mark })))
    .onConflictDoUpdate({
      target: [worthMarks.uid, worthMarks.titleId, worthMarks.number],
      set: { isWorth: sql`excluded.is_worth`, markedAt: sql`excluded.marked_at` },
      setWhere: sql`excluded.marked_at >= ${worthMarks.markedAt}`,
    });
  return refusals;
}

/** The numbers of the episodes that one viewer has marked. */
export async function ownMarks(db: Db, uid: string, titleId: string): Promise<Set<number>> {
  const rows = await db
    .select({ number: worthMarks.number })
    .from(worthMarks)
    .where(and(eq(worthMarks.uid, uid), eq(worthMarks.titleId, titleId), worthMarks.isWorth));
  return new Set(rows.map(({ number }) => number));
}
