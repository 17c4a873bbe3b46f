import { and, eq, gt, sql } from 'drizzle-orm';

import { numbersOf, sizeOf } from '../../model/tags/episode-range.util.ts';
import { airedEpisodes } from '../../model/tags/episode.util.ts';
import type { CatalogTitle, TagChoice } from '../../model/titles/title.model.ts';
import { episodeIdOf, loggableEpisodes } from '../../model/titles/title.util.ts';
import {
  DAILY_VOTES,
  NEWCOMER_DISSENT,
  type RangeVote,
  type VoteWrite,
} from '../../model/tags/vote.model.ts';
import { isAgainstSeed, isNewcomer, NEWCOMER_LIMIT, rangeVoteOf } from '../../model/tags/vote.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { standingsOf } from '../list/list.service.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { taggedEpisodesOf } from './tagged-episodes.ts';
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

const tooNew = (): Refusal =>
  new Refusal(
    429,
    'new_account_limit',
    `${NEWCOMER_LIMIT} That would pass it. Vote on fewer episodes, or try again tomorrow.`,
  );

export const barred = (): Refusal =>
  new Refusal(403, 'barred', 'A curator has barred this account from voting.');

const REFUSALS = { over_limit: overLimit, too_new: tooNew, barred };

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

/** What some votes take from an account's day. */
interface Cost {
  used: number;
  against: number;
}

async function spentToday(db: Db, uid: string, now: Date): Promise<Cost | undefined> {
  const [usage] = await db
    .select()
    .from(voteUsage)
    .where(and(eq(voteUsage.uid, uid), gt(voteUsage.endsAt, now)));
  return usage;
}

/** Counts each vote's episodes that go against their seed. Only a new account is asked. */
async function dissentAmong(
  ctx: Context,
  viewer: Viewer,
  votes: DatedVote[],
): Promise<(vote: DatedVote) => number> {
  if (!votes.length || !isNewcomer(viewer, ctx.now())) return () => 0;
  const episodes = await taggedEpisodesOf(ctx, [...new Set(votes.map(({ titleId }) => titleId))]);
  return (vote) =>
    numbersOf(vote).filter((number) =>
      isAgainstSeed(vote.choice, episodes.get(vote.titleId)![number - 1]?.seed ?? null),
    ).length;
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
  viewer: Viewer,
  votes: DatedVote[],
): Promise<Map<DatedVote, Refusal>> {
  const { uid } = viewer;
  const now = ctx.now();
  const unaired = await unairedAmong(db, uid, votes, now);
  const refusals = new Map(unaired.map((vote) => [vote, notAired(vote, now)]));

  const aired = votes.filter((vote) => !refusals.has(vote));
  const dissentOf = await dissentAmong({ ...ctx, db }, viewer, aired);

  // The database enforces the limits. A batch asks first, so that the votes that fit still land.
  const spent = (aired.length > 1 && (await spentToday(db, uid, now))) || { used: 0, against: 0 };
  const cost: Cost = { used: 0, against: 0 };
  const accepted: DatedVote[] = [];
  for (const vote of aired) {
    const used = cost.used + sizeOf(vote);
    if (spent.used + used > DAILY_VOTES) {
      refusals.set(vote, overLimit());
      continue;
    }
    const dissent = dissentOf(vote);
    if (dissent && spent.against + cost.against + dissent > NEWCOMER_DISSENT) {
      refusals.set(vote, tooNew());
      continue;
    }
    Object.assign(cost, { used, against: cost.against + dissent });
    accepted.push(vote);
  }
  if (!accepted.length) return refusals;

  const ballots = JSON.stringify(ballotsOf(accepted));
  const { rows } = await db.execute<{ outcome: 'cast' | 'no_account' | keyof typeof REFUSALS }>(
    sql`select cast_votes(${uid}, ${ballots}::text::jsonb, ${cost.used}, ${DAILY_VOTES}, ${now.toISOString()},
      ${cost.against}, ${NEWCOMER_DISSENT}) as outcome`,
  );
  const [{ outcome }] = rows;
  if (outcome === 'no_account') throw signedOut();
  if (outcome !== 'cast') for (const vote of accepted) refusals.set(vote, REFUSALS[outcome]());
  return refusals;
}
