import nlp from 'compromise/one';

/** Each is a slice of the text, as it stands there. */
export const sentencesOf = (text: string): string[] =>
  (nlp.tokenize(text).out('array') as string[]).filter((sentence) => text.includes(sentence));
