import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';

import { fitModel, type TrainingData } from './fit.ts';

const model = fitModel(workerData as TrainingData);
parentPort!.postMessage(model && serialize(model));
