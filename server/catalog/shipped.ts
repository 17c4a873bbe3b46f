// The paths and arcs that come with the app. They name titles by MyAnimeList id, so they fit any catalogue.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { chapterNameSchema, stepSchema } from '../../model/paths/path.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import { parseShippedPath, type ShippedPath } from './shipped-path.ts';

const STARTER = join(import.meta.dirname, '../../starter');

const arcSchema = stepSchema
  .pick({ from: true, to: true })
  .extend({ malId: z.int(), name: chapterNameSchema });

/** A stretch of a long show. Its name is story text, which only the shield gives out. */
export interface ShippedArc {
  from: number;
  /** Null while it is still running. */
  to: number | null;
  label: { shipped: string };
}

export interface Shipped {
  paths: readonly ShippedPath[];
  /** By title id, in order. */
  arcs: ReadonlyMap<string, ShippedArc[]>;
}

export function parseShipped(paths: readonly unknown[] = [], arcs: readonly unknown[] = []): Shipped {
  const byTitle = Map.groupBy(z.array(arcSchema).parse(arcs), ({ malId }) => titleIdOf(malId));
  return {
    paths: paths.map(parseShippedPath),
    arcs: new Map(
      [...byTitle].map(([id, own]) => [
        id,
        own.map(({ from, to, name }) => ({ from, to, label: { shipped: name } })),
      ]),
    ),
  };
}

export function readShipped(): Shipped {
  const read = (pattern: string): string[] =>
    globSync(pattern, { cwd: STARTER })
      .sort()
      .map((file) => readFileSync(join(STARTER, file), 'utf8'));
  const parse = (texts: string[]): unknown[] => texts.map((text) => JSON.parse(text));
  return parseShipped(
    parse(read('paths/*.json')),
    parse(read('arcs.jsonl').flatMap((text) => text.trim().split('\n'))),
  );
}
