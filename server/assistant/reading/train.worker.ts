import { createHash } from 'node:crypto';
import { parentPort } from 'node:worker_threads';

import { NeuralNetwork } from '@nlpjs/neural';

import { EXAMPLES, isCommon } from './examples.ts';
import { featuresOf, NAME, withoutRepeats, WORD } from './features.ts';

const corpus = EXAMPLES.flatMap(({ ability, text, tokens }) => {
  const hash = createHash('sha1').update(text).digest();
  // Viewers use words that no example has, and a character may be called Ace.
  const vague = tokens.map((token) => (isCommon(token) && (token !== NAME || hash[8] % 2) ? token : WORD));
  const forms = vague.includes(WORD) ? [tokens, withoutRepeats(vague)] : [tokens];
  return forms.map((form, at) => ({
    turn: hash.readUInt32BE(4 * at),
    input: featuresOf(form),
    output: { [ability]: 1 },
  }));
});
// The examples stand by ability. Learnt in that order, the last ability would outweigh the first.
corpus.sort((a, b) => a.turn - b.turn);

const network = new NeuralNetwork({ iterations: 8, learningRate: 0.08, momentum: 0, alpha: 0.3 });
network.train(corpus);
parentPort?.postMessage(network.toJSON());
