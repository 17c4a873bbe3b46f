// Reads `ratings.csv` in our own form and in those of the public dumps, which have up to 124 million rows.
import { filledText } from '../../model/api/api.model.ts';
import { ratingOf } from '../feed/co-watch/model.ts';
import { readCsv } from './csv-file.ts';
import { RatingsSample } from './ratings-sample.ts';
import type { RowFile } from './row-file.ts';

/** Each column's names, without case, spaces and underscores. Where a file has several, the first counts. */
const COLUMNS = {
  user: ['user', 'userid', 'username'],
  malId: ['malid', 'animeid'],
  rating: ['rating', 'score'],
  status: ['status', 'watchingstatus'],
};
type Places = Record<keyof typeof COLUMNS, number>;

/** By MyAnimeList's number, and by name. */
const PLANNED = /^\s*(6|plan)/i;
const DROPPED = /^\s*(4|drop)/i;

const raterSchema = filledText(200);

function placesIn(header: string[], refuse: (cause: string) => never): Places {
  const cells = header.map((cell) => cell.toLowerCase().replace(/[\s_]/g, ''));
  const placeOf = (column: keyof Places): number => {
    const name = COLUMNS[column].find((known) => cells.includes(known));
    const isClear = name ? cells.indexOf(name) === cells.lastIndexOf(name) : column === 'status';
    if (!isClear) refuse(`the header must name ${column} once`);
    return name ? cells.indexOf(name) : -1;
  };
  return {
    user: placeOf('user'),
    malId: placeOf('malId'),
    rating: placeOf('rating'),
    status: placeOf('status'),
  };
}

const isWhole = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

/** Checks every row, and keeps a sample. Rows are checked by hand, since a schema costs more than the parsing. */
export async function readRatings(file: RowFile): Promise<RatingsSample> {
  const sample = new RatingsSample();
  let lastUser: string | undefined;
  let rater = raterSchema.safeParse('');
  await readCsv(file, 'user,malId,rating', (header, headerLine) => {
    const places = placesIn(header, (cause) => {
      throw new Error(`${file.name} line ${headerLine}: ${cause}`);
    });
    return (cells, line) => {
      if (cells[places.user] !== lastUser)
        rater = raterSchema.safeParse((lastUser = cells[places.user]).trim());
      const [malId, given] = [Number(cells[places.malId]), Number(cells[places.rating])];
      const status = places.status < 0 ? '' : cells[places.status];
      if (!rater.success) file.refuse(line, `user: ${rater.error.issues[0].message}`);
      else if (!isWhole(malId, 1, 2 ** 31 - 1)) file.refuse(line, 'malId: must be a MyAnimeList id');
      else if (!isWhole(given, -1, 10))
        file.refuse(line, 'rating: must be a whole number from 1 to 10, or empty');
      else if (!PLANNED.test(status))
        sample.add(rater.data, malId, ratingOf(Math.max(0, given), DROPPED.test(status)));
    };
  });
  return sample;
}
