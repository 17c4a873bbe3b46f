import examples from './examples.json' with { type: 'json' };
import { tokensOf } from './features.ts';

export type AbilityName = keyof typeof examples;

const CHOICE = /\((.*?)\)/g;

/** "(log|mark) episode (3|4)" stands for two examples: the first choices together, and the second. */
function variantsOf(example: string): string[] {
  const count = Math.max(1, ...[...example.matchAll(CHOICE)].map(([, words]) => words.split('|').length));
  return Array.from({ length: count }, (_, at) =>
    example.replace(CHOICE, (_whole, words: string) => words.split('|')[at % words.split('|').length]),
  );
}

const marked = (text: string): string =>
  text.toLowerCase().replace(/\{(\w+)\}/g, (_whole, mark: string) => mark.toUpperCase());

/** Every example, as the text that a message becomes and as its tokens. */
export const EXAMPLES = Object.entries(examples).flatMap(([ability, written]) =>
  written
    .flatMap(variantsOf)
    .map(marked)
    .map((text) => ({ ability: ability as AbilityName, text, tokens: tokensOf(text) })),
);
