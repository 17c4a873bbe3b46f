import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Real data, which may stand beside the checkout but is never part of it. */
export const SHARED = join(import.meta.dirname, '../../../shared');
export const REAL_CATALOG = join(SHARED, 'data/catalog');

/** Options for a test that needs the real data. */
export const needsRealData = { skip: !existsSync(REAL_CATALOG) && 'the real data is not here' };

export function readJsonLines(path: string): any[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
