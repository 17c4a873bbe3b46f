import type { Airing } from './season.model.ts';

export function describeEpisodes({ firstEpisode, lastEpisode }: Airing): string {
  if (firstEpisode === null) return 'New episode';
  if (firstEpisode !== lastEpisode) return `Episodes ${firstEpisode}–${lastEpisode}`;
  return firstEpisode === 1 ? 'Premiere' : `Episode ${firstEpisode}`;
}
