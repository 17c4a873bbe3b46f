import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';

import { fitModel, type TrainingData } from './fit.ts';

const model = fitModel(workerData as TrainingData);
const bytes = model && new Uint8Array(serialize(model));
parentPort!.postMessage(bytes, bytes ? [bytes.buffer] : []);
