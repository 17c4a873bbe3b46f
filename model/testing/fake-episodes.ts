import type { Episode } from '../tags/episode.model.ts';
import { plainEpisode } from '../tags/episode.util.ts';

const SEEDS = { c: 'canon', m: 'mixed', f: 'filler', u: null } as const;

/** Episodes of `mal-1`, 24 minutes each, seeded by letter: "ccfu" is canon, canon, filler, unknown. */
export function fakeEpisodes(letters: string): Episode[] {
  return [...letters].map((letter, index) => {
    const seed = SEEDS[letter as keyof typeof SEEDS];
    const number = index + 1;
    return {
      ...plainEpisode({ format: 'tv', episodeMinutes: 24 }, number),
      id: `mal-1:${number}`,
      name: `Name ${number}`,
      summary: null,
      myVote: null,
      myMark: false,
      seed,
      tag: seed ?? 'unknown',
    };
  });
}
