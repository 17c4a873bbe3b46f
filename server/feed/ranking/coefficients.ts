// `npm run bench -- feed-fit` fits these on the ratings files, and prints them.

/** What each signal adds to the logarithm of a title's appeal. The signals are described in `signals.ts`. */
export const APPEAL = {
  fame: 1.02,
  mainstream: 0.32,
  standards: 0.79,
  pickiness: 0.79,
  genre: 1,
  studio: 0.87,
  voiceActor: 1.08,
  film: 0.69,
  era: 0.86,
  pairs: 1.41,
};

/** How appeal and the co-watch model add up to a chance; see `chanceOf`. */
export const BLEND = {
  /** The weight of appeal where the model knows nothing of a title, and where both it and fans' pairs know it well. */
  blindAppeal: 0.33,
  pairedAppeal: 0.15,
  /** The model is trusted on a title once about this many of its lists are recent enough to hold it. */
  listsToTrust: 1200,
  /** A model of so few lists is noisy, and counts half. */
  listsToHalve: 45,
  /** A short list is mostly what its owner has not told us yet, so the most-watched titles stand in for the rest. */
  untold: 0.6,
  /** Powers that favour the less known, and the better liked, among the model's titles. */
  rarity: 0.15,
  liking: 0.5,
};
export type Blend = typeof BLEND;

/** What each signal adds to the likeness of two titles. The signals are described in `likeness.ts`. */
export const LIKENESS = {
  fame: 0.24,
  genre: 4.48,
  studio: 0.71,
  voiceActor: 0.89,
  yearGap: -1.28,
  sameFormat: 0.24,
  pairs: 1.34,
  coWatch: 1.24,
};
