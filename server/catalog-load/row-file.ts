import { createReadStream, existsSync, statSync, type ReadStream } from 'node:fs';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';

import { CsvError, parse } from 'csv-parse';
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
const lettersOf = (name: string): string => name.toLowerCase().replace(/[ _]/g, '');

/** Exports from data tools write a missing value as null or as empty text. */
function withoutEmptyFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, field]) => !isEmpty(field)));
}

/** One file of a catalogue folder, read as a stream of valid rows in batches. */
export class RowFile {
  readonly name: string;
  readonly exists: boolean;
  readonly #path: string;
  readonly #listener: RowListener;

  constructor(path: string, listener: RowListener) {
    this.name = basename(path);
    this.exists = existsSync(path);
    this.#path = path;
    this.#listener = listener;
  }

  /** The same file, for a second reading that reports nothing twice. */
  quietly(): RowFile {
    return new RowFile(this.#path, { onProgress: () => undefined, onBadRow: () => undefined });
  }

  refuse(line: number, cause: string): void {
    this.#listener.onBadRow(`${this.name} line ${line}: ${cause}`);
  }

  jsonLines<Row>(schema: z.ZodType<Row>): AsyncGenerator<Lined<Row>[]> {
    // Read as bytes, because readline would also end a line at U+2028, which JSON allows in text.
    const input = createReadStream(this.#path, 'latin1');
    return this.#validate(input, this.#jsonValues(input), schema);
  }

  /** The schema's fields are the columns. */
  csv<Row>(schema: z.ZodType<Row> & { shape: object }): AsyncGenerator<Lined<Row>[]> {
    const input = createReadStream(this.#path);
    return this.#validate(input, this.#csvRecords(input, Object.keys(schema.shape)), schema);
  }

  async *#validate<Row>(
    input: ReadStream,
    values: AsyncIterable<Lined<unknown>>,
    schema: z.ZodType<Row>,
  ): AsyncGenerator<Lined<Row>[]> {
    const { size } = statSync(this.#path);
    let batch: Lined<Row>[] = [];
    let rows = 0;
    try {
      for await (const { line, row } of values) {
        const parsed = schema.safeParse(row);
        if (parsed.success) batch.push({ line, row: parsed.data });
        else this.refuse(line, describeIssues(parsed.error));
        if (++rows % BATCH_ROWS > 0) continue;
        yield batch;
        batch = [];
        this.#listener.onProgress({ file: this.name, rows, share: Math.min(0.99, input.bytesRead / size) });
      }
    } finally {
      input.destroy();
    }
    yield batch;
    this.#listener.onProgress({ file: this.name, rows, share: 1 });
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

  async *#csvRecords(input: ReadStream, columns: string[]): AsyncGenerator<Lined<unknown>> {
    const parser = parse({
      bom: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      relax_column_count: true,
    });
    input.on('error', (error) => parser.destroy(error));
    let header: string[] | undefined;
    let nextLine = 1;
    try {
      for await (const cells of input.pipe(parser) as AsyncIterable<string[]>) {
        const line = nextLine;
        nextLine += linesIn(cells);
        if (cells.every(isEmpty)) continue;
        if (!header) header = this.#readHeader(line, cells, columns);
        else if (cells.length === header.length) yield { line, row: toRecord(header, cells) };
        else this.refuse(line, `has ${cells.length} fields, and the header has ${header.length}`);
      }
    } catch (error) {
      throw error instanceof CsvError ? new Error(`${this.name} is not CSV: ${error.message}`) : error;
    }
    if (!header) throw new Error(`${this.name} is empty; it needs at least the header ${columns.join()}`);
  }

  /** Each cell's column, however it is cased or spaced. */
  #readHeader(line: number, cells: string[], columns: string[]): string[] {
    const header = cells.map((cell) => columns.find((name) => lettersOf(name) === lettersOf(cell)) ?? '');
    const unclear = columns.filter((name) => header.filter((found) => found === name).length !== 1);
    if (unclear.length === 0) return header;
    throw new Error(`${this.name} line ${line}: the header must name ${unclear.join(', ')} once`);
  }
}

/** A quoted cell may hold line breaks. The parser's own count costs more than the parsing. */
function linesIn(cells: string[]): number {
  return cells.some((cell) => cell.includes('\n')) ? cells.join().split('\n').length : 1;
}

function toRecord(header: string[], cells: string[]): Record<string, string> {
  const record: Record<string, string> = {};
  header.forEach((column, index) => (record[column] = cells[index]));
  return record;
}
