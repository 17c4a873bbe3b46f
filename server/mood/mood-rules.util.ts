import type { Mood } from '../../model/mood/mood.model.ts';

interface MoodRule {
  /** The genres that speak for the mood, the most telling first: how much, and what a comment calls it. */
  suits: Record<string, [weight: number, appeal: string]>;
  /** How much each of these speaks against it. */
  clashes: Record<string, number>;
  never: string[];
  openings: string[];
}

const GRIM = ['Horror', 'Gore'];

export const MOOD_RULES: Record<Mood, MoodRule> = {
  cozy: {
    suits: {
      Iyashikei: [3, 'soothing pace'],
      CGDCT: [2, 'easy friendships'],
      'Slice of Life': [2, 'small everyday moments'],
      Gourmet: [1, 'good food'],
      Childcare: [1, 'family warmth'],
      Pets: [1, 'animal company'],
    },
    clashes: { Action: 2, Ecchi: 2, Military: 2, Drama: 1, Mystery: 1 },
    never: [...GRIM, 'Suspense', 'Thriller', 'Psychological', 'Survival'],
    openings: ['Get a blanket and something warm to drink.', 'Time to slow down.', 'Settle in.'],
  },
  hype: {
    suits: {
      Sports: [2, 'competitive fire'],
      Action: [2, 'action'],
      'Martial Arts': [1, 'martial arts'],
      'Super Power': [1, 'outsized powers'],
      Racing: [1, 'speed'],
      Mecha: [1, 'giant machines'],
      Adventure: [1, 'sense of adventure'],
    },
    clashes: { 'Slice of Life': 2, Psychological: 1, Romance: 1, Horror: 1 },
    never: ['Iyashikei'],
    openings: ['Turn the volume up.', 'You may not stay seated for this.', "Let's get your pulse going."],
  },
  sad: {
    suits: { Drama: [2, 'heartfelt drama'], Romance: [0.5, 'romance'] },
    clashes: { Action: 1.5, Comedy: 1, Sports: 1, Suspense: 1, Mecha: 1, Mystery: 1, Harem: 1, Horror: 1 },
    never: ['Ecchi', 'Parody', 'Gag Humor'],
    openings: ['Some days call for a story with feeling.', 'Go easy on yourself today.', 'Let it all out.'],
  },
  funny: {
    suits: { 'Gag Humor': [2, 'rapid-fire gags'], Parody: [2, 'send-ups'], Comedy: [2, 'sense of humour'] },
    clashes: { Drama: 1, Action: 1, Mystery: 1, Psychological: 1, Suspense: 1, Ecchi: 0.5 },
    never: GRIM,
    openings: ['You could use a laugh.', "Don't take today too seriously.", 'Keep it light.'],
  },
  dark: {
    suits: {
      Horror: [2, 'creeping dread'],
      Gore: [2, 'brutal edge'],
      Thriller: [2, 'thrills'],
      Suspense: [1, 'tension'],
      Psychological: [1, 'mind games'],
      Survival: [1, 'high stakes'],
      'Organized Crime': [1, 'criminal underworld'],
    },
    clashes: { Comedy: 1.5, Ecchi: 1 },
    never: ['Kids', 'Iyashikei', 'CGDCT', 'Gag Humor'],
    openings: ['Lights off.', 'Into the shadows, then.', 'Best saved for after sunset.'],
  },
  thoughtful: {
    suits: {
      Psychological: [2, 'psychological depth'],
      'Avant Garde': [2, 'daring style'],
      Mystery: [1.5, 'puzzles'],
      'Sci-Fi': [1, 'big what-ifs'],
      Detective: [1, 'detective work'],
      // Naming this genre could give a twist away.
      'Time Travel': [1, 'intricate plotting'],
      Drama: [0.5, 'human drama'],
    },
    clashes: { Action: 1, Comedy: 1, Gore: 1, Horror: 1 },
    never: ['Ecchi', 'Gag Humor', 'Kids'],
    openings: [
      'Put your phone away for this one.',
      'Something to mull over.',
      'Give it your full attention.',
    ],
  },
};
