import nlp from 'compromise/two';

/** A possible end of a sentence with the start of the next. Until one shows, the splitter need not run. */
const BOUNDARY = /[.!?…]["'”’)*_]*\s+\S|\n\s*\S/;

/** A model that loops may never end its sentence, and reading one takes more than linear time. */
export const LONGEST_SENTENCE = 600;

export const sentencesOf = (text: string): string[] => nlp.tokenize(text).out('array');

/**
 * Parts streamed text into its whole sentences and the rest. Each sentence keeps the space before it, so
 * joining them gives the text back.
 */
export function takeSentences(text: string): { sentences: string[]; rest: string } {
  const sentences: string[] = [];
  let rest = text;
  for (const sentence of BOUNDARY.test(text) ? sentencesOf(text).slice(0, -1) : []) {
    const start = rest.indexOf(sentence);
    if (start < 0) break;
    sentences.push(rest.slice(0, start + sentence.length));
    rest = rest.slice(start + sentence.length);
  }
  return rest.length > LONGEST_SENTENCE ? { sentences: [...sentences, rest], rest: '' } : { sentences, rest };
}
