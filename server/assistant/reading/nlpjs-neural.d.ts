declare module '@nlpjs/neural' {
  type Values = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings?: { iterations?: number; learningRate?: number; momentum: number; alpha: number });
    train(corpus: { input: Values; output: Values }[]): unknown;
    /** The same object each time. */
    run(input: Values): Values;
    toJSON(): object;
    fromJSON(json: object): void;
  }
}
