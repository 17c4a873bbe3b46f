import type { EpisodeRange, Tag, TaggedEpisode } from './episode.model.ts';
import { formatRanges, rangesOf } from './episode-range.util.ts';
import { isWorthWatching } from './tag.util.ts';

type Tagged = Pick<TaggedEpisode, 'number' | 'tag'>;

export const rangesTagged = (episodes: readonly Tagged[], tag: Tag): EpisodeRange[] =>
  rangesOf(episodes.filter((episode) => episode.tag === tag).map(({ number }) => number));

export function countTags(episodes: readonly Tagged[]): Record<Tag, number> {
  const counts = { canon: 0, mixed: 0, filler: 0, unknown: 0 };
  for (const { tag } of episodes) counts[tag]++;
  return counts;
}

/** "41% filler". It never rounds to none or all, and claims nothing of untagged episodes. */
export function describeFillerShare(episodes: readonly Tagged[]): string {
  const { filler, unknown } = countTags(episodes);
  if (unknown === episodes.length) return 'No tags yet';
  if (!filler) return unknown ? 'No filler known' : 'No filler';
  if (filler === episodes.length) return 'All filler';
  return `${Math.min(99, Math.max(1, Math.round((100 * filler) / episodes.length)))}% filler`;
}

/** The filler that is still ahead of the viewer. */
export const fillerAhead = (episodes: readonly Tagged[], progress: number): EpisodeRange[] =>
  rangesTagged(episodes.slice(progress), 'filler');

/** The aired filler that starts with the next episode, if any does. Mixed and Unknown are never skipped. */
export function fillerToSkip(
  episodes: readonly (Tagged & Pick<TaggedEpisode, 'aired'>)[],
  progress: number,
): EpisodeRange | null {
  const [first] = fillerAhead(
    episodes.filter(({ aired }) => aired),
    progress,
  );
  return first?.from === progress + 1 ? first : null;
}

/** What a skip past `range` leads to. It stops at Mixed and Unknown episodes too, which are not canon. */
export function describeSkip(episodes: readonly Tagged[], range: EpisodeRange): string {
  const next = episodes.at(range.to);
  if (!next) return 'Skip to the end';
  return next.tag === 'canon' ? 'Skip to next canon' : `Skip to episode ${next.number}`;
}

/** The filler among some episodes that viewers say is worth watching, as "101, 105–106"; empty for none. */
export const worthWatchingIn = (episodes: readonly TaggedEpisode[]): string =>
  formatRanges(rangesOf(episodes.filter(isWorthWatching).map(({ number }) => number)));
