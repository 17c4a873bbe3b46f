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
  /** The weight of appeal beside a model that knows a title well, and what is added where it knows nothing. */
  appeal: 0.03,
  blindAppeal: 0.18,
  /** The model is trusted on a title once about this many of its lists are recent enough to hold it. */
  listsToTrust: 1200,
  /** A short list is mostly what its owner has not told us yet, so the most-watched titles stand in for the rest. */
  untold: 0.6,
  /** Powers that favour the less watched, and the better liked, among the model's titles. */
  rarity: 0.1,
  liking: 0.5,
};
export type Blend = typeof BLEND;

/** What each signal adds to the likeness of two titles. The signals are described in `likeness.ts`. */
export const LIKENESS = {
  fame: 0.6,
  fameGap: -0.2,
  genre: 3,
  studio: 1,
  voiceActor: 1,
  yearGap: -0.5,
  sameFormat: 0.5,
  pairs: 0.7,
  coWatch: 0.5,
};
