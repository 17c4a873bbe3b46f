import { stemmer } from 'stemmer';

import wordClasses from './word-classes.json' with { type: 'json' };

/** What stands in a message for a title, for a studio or actor, for another name, and for English that no example has. */
export const TITLE = 'TITLE';
export const CREDIT = 'CREDIT';
export const NAME = 'NAME';
export const WORD = 'WORD';

/** A pair of words counts for less than a word, since each is seen in few examples. */
const PAIR_WEIGHT = 0.6;

/** Of every message's features as a vector, so that a short one is learnt as firmly as a long one. */
const LENGTH = 4;

const CLASSES = new Map([
  [TITLE, '_title'],
  ...Object.entries(wordClasses).flatMap(([name, words]) =>
    words.split(' ').map((word): [string, string] => [stemmer(word), `_${name}`]),
  ),
]);

export const hasClass = (token: string): boolean => CLASSES.has(token);

/** The stems of a text that is in lower case but for its marks. Every number is 0. */
export function tokensOf(text: string): string[] {
  const spaced = text
    .replace(/n't\b/g, ' not')
    .replace(/'\w+/g, '')
    .replace(/\bep(?=s?\b)/g, 'episode')
    .replace(/\d+(?:st|nd|rd|th)\b/g, 'first')
    .replace(/\d+/g, ' 0 ');
  return (spaced.match(/[\p{L}0]+|[+/]/gu) ?? []).map((word) => (/^[A-Z]/.test(word) ? word : stemmer(word)));
}

/** A run of unknown words says no more than one of them does. */
export const withoutRepeats = (tokens: readonly string[]): string[] =>
  tokens.filter((token, at) => (token !== NAME && token !== WORD) || tokens[at - 1] !== token);

/** Each word and its class, each pair of neighbours, and the opening word with each later one. */
export function featuresOf(tokens: readonly string[]): Record<string, number> {
  const classes = tokens.map((token) => CLASSES.get(token) ?? token);
  const bounded = ['^', ...classes, '$'];
  const pairs = [
    ...bounded.slice(1).map((token, at) => `${bounded[at]} ${token}`),
    ...classes.slice(2).map((token) => `${classes[0]}~${token}`),
  ];
  const features: Record<string, number> = Object.fromEntries([
    // The library keeps features in a plain object, where "constructor" is taken.
    ...[...tokens, ...classes].map((token) => [`:${token}`, 1]),
    ...pairs.map((pair) => [pair, PAIR_WEIGHT]),
  ]);
  const scale = LENGTH / Math.hypot(...Object.values(features));
  for (const feature in features) features[feature] *= scale;
  return features;
}
