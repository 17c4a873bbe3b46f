import { Readable } from 'node:stream';

import { z } from 'zod';

import type { Steps } from '../steps.ts';

const ITEMS_PER_PIECE = 30;
const MANY_ITEMS = 300;

/** A long text, as the bytes of a few items at a time. */
export function* piecesOf<Item>(
  items: readonly Item[],
  write: (some: Item[]) => string,
  separator = '',
): Steps<Buffer[]> {
  const pieces: Buffer[] = [];
  for (let start = 0; start < items.length; start += ITEMS_PER_PIECE) {
    pieces.push(Buffer.from((start ? separator : '') + write(items.slice(start, start + ITEMS_PER_PIECE))));
    yield;
  }
  return pieces;
}

/** A stream, since joining megabytes would hold up others. */
export const enclosed = (before: string, pieces: Buffer[], after: string): Readable =>
  Readable.from([Buffer.from(before), ...pieces, Buffer.from(after)], { objectMode: false });

const isLong = (field: unknown, value: unknown): boolean =>
  field instanceof z.ZodArray && Array.isArray(value) && value.length > MANY_ITEMS;

function* jsonOf(schema: z.ZodObject, answer: Record<string, unknown>, name: string): Steps<Readable> {
  const list = z.array((schema.shape[name] as z.ZodArray).element);
  const write = (some: unknown[]): string => JSON.stringify(list.encode(some)).slice(1, -1);
  const pieces = yield* piecesOf(answer[name] as unknown[], write, ',');
  const { [name]: _long, ...rest } = schema.encode({ ...answer, [name]: [] });
  const emptied = JSON.stringify({ ...rest, [name]: [] });
  return enclosed(emptied.slice(0, -2), pieces, ']}');
}

/** For an answer that holds a long list, the steps that strip it to its schema and write it as JSON. */
export function longJsonOf(schema: unknown, answer: unknown): Steps<Readable> | undefined {
  if (!(schema instanceof z.ZodObject)) return undefined;
  const fields = answer as Record<string, unknown>;
  const name = Object.keys(schema.shape).find((key) => isLong(schema.shape[key], fields[key]));
  return name === undefined ? undefined : jsonOf(schema, fields, name);
}
