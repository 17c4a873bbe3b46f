import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { NeuralNetwork } from '@nlpjs/neural';

import { EXAMPLES, type AbilityName } from './examples.ts';
import { featuresOf, hasClass, NAME, tokensOf } from './features.ts';

export interface Guess {
  ability: AbilityName;
  /** From 0 to about 1. */
  score: number;
}

const VOCABULARY = new Set(EXAMPLES.flatMap(({ tokens }) => tokens));
const PHRASES = EXAMPLES.map(({ tokens }) => ` ${tokens.join(' ')} `).join('|');
const isKnown = (token: string): boolean => VOCABULARY.has(token) || hasClass(token);

/** Whether viewers ask with these very words, as they do with "another" and "the last". */
export function isAskingPhrase(phrase: string): boolean {
  const tokens = tokensOf(phrase);
  return tokens.length > 1 ? PHRASES.includes(` ${tokens.join(' ')} `) : tokens.every(isKnown);
}

async function train(): Promise<NeuralNetwork> {
  const [weights] = await once(new Worker(new URL('./train.worker.ts', import.meta.url)), 'message');
  const network = new NeuralNetwork();
  network.fromJSON(weights);
  return network;
}

const network = await train();

/** What a marked message may ask for, likeliest first. */
export function classify(text: string): Guess[] {
  const tokens = tokensOf(text).map((token) => (isKnown(token) ? token : NAME));
  const joined = tokens.filter((token, at) => token !== NAME || tokens[at - 1] !== NAME);
  return Object.entries(network.run(featuresOf(joined)))
    .map(([ability, score]) => ({ ability: ability as AbilityName, score }))
    .sort((a, b) => b.score - a.score);
}
