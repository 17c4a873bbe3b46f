import type { EpisodeRange, Tag, TaggedEpisode } from '../../model/tags/episode.model.ts';
import { numbersOf } from '../../model/tags/episode-range.util.ts';
import { resolveTag } from '../../model/tags/tag.util.ts';

export interface SeedPreview {
  episodes: TaggedEpisode[];
  /** Episodes whose tag changes. */
  retagged: number[];
  /** Episodes that take the seed, but where the votes decide otherwise. */
  outvoted: number[];
}

/** What seeding some ranges would do. */
export function previewSeeds(
  before: readonly TaggedEpisode[],
  ranges: EpisodeRange[],
  tag: Tag,
): SeedPreview {
  const seed = tag === 'unknown' ? null : tag;
  const chosen = new Set(ranges.flatMap(numbersOf));
  const episodes = before.map((episode) =>
    chosen.has(episode.number) ? { ...episode, seed, tag: resolveTag(episode.votes, seed) } : episode,
  );
  const numbersWhere = (test: (episode: TaggedEpisode) => boolean): number[] =>
    episodes.filter((episode) => chosen.has(episode.number) && test(episode)).map(({ number }) => number);
  return {
    episodes,
    retagged: numbersWhere((episode) => episode.tag !== before[episode.number - 1]?.tag),
    outvoted: numbersWhere((episode) => episode.tag !== tag),
  };
}
