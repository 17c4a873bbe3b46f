import { createReadStream } from 'node:fs';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { CsvError, parse, type Options } from 'csv-parse';

import type { RowFile } from './row-file.ts';

export type RowReader = (cells: string[], line: number) => void;

const DELIMITERS = [',', ';', '\t'];
const ROWS_PER_REPORT = 20_000;
const OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\n', '\r\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // A quote that is never closed must not take the rest of a huge file into memory.
  max_record_size: 1 << 20,
};

const isBlank = (cells: string[]): boolean => !cells.some((cell) => cell.trim());
/** Spreadsheets name the delimiter on a first line of this form. */
const isHint = (cells: string[]): boolean => /^sep=/i.test(cells[0]);

/** A quoted cell may hold line breaks. The parser's own count costs more than the parsing. */
const linesIn = (cells: string[]): number =>
  cells.some((cell) => cell.includes('\n')) ? cells.join().split('\n').length : 1;

/** The header's own, since the others may stand in the rows as text: `Steins;Gate`. */
async function delimiterOf(path: string): Promise<string> {
  const input = createReadStream(path, { end: 4096 });
  const firstLines = parse({ ...OPTIONS, delimiter: '\0\0\0', quote: false });
  input.on('error', (error) => firstLines.destroy(error));
  for await (const [text] of input.pipe(firstLines) as AsyncIterable<string[]>) {
    const delimiter = [...text].find((character) => DELIMITERS.includes(character));
    if (delimiter) return delimiter;
  }
  return DELIMITERS[0];
}

/** Streams a CSV file. `readHeader` gives the function that then takes each row. */
export async function readCsv(
  file: RowFile,
  leastHeader: string,
  readHeader: (cells: string[], line: number) => RowReader,
): Promise<void> {
  const parser = parse({ ...OPTIONS, delimiter: await delimiterOf(file.path) });
  const input = createReadStream(file.path);
  let [nextLine, rows, width] = [1, 0, 0];
  let readRow: RowReader | undefined;
  const take = (cells: string[]): void => {
    const line = nextLine;
    nextLine += linesIn(cells);
    if (isBlank(cells) || (!readRow && isHint(cells))) return;
    if (!readRow) return void ([readRow, width] = [readHeader(cells, line), cells.length]);
    if (cells.length === width) readRow(cells, line);
    else file.refuse(line, `has ${cells.length} fields, and the header has ${width}`);
    if (++rows % ROWS_PER_REPORT === 0) file.report(rows, input);
  };
  const taker = new Writable({
    objectMode: true,
    write(cells: string[], _encoding, done) {
      try {
        take(cells);
      } catch (error) {
        return done(error as Error);
      }
      done();
    },
  });
  await pipeline(input, parser, taker).catch((error: Error) => {
    throw error instanceof CsvError ? new Error(`${file.name} is not CSV: ${error.message}`) : error;
  });
  if (!readRow) throw new Error(`${file.name} is empty; it needs at least the header ${leastHeader}`);
  file.report(rows);
}
