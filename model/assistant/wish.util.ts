import { foldName } from '../name-fold.util.ts';
import type { CatalogTitle } from '../title.model.ts';

const SHORT_SERIES = 13;
/** The share of an example's genres that a title like it has. */
const LEAST_SHARED = 0.6;
const GENRE_WORDS: Record<string, string> = {
  funny: 'comedy',
  comedies: 'comedy',
  romantic: 'romance',
  scary: 'horror',
  scifi: 'sci fi',
  sad: 'drama',
  relaxing: 'slice of life',
  cozy: 'slice of life',
};

/** What a request for a recommendation asks of a title. `like` is a title that it names as an example. */
export function wishOf(
  message: string,
  genres: readonly string[],
  like: CatalogTitle | undefined,
): { gems: number | undefined; accept: (title: CatalogTitle) => boolean } {
  const words = foldName(message).split(' ');
  const text = ` ${words.map((word) => (Object.hasOwn(GENRE_WORDS, word) ? GENRE_WORDS[word] : word)).join(' ')} `;
  const named = genres.filter((genre) => text.includes(` ${foldName(genre)} `));
  const isRefused = (genre: string): boolean =>
    ['no', 'not', 'without'].some((word) => text.includes(` ${word} ${foldName(genre)} `));
  const wantsFilm = / (film|movie)s? /.test(text);
  const wantsShort = / (short|quick) /.test(text);
  const resembles = (title: CatalogTitle): boolean =>
    !like ||
    like.genres.filter((genre) => title.genres.includes(genre)).length >= like.genres.length * LEAST_SHARED;
  return {
    gems: / (gems?|obscure|underrated) /.test(text) ? 100 : undefined,
    accept: (title) =>
      named.every((genre) => title.genres.includes(genre) !== isRefused(genre)) &&
      (!wantsFilm || title.format === 'movie') &&
      (!wantsShort || (title.episodeCount ?? Infinity) <= SHORT_SERIES) &&
      resembles(title),
  };
}
