import { createHash } from 'node:crypto';
import { parentPort } from 'node:worker_threads';

import { NeuralNetwork } from '@nlpjs/neural';

import { EXAMPLES } from './examples.ts';
import { featuresOf } from './features.ts';

// The examples stand by ability. Learnt in that order, the last ability would outweigh the first.
const corpus = EXAMPLES.map(({ ability, text, tokens }) => ({
  turn: createHash('sha1').update(text).digest().readUInt32BE(),
  input: featuresOf(tokens),
  output: { [ability]: 1 },
})).sort((a, b) => a.turn - b.turn);

const network = new NeuralNetwork({ iterations: 12, learningRate: 0.15 });
network.train(corpus);
parentPort?.postMessage(network.toJSON());
