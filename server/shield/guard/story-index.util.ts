import { FUNCTION_TERMS, isOrdinary, spokenShare, wordsOf } from './words.util.ts';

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
  /** The terms that the summaries write as names. */
  names: ReadonlySet<string>;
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

/** Takes passages in story order, so that a long series can be indexed a part at a time. */
export class StoryIndexer implements StoryIndex {
  readonly passages: Passage[] = [];
  readonly postings = new Map<string, number[]>();
  readonly names = new Set<string>();

  add(passages: readonly Passage[]): this {
    for (const passage of passages) {
      const place = this.passages.push(passage) - 1;
      // Episode names are in title case, so there a capital letter does not make a name.
      const heading = wordsOf(passage.name ?? '').map((word) => ({ ...word, isOpening: true }));
      for (const { term, isCapitalised, isOpening } of [...heading, ...wordsOf(passage.text ?? '')]) {
        if (FUNCTION_TERMS.has(term)) continue;
        if (isCapitalised && (!isOpening || !isOrdinary(term))) this.names.add(term);
        const places = this.postings.get(term);
        if (!places) this.postings.set(term, [place]);
        else if (places.at(-1) !== place) places.push(place);
      }
    }
    return this;
  }
}

export const placesOf = ({ postings }: StoryIndex, term: string): readonly number[] =>
  postings.get(term) ?? [];

export const watchedPlacesOf = ({ index, watched }: Story, term: string): number[] =>
  placesOf(index, term).filter((place) => watched[place]);

/** Whether the story has the term only past where the viewer is. */
export const liesAhead = (story: Story, term: string): boolean =>
  placesOf(story.index, term).length > 0 && !watchedPlacesOf(story, term).length;

/**
 * How much finding a term in a watched passage tells, in nats: little for a hero's name, much for "cathedral".
 * Later passages do not count, so they have no say in what is found.
 */
export function weigherOf(story: Story): (term: string) => number {
  const passages = story.watched.filter(Boolean).length;
  return (term) => {
    const expected = Math.min(0.9, Math.max(RAREST_SHARE, spokenShare(term) * PASSAGE_WORDS));
    const share =
      (watchedPlacesOf(story, term).length + expected * PRIOR_PASSAGES) / (passages + PRIOR_PASSAGES);
    return Math.log(1 + (1 - share) / share / 3);
  };
}

export interface Match {
  passage: Passage;
  place: number;
  weight: number;
  /** Which of the asked meanings it holds, by their position. */
  held: number[];
}

/** The watched passages that hold any of some meanings, best first, then in story order. A meaning is its synonyms. */
export function matchesOf(story: Story, meanings: readonly (readonly string[])[]): Match[] {
  const weigh = weigherOf(story);
  const matches = new Map<number, Match>();
  for (const [position, terms] of meanings.entries()) {
    const weight = Math.min(...terms.map(weigh));
    for (const place of new Set(terms.flatMap((term) => watchedPlacesOf(story, term)))) {
      const match = matches.get(place) ?? {
        passage: story.index.passages[place],
        place,
        weight: 0,
        held: [],
      };
      match.weight += weight;
      match.held.push(position);
      matches.set(place, match);
    }
  }
  return [...matches.values()].sort((a, b) => b.weight - a.weight || a.place - b.place);
}
