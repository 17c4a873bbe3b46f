import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { NeuralNetwork } from '@nlpjs/neural';

import { isOrdinary } from '../../shield/guard/words.util.ts';
import { EXAMPLES, isCommon, USES, type AbilityName } from './examples.ts';
import { featuresOf, hasClass, NAME, tokensOf, withoutRepeats, WORD } from './features.ts';

export interface Guess {
  ability: AbilityName;
  /** From 0 to about 1. */
  score: number;
}

const PHRASES = EXAMPLES.map(({ tokens }) => ` ${tokens.join(' ')} `).join('|');
const isKnown = (token: string): boolean => USES.has(token) || hasClass(token);

/** Whether viewers ask with these very words, as they do with "another" and "the last". */
export function isAskingPhrase(phrase: string): boolean {
  const tokens = tokensOf(phrase);
  return tokens.length > 1 ? PHRASES.includes(` ${tokens.join(' ')} `) : tokens.every(isCommon);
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
  const tokens = tokensOf(text).map((token) => (isKnown(token) ? token : isOrdinary(token) ? WORD : NAME));
  return Object.entries(network.run(featuresOf(withoutRepeats(tokens))))
    .map(([ability, score]) => ({ ability: ability as AbilityName, score }))
    .sort((a, b) => b.score - a.score);
}
