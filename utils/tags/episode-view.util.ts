import type { Arc, Episode } from '../../model/tags/episode.model.ts';
import { numbersOf, parseRanges, rangesOf, type ParsedRanges } from '../../model/tags/episode-range.util.ts';
import { plainEpisode } from '../../model/tags/episode.util.ts';
import { isArcOpen, shieldEpisode } from '../../model/shield/shield.util.ts';
import type { Write } from '../../model/sync/sync.model.ts';
import { recast, resolveTag, TAG_CHOICES } from '../../model/tags/tag.util.ts';
import type { TagChoice, TitleDetail } from '../../model/titles/title.model.ts';
import { episodeIdOf, parseEpisodeId } from '../../model/titles/title.util.ts';
import { NEWCOMER_DISSENT, type VoteWrite } from '../../model/tags/vote.model.ts';
import { isAgainstSeed, isVoteWrite, NEWCOMER_LIMIT, rangeVoteOf } from '../../model/tags/vote.util.ts';

type Title = Pick<TitleDetail, 'id' | 'format' | 'episodeMinutes' | 'loggableEpisodes'>;

function waitingVotes(titleId: string, writes: readonly Write[]): Map<number, TagChoice | null> {
  const choices = new Map<number, TagChoice | null>();
  for (const vote of writes.filter(isVoteWrite).map(rangeVoteOf)) {
    if (vote?.titleId === titleId) numbersOf(vote).forEach((number) => choices.set(number, vote.choice));
  }
  return choices;
}

/** Counting from `myVote` makes this harmless on an episode that already holds the vote. */
function withVote(episode: Episode, choice: TagChoice | null | undefined): Episode {
  if (choice === undefined || choice === episode.myVote) return episode;
  const votes = recast(episode.votes, episode.myVote, choice);
  return { ...episode, votes, myVote: choice, tag: resolveTag(votes, episode.seed) };
}

function withMark(episode: Episode, isWorth: boolean | undefined): Episode {
  if (isWorth === undefined || isWorth === episode.myMark) return episode;
  return { ...episode, myMark: isWorth, worthMarks: episode.worthMarks + (isWorth ? 1 : -1) };
}

/** The titles that the votes and marks among `writes` are about. */
export function titlesVotedOn(writes: readonly Write[]): string[] {
  const titleIds = writes.flatMap((write) => {
    if (write.op === 'worth') return parseEpisodeId(write.payload.episodeId)?.titleId ?? [];
    return (isVoteWrite(write) && rangeVoteOf(write)?.titleId) || [];
  });
  return [...new Set(titleIds)];
}

/** The episodes with the votes and marks among `writes` counted and their tags resolved again. */
export function withVotes(
  titleId: string,
  episodes: readonly Episode[],
  writes: readonly Write[],
): Episode[] {
  const choices = waitingVotes(titleId, writes);
  const marks = new Map(
    writes.flatMap(({ op, payload }) => (op === 'worth' ? [[payload.episodeId, payload.isWorth]] : [])),
  );
  return episodes.map((episode) =>
    withMark(withVote(episode, choices.get(episode.number)), marks.get(episode.id)),
  );
}

/**
 * The server's episodes as they will be once the device's waiting writes have landed: with its votes
 * counted, the episodes that it has logged since, and no text past `furthest`.
 */
export function episodesAfter(
  title: Title,
  known: readonly Episode[],
  furthest: number,
  writes: readonly Write[],
): Episode[] {
  const seen = Math.min(furthest, title.loggableEpisodes ?? Infinity);
  const unlisted = numbersOf({ from: known.length + 1, to: Math.max(seen, known.length) }).map(
    (number): Episode => ({
      ...plainEpisode(title, number),
      id: episodeIdOf(title.id, number),
      name: null,
      summary: null,
      myVote: null,
      myMark: false,
    }),
  );
  const episodes = [...known, ...unlisted]
    .map((episode) => (episode.aired || episode.number > seen ? episode : { ...episode, aired: true }))
    .map((episode) => shieldEpisode(episode, furthest));
  return withVotes(title.id, episodes, writes);
}

/** The arcs with no name past `furthest`, though the server may have sent it earlier. */
export const arcsAfter = (arcs: readonly Arc[], furthest: number): Arc[] =>
  arcs.map((arc) => (isArcOpen(arc.from, furthest) ? arc : { ...arc, name: null }));

export const arcAt = (arcs: readonly Arc[], episode: number): Arc | undefined =>
  arcs.find(({ from, to }) => from <= episode && episode <= (to ?? Infinity));

/** The fewest writes that cast one choice on some episodes. */
export function voteWrites(
  titleId: string,
  numbers: readonly number[],
  choice: TagChoice | null,
): VoteWrite[] {
  return rangesOf(numbers).map((range) =>
    range.from === range.to
      ? { op: 'vote', payload: { episodeId: episodeIdOf(titleId, range.from), choice } }
      : { op: 'vote-range', payload: { titleId, ...range, choice } },
  );
}

/** The writes that put the viewer's votes on these episodes back as they are now. */
export function restoringWrites(titleId: string, episodes: readonly Episode[]): VoteWrite[] {
  return [...TAG_CHOICES, null].flatMap((choice) => {
    const numbers = episodes.filter(({ myVote }) => myVote === choice).map(({ number }) => number);
    return voteWrites(titleId, numbers, choice);
  });
}

/** Reads typed episodes, and refuses those that the server would. */
export function parseVotableRanges(text: string, episodes: readonly Episode[]): ParsedRanges {
  const parsed = parseRanges(text, episodes.length);
  const last = parsed.ranges?.at(-1)?.to;
  return last && !episodes[last - 1]?.aired
    ? { error: `Episode ${last} is not known to have aired.` }
    : parsed;
}

/** Why a vote on these episodes would do nothing, or is sure to be refused; null if neither. */
export function rangeVoteProblem(
  episodes: readonly Episode[],
  choice: TagChoice | null,
  isNewcomer: boolean,
): string | null {
  if (!episodes.length) return 'You have no votes on these episodes.';
  const dissent = episodes.filter(({ seed }) => isAgainstSeed(choice, seed)).length;
  return isNewcomer && dissent > NEWCOMER_DISSENT ? `${NEWCOMER_LIMIT} This would be ${dissent}.` : null;
}
