import { and, eq, gt, sql } from 'drizzle-orm';

import { numbersOf, sizeOf } from '../../model/tags/episode-range.util.ts';
import { airedEpisodes } from '../../model/tags/episode.util.ts';
import type { CatalogTitle, TagChoice } from '../../model/titles/title.model.ts';
import { episodeIdOf, loggableEpisodes } from '../../model/titles/title.util.ts';
import { DAILY_VOTES, type RangeVote, type VoteWrite } from '../../model/tags/vote.model.ts';
import { rangeVoteOf } from '../../model/tags/vote.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { standingsOf } from '../list/list.service.ts';
import { voteUsage } from './tags.tables.ts';

export interface DatedVote extends RangeVote {
  title: CatalogTitle;
  at: number;
}

/** A row of `tag_votes`, as `cast_votes` reads it. */
interface Ballot {
  title_id: string;
  number: number;
  choice: TagChoice | null;
  voted_at: number;
}

export const unknownEpisode = (id: string): Refusal =>
  new Refusal(404, 'unknown_episode', `There is no episode ${id}.`);

/** Refuses a vote that names no title in the catalogue. */
export function datedVote(ctx: Context, write: VoteWrite, at: number): DatedVote {
  const vote = rangeVoteOf(write);
  if (!vote) throw unknownEpisode('episodeId' in write.payload ? write.payload.episodeId : '');
  return { ...vote, title: ctx.catalog.current.title(vote.titleId), at };
}

const overLimit = (): Refusal =>
  new Refusal(
    429,
    'vote_limit',
    `That would pass your limit of ${DAILY_VOTES.toLocaleString('en')} episode votes in 24 hours. Try again tomorrow.`,
  );

function notAired({ title, to }: DatedVote, now: Date): Refusal {
  const last = Math.max(title.episodeCount ?? Infinity, title.lastListedEpisode);
  if (to > last) return new Refusal(422, 'no_such_episode', `${title.name} ends at episode ${last}.`);
  const isLoggable = to <= (loggableEpisodes(title, now) ?? Infinity);
  const cause = isLoggable
    ? 'is not known to have aired. Log it as watched to vote on it.'
    : 'has not aired yet.';
  return new Refusal(422, 'not_aired', `Episode ${to} of ${title.name} ${cause}`);
}

/** Reads the viewer's progress only where the catalogue alone does not allow a vote. */
async function unairedAmong(db: Db, uid: string, votes: DatedVote[], now: Date): Promise<DatedVote[]> {
  const doubtful = votes.filter(({ title, to }) => to > airedEpisodes(title, 0, now));
  const standings = await standingsOf(
    db,
    uid,
    doubtful.map(({ titleId }) => titleId),
  );
  return doubtful.filter(
    ({ title, to }) => to > airedEpisodes(title, standings.get(title.id)?.furthest ?? 0, now),
  );
}

async function votesLeft(db: Db, uid: string, now: Date): Promise<number> {
  const [usage] = await db
    .select()
    .from(voteUsage)
    .where(and(eq(voteUsage.uid, uid), gt(voteUsage.endsAt, now)));
  return DAILY_VOTES - (usage?.used ?? 0);
}

/** One ballot for each episode: its latest. */
function ballotsOf(votes: DatedVote[]): Ballot[] {
  const ballots = new Map<string, Ballot>();
  for (const vote of votes.toSorted((a, b) => a.at - b.at)) {
    for (const number of numbersOf(vote)) {
      const ballot = { title_id: vote.titleId, number, choice: vote.choice, voted_at: vote.at };
      ballots.set(episodeIdOf(vote.titleId, number), ballot);
    }
  }
  return [...ballots.values()];
}

/**
 * Casts one account's votes, and returns those that it refuses. A refused range changes nothing.
 * Call it at most once in a transaction: a second call would lock tallies out of order.
 */
export async function castVotes(
  ctx: Context,
  db: Db,
  uid: string,
  votes: DatedVote[],
): Promise<Map<DatedVote, Refusal>> {
  const now = ctx.now();
  const unaired = await unairedAmong(db, uid, votes, now);
  const refusals = new Map(unaired.map((vote) => [vote, notAired(vote, now)]));

  // The database enforces the limit. A batch asks first, so that the votes that fit still land.
  const allowed = votes.length > 1 ? await votesLeft(db, uid, now) : DAILY_VOTES;
  const accepted: DatedVote[] = [];
  let cost = 0;
  for (const vote of votes.filter((each) => !refusals.has(each))) {
    if (cost + sizeOf(vote) > allowed) {
      refusals.set(vote, overLimit());
      continue;
    }
    cost += sizeOf(vote);
    accepted.push(vote);
  }
  if (!accepted.length) return refusals;

  const ballots = JSON.stringify(ballotsOf(accepted));
  const { rows } = await db.execute<{ outcome: 'cast' | 'over_limit' | 'no_account' }>(
    sql`select cast_votes(${uid}, ${ballots}::text::jsonb, ${cost}, ${DAILY_VOTES}, ${now.toISOString()}) as outcome`,
  );
  if (rows[0].outcome === 'no_account') throw signedOut();
  if (rows[0].outcome === 'over_limit') accepted.forEach((vote) => refusals.set(vote, overLimit()));
  return refusals;
}
