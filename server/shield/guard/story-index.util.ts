import { FUNCTION_TERMS, isOrdinary, spokenShare, wordsOf, type Word } from './words.util.ts';

/** A synopsis (episode 0) or an episode's name and summary. */
export interface Passage {
  titleId: string;
  episode: number;
  name: string | null;
  text: string | null;
}

/** A franchise's story text, searchable by term. It is the same for every viewer. */
export interface StoryIndex {
  /** In story order. */
  passages: readonly Passage[];
  /** For each term, the places in `passages` that hold it, rising. */
  postings: ReadonlyMap<string, readonly number[]>;
  /** The same for terms written as names, and for pairs of them ("red dragon"). */
  names: ReadonlyMap<string, readonly number[]>;
}

/** An index as one viewer stands in it. */
export interface Story {
  index: StoryIndex;
  /** For each passage, whether the viewer may read it. */
  watched: readonly boolean[];
}

/** Words in a typical summary, and how many summaries' worth of trust spoken English gets beside a show's own. */
const PASSAGE_WORDS = 35;
const PRIOR_PASSAGES = 20;
const RAREST_SHARE = 0.002;

/** Neighbouring capitalised words, which may be a name although neither is one alone. */
export function pairsOf(words: Word[]): string[] {
  return words.flatMap((word, position) => {
    const previous = words[position - 1];
    const isPair = word.isCapitalised && word.isJoined && previous?.isCapitalised;
    if (
      !isPair ||
      (previous.isOpening && FUNCTION_TERMS.has(previous.term) && !FUNCTION_TERMS.has(word.term))
    )
      return [];
    return [`${previous.term} ${word.term}`];
  });
}

function post(postings: Map<string, number[]>, key: string, place: number): void {
  const places = postings.get(key);
  if (!places) postings.set(key, [place]);
  else if (places.at(-1) !== place) places.push(place);
}

export function indexStory(passages: readonly Passage[]): StoryIndex {
  // Episode names are in title case, so there a capital letter does not make a name.
  const texts = passages.map(({ name, text }) => [
    ...wordsOf(name ?? '').map((word) => ({ ...word, isOpening: true })),
    ...wordsOf(text ?? ''),
  ]);
  const nameTerms = new Set<string>();
  for (const { term, isCapitalised, isOpening } of texts.flat())
    if (isCapitalised && (!isOpening || !isOrdinary(term))) nameTerms.add(term);

  const postings = new Map<string, number[]>();
  const names = new Map<string, number[]>();
  texts.forEach((words, place) => {
    for (const pair of pairsOf(words)) post(names, pair, place);
    for (const { term, isCapitalised } of words) {
      if (FUNCTION_TERMS.has(term)) continue;
      post(postings, term, place);
      if (isCapitalised && nameTerms.has(term)) post(names, term, place);
    }
  });
  return { passages, postings, names };
}

export const placesOf = ({ postings }: StoryIndex, term: string): readonly number[] =>
  postings.get(term) ?? [];

/** How much finding the term in a passage tells, in nats: little for a hero's name, much for "cathedral". */
export function weightOf(index: StoryIndex, term: string): number {
  const expected = Math.min(1, Math.max(RAREST_SHARE, spokenShare(term) * PASSAGE_WORDS));
  const share =
    (placesOf(index, term).length + expected * PRIOR_PASSAGES) / (index.passages.length + PRIOR_PASSAGES);
  return Math.log(1 + (1 - share) / share / 3);
}

/** The weight of the given terms that each passage holds, for the passages that hold any. */
export function matchesOf(index: StoryIndex, terms: Iterable<string>): Map<number, number> {
  const matches = new Map<number, number>();
  for (const term of new Set(terms)) {
    const weight = weightOf(index, term);
    for (const place of placesOf(index, term)) matches.set(place, (matches.get(place) ?? 0) + weight);
  }
  return matches;
}

/** The passages that hold a term of every group, parted into those the viewer may read and the rest. */
export function placesWith(
  { index, watched }: Story,
  ...groups: Iterable<string>[]
): { watched: number[]; later: number[] } {
  const [first = [], ...others] = groups.map(
    (terms) => new Set([...terms].flatMap((term) => placesOf(index, term))),
  );
  const places = [...first].filter((place) => others.every((group) => group.has(place)));
  return {
    watched: places.filter((place) => watched[place]),
    later: places.filter((place) => !watched[place]),
  };
}

/** The watched passages that bear on a text, best first. */
export function relevantPassages({ index, watched }: Story, text: string): Passage[] {
  const terms = wordsOf(text).map(({ term }) => term);
  return [...matchesOf(index, terms)]
    .filter(([place]) => watched[place])
    .sort(([placeA, a], [placeB, b]) => b - a || placeB - placeA)
    .map(([place]) => index.passages[place]!);
}
