/** One hidden layer of rectified units, which turns a candidate's features into its score. */
export interface Network {
  /** Each feature's mean and spread in training. */
  means: Float32Array;
  spreads: Float32Array;
  /** For each unit: a weight for each feature, its bias, and its weight in the score. */
  weights: Float32Array;
}

export const UNITS = 24;
/** A viewer unlike any in training must not push the network far outside what it knows. */
const MAX_SPREADS = 5;

/** Centres and scales rows of features, in place. */
export function standardize({ means, spreads }: Network, features: Float32Array): Float32Array {
  for (let row = 0; row < features.length; row += means.length) {
    for (let input = 0; input < means.length; input++) {
      const distance = (features[row + input] - means[input]) / spreads[input];
      features[row + input] = Math.max(-MAX_SPREADS, Math.min(MAX_SPREADS, distance));
    }
  }
  return features;
}

/** A score for each row of standardized features. Training passes `activations` to keep the units' values. */
export function scoreRows(
  network: Network,
  features: Float32Array,
  activations?: Float32Array,
): Float32Array {
  const { weights } = network;
  const inputs = network.means.length;
  const scores = new Float32Array(features.length / inputs);
  for (let row = 0; row < scores.length; row++) {
    for (let unit = 0; unit < UNITS; unit++) {
      const start = unit * (inputs + 2);
      let sum = weights[start + inputs];
      for (let input = 0; input < inputs; input++)
        sum += weights[start + input] * features[row * inputs + input];
      const activation = sum > 0 ? sum : 0;
      scores[row] += activation * weights[start + inputs + 1];
      if (activations) activations[row * UNITS + unit] = activation;
    }
  }
  return scores;
}
