import examples from './examples.json' with { type: 'json' };
import { hasClass, tokensOf } from './features.ts';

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

/** In how many examples each token stands. */
export const USES: ReadonlyMap<string, number> = new Map(
  [
    ...Map.groupBy(
      EXAMPLES.flatMap(({ tokens }) => [...new Set(tokens)]),
      (token) => token,
    ),
  ].map(([token, all]) => [token, all.length]),
);

/** A word that few examples have is more likely a part of a name or a subject than of the asking. */
export const isCommon = (token: string): boolean => (USES.get(token) ?? 0) >= 3 || hasClass(token);
