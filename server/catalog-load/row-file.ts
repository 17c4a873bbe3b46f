import { createReadStream, statSync, type ReadStream } from 'node:fs';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';

import type { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';

export interface Progress {
  file: string;
  rows: number;
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

export interface RowListener {
  onProgress: (progress: Progress) => void;
  onBadRow: (report: string) => void;
}

export interface Lined<Row> {
  line: number;
  row: Row;
}

const BATCH_ROWS = 1000;
const utf8 = new TextDecoder('utf-8', { fatal: true });

const isEmpty = (value: unknown): boolean => value === null || value === '';

/** Exports from data tools write a missing value as null or as empty text. */
function withoutEmptyFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, field]) => !isEmpty(field)));
}

/** One file of a catalogue folder, read as a stream. */
export class RowFile {
  readonly name: string;
  readonly path: string;
  readonly #listener: RowListener;

  constructor(path: string, listener: RowListener) {
    this.name = basename(path);
    this.path = path;
    this.#listener = listener;
  }

  /** The same file, for a second reading that reports nothing twice. */
  quietly(): RowFile {
    return new RowFile(this.path, { onProgress: () => undefined, onBadRow: () => undefined });
  }

  refuse(line: number, cause: string): void {
    this.#listener.onBadRow(`${this.name} line ${line}: ${cause}`);
  }

  /** Tells how far `input` has come; without one, that the file is read. */
  report(rows: number, input?: ReadStream): void {
    const share = input ? Math.min(0.99, input.bytesRead / statSync(this.path).size) : 1;
    this.#listener.onProgress({ file: this.name, rows, share });
  }

  /** The valid rows, in batches. */
  async *jsonLines<Row>(schema: z.ZodType<Row>): AsyncGenerator<Lined<Row>[]> {
    // Read as bytes, because readline would also end a line at U+2028, which JSON allows in text.
    const input = createReadStream(this.path, 'latin1');
    let batch: Lined<Row>[] = [];
    let rows = 0;
    try {
      for await (const { line, row } of this.#jsonValues(input)) {
        const parsed = schema.safeParse(row);
        if (parsed.success) batch.push({ line, row: parsed.data });
        else this.refuse(line, describeIssues(parsed.error));
        if (++rows % BATCH_ROWS > 0) continue;
        yield batch;
        batch = [];
        this.report(rows, input);
      }
    } finally {
      input.destroy();
    }
    yield batch;
    this.report(rows);
  }

  async *#jsonValues(input: ReadStream): AsyncGenerator<Lined<unknown>> {
    let line = 0;
    for await (const bytes of createInterface({ input, crlfDelay: Infinity })) {
      line++;
      try {
        const json = utf8.decode(Buffer.from(bytes, 'latin1')).trim();
        if (json) yield { line, row: withoutEmptyFields(JSON.parse(json)) };
      } catch (error) {
        const isSyntax = error instanceof SyntaxError;
        this.refuse(line, isSyntax ? `not one JSON object (${error.message})` : 'not UTF-8 text');
      }
    }
  }
}
