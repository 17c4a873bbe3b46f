import { scoreRows, standardize, UNITS, type Network } from './network.ts';
import { shuffled } from './random.ts';

/** One viewer's candidates. A target is above 0 for each that the viewer liked. */
export interface Example {
  features: Float32Array;
  targets: number[];
}

const EPOCHS = 3;
const BATCH = 16;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.02;

function startingNetwork(examples: Example[], random: () => number): Network {
  const inputs = examples[0].features.length / examples[0].targets.length;
  const [sums, squares] = [new Float64Array(inputs), new Float64Array(inputs)];
  let rows = 0;
  for (const { features, targets } of examples) {
    rows += targets.length;
    for (let index = 0; index < features.length; index++) {
      sums[index % inputs] += features[index];
      squares[index % inputs] += features[index] ** 2;
    }
  }
  const means = Float32Array.from(sums, (sum) => sum / rows);
  const spreads = means.map(
    (mean, input) => Math.sqrt(Math.max(0, squares[input] / rows - mean ** 2)) + 0.001,
  );
  const weights = new Float32Array(UNITS * (inputs + 2)).map(() => (random() - 0.5) * 0.5);
  return { means, spreads, weights };
}

/** Adds one example's gradient of the softmax cross-entropy over its candidates. */
function addGradient(network: Network, { features, targets }: Example, gradient: Float64Array): void {
  const inputs = network.means.length;
  const activations = new Float32Array(targets.length * UNITS);
  const scores = scoreRows(network, features, activations);
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const scale = targets.reduce((sum, target) => sum + target) / odds.reduce((sum, value) => sum + value);
  for (let row = 0; row < targets.length; row++) {
    const error = odds[row] * scale - targets[row];
    for (let unit = 0; unit < UNITS; unit++) {
      const activation = activations[row * UNITS + unit];
      if (activation === 0) continue;
      const start = unit * (inputs + 2);
      const unitError = error * network.weights[start + inputs + 1];
      for (let input = 0; input < inputs; input++)
        gradient[start + input] += unitError * features[row * inputs + input];
      gradient[start + inputs] += unitError;
      gradient[start + inputs + 1] += error * activation;
    }
  }
}

/** Trains with Adam, at a rate that falls to nothing. It standardizes the examples in place. */
export function fitNetwork(examples: Example[], random: () => number): Network {
  const network = startingNetwork(examples, random);
  for (const { features } of examples) standardize(network, features);
  const { weights } = network;
  const [momentum, variance] = [new Float64Array(weights.length), new Float64Array(weights.length)];
  const order = Array.from({ length: EPOCHS }, () => shuffled(examples, random)).flat();
  for (let start = 0; start < order.length; start += BATCH) {
    const gradient = new Float64Array(weights.length);
    for (const example of order.slice(start, start + BATCH)) addGradient(network, example, gradient);
    const rate = LEARNING_RATE * (1 - start / order.length);
    gradient.forEach((slope, index) => {
      momentum[index] += 0.1 * (slope - momentum[index]);
      variance[index] += 0.01 * (slope * slope - variance[index]);
      weights[index] -=
        rate * (momentum[index] / (Math.sqrt(variance[index]) + 1e-8) + WEIGHT_DECAY * weights[index]);
    });
  }
  return network;
}
