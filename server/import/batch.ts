import type { ImportStep } from '../../model/import/import.model.ts';

/** How many steps a job writes in one turn, before the next job's. */
const BATCH_SIZE = 500;

export interface Batch {
  size: number;
  /** An `ImportStep[]` as JSON, which crosses processes and enters the database without being walked. */
  steps: string;
}

export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}

export function batchesOf(steps: ImportStep[]): Batch[] {
  return chunksOf(steps, BATCH_SIZE).map((chunk) => ({ size: chunk.length, steps: JSON.stringify(chunk) }));
}
