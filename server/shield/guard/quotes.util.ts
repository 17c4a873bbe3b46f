import { sentencesOf } from './sentences.util.ts';
import { matchesOf, weigherOf, type Passage, type Story } from './story-index.util.ts';
import { termsIn } from './words.util.ts';

const CANDIDATE_PASSAGES = 12;
/** A reply may be made up, so the question's own words count for more. */
const ASKED_WEIGHT = 5;
const MOST_QUOTES = 4;
/** What a quote's heading takes, beside the episode's name. */
const HEADING_LENGTH = 20;
/** The weight of new words, in nats, that a sentence must bring to be quoted. */
const LEAST_GAIN = 0.3;
/** The share of the best passage's weight from which another is as good a source. */
const NEAR_BEST = 0.35;

interface Candidate {
  place: number;
  position: number;
  sentence: string;
  terms: Set<string>;
}

/** Joins sentences of one passage, marking what is left out between them. */
const excerptOf = (sentences: Candidate[]): string =>
  sentences
    .map(({ position, sentence }, at) =>
      at && sentences[at - 1].position < position - 1 ? `… ${sentence}` : sentence,
    )
    .join(' ');

/** The watched sentences that between them hold most of a question's and a reply's terms, as passages in story order. */
export function quotesFor(
  story: Story,
  asked: readonly string[],
  told: readonly string[],
  mostCharacters: number,
): Passage[] {
  const weigh = weigherOf(story);
  const wanted = new Map(
    [...told, ...asked].map((term) => [term, weigh(term) * (asked.includes(term) ? ASKED_WEIGHT : 1)]),
  );
  const matches = matchesOf(
    story,
    [...wanted.keys()].map((term) => [term]),
  );
  const candidates = matches.slice(0, CANDIDATE_PASSAGES).flatMap(({ passage, place, weight }) =>
    sentencesOf(passage.text ?? '').map((sentence, position) => ({
      place,
      position,
      sentence,
      terms: new Set(termsIn(`${passage.name ?? ''}. ${sentence}`)),
      // Between equals, the sentence from the passage that matches best as a whole.
      lead: weight / 100,
    })),
  );

  const chosen: Candidate[] = [];
  let room = mostCharacters;
  const costOf = ({ place, sentence }: Candidate): number => {
    if (chosen.some((other) => other.place === place)) return sentence.length + 3;
    if (new Set(chosen.map((other) => other.place)).size === MOST_QUOTES) return Infinity;
    return sentence.length + HEADING_LENGTH + (story.index.passages[place].name?.length ?? 0);
  };
  const gainOf = ({ terms }: Candidate): number =>
    [...wanted].reduce((gain, [term, weight]) => gain + (terms.has(term) ? weight : 0), 0);
  for (;;) {
    const [best] = candidates
      .filter(
        (candidate) => costOf(candidate) <= room && gainOf(candidate) >= (chosen.length ? LEAST_GAIN : 0.01),
      )
      .sort((a, b) => gainOf(b) + b.lead - gainOf(a) - a.lead);
    if (!best) break;
    room -= costOf(best);
    chosen.push(best);
    for (const term of best.terms) wanted.delete(term);
  }
  // What room is left goes to the rest of the best passages, since a sentence reads better among its own.
  const best = new Set(
    [...chosen, ...candidates.filter(({ lead }) => lead >= candidates[0].lead * NEAR_BEST)].map(
      ({ place }) => place,
    ),
  );
  for (const place of best) {
    for (const candidate of candidates.filter((other) => other.place === place && !chosen.includes(other))) {
      if (costOf(candidate) > room) break;
      room -= costOf(candidate);
      chosen.push(candidate);
    }
  }
  chosen.sort((a, b) => a.place - b.place || a.position - b.position);
  return [...Map.groupBy(chosen, ({ place }) => place)].map(([place, sentences]) => ({
    ...story.index.passages[place],
    text: excerptOf(sentences),
  }));
}
