import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Episode } from '../../model/tags/episode.model.ts';
import type { TagChoice } from '../../model/titles/title.model.ts';
import { episodeIdOf, parseEpisodeId } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { standingsOf } from '../list/list.service.ts';
import { episodeTextsFor } from '../shield/gate.ts';
import { taggedEpisodesOf } from './tagged-episodes.ts';
import { tagVotes } from './tags.tables.ts';
import { unknownEpisode } from './votes.service.ts';
import { ownMarks } from './worth-marks.ts';

async function ownVotes(db: Db, uid: string, titleId: string): Promise<Record<number, TagChoice>> {
  const [{ choices }] = await db
    .select({
      choices: sql<Record<number, TagChoice> | null>`json_object_agg(${tagVotes.number}, ${tagVotes.choice})`,
    })
    .from(tagVotes)
    .where(and(eq(tagVotes.uid, uid), eq(tagVotes.titleId, titleId), isNotNull(tagVotes.choice)));
  return choices ?? {};
}

/** A title's episodes as one viewer may see them. */
export async function readEpisodes(
  ctx: Context,
  uid: string,
  titleId: string,
  withSummaries: boolean,
): Promise<Episode[]> {
  const [tagged, texts, choices, marks] = await Promise.all([
    standingsOf(ctx.db, uid, [titleId]).then((standings) => taggedEpisodesOf(ctx, [titleId], standings)),
    episodeTextsFor(ctx, uid, titleId),
    ownVotes(ctx.db, uid, titleId),
    ownMarks(ctx.db, uid, titleId),
  ]);
  return tagged.get(titleId)!.map((episode) => {
    const text = texts.get(episode.number);
    // In place: the episodes were built for this call, and a copy of each is slow on a long show.
    return Object.assign(episode, {
      id: episodeIdOf(titleId, episode.number),
      name: text?.name ?? null,
      summary: withSummaries ? (text?.summary ?? null) : null,
      myVote: choices[episode.number] ?? null,
      myMark: marks.has(episode.number),
    });
  });
}

export async function readEpisode(ctx: Context, uid: string, id: string): Promise<Episode> {
  const place = parseEpisodeId(id);
  const episode = place && (await readEpisodes(ctx, uid, place.titleId, true)).at(place.number - 1);
  if (!episode) throw unknownEpisode(id);
  return episode;
}
