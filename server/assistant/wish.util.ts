import { foldName } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

const SHORT_SERIES = 13;
/** The share of an example's genres that a title like it has. */
const LEAST_SHARED = 0.6;
const GENRE_WORDS: Record<string, string> = {
  funny: 'comedy',
  comedies: 'comedy',
  romantic: 'romance',
  romcom: 'romance comedy',
  romcoms: 'romance comedy',
  scary: 'horror',
  scifi: 'sci fi',
  sad: 'drama',
  relaxing: 'slice of life',
  cozy: 'slice of life',
};

const REFUSAL =
  /\b(?:no|not|non|without|except|anything but|nothing|hated?|dislike|avoid|(?:do|did)n['’]?t|tired of|sick of)\b/i;
const CLAUSE_END =
  /[.;!?]|\bbut\b|\bwith\b|,(?= *(?:\S+ +){2})(?! *\S+ +(?:or|and)\b)|(?=\b(?:recommend|suggest))/i;

/** A message's words, as those that it wants and those that follow a "no" in their clause. */
export function splitWish(message: string): { wanted: string; refused: string } {
  const wanted: string[] = [];
  const refused: string[] = [];
  for (const clause of message.replace(/\banything but\b/gi, 'no').split(CLAUSE_END)) {
    const at = REFUSAL.exec(clause)?.index ?? clause.length;
    wanted.push(clause.slice(0, at));
    refused.push(clause.slice(at));
  }
  return { wanted: wanted.join(' '), refused: refused.join(' ') };
}

function spacedWords(text: string): string {
  const words = foldName(text).split(' ');
  return ` ${words.map((word) => (Object.hasOwn(GENRE_WORDS, word) ? GENRE_WORDS[word] : word)).join(' ')} `;
}

const FILM = / (film|movie)s? /;

/** What a request for a recommendation asks of a title. `like` is a title that it names as an example. */
export function wishOf(
  message: string,
  known: { genres: readonly string[]; studios: readonly string[] },
  like: CatalogTitle | undefined,
): { gems: number | undefined; accept: (title: CatalogTitle) => boolean } {
  const parts = splitWish(message);
  const [wanted, refused] = [spacedWords(parts.wanted), spacedWords(parts.refused)];
  const genresIn = (text: string): string[] =>
    known.genres.filter((name) => text.includes(` ${foldName(name)} `));
  const [genres, refusedGenres] = [genresIn(wanted), genresIn(refused)];
  // Studios are called Bones and Trigger, so a name alone is not enough.
  const credited = / (?:by|from|studio) (?:studio )?(.*)/.exec(wanted)?.[1];
  const studios = credited
    ? known.studios.filter((name) => credited.startsWith(`${foldName(name).replace(/^studio /, '')} `))
    : [];
  const leastGenres = wanted.includes(' or ') ? Math.min(1, genres.length) : genres.length;
  const shared = (title: CatalogTitle, names: readonly string[]): number =>
    names.filter((name) => title.genres.includes(name)).length;
  return {
    gems: / (gems?|obscure|underrated) /.test(wanted) ? 100 : undefined,
    accept: (title) =>
      shared(title, genres) >= leastGenres &&
      !shared(title, refusedGenres) &&
      (!studios.length || studios.some((name) => title.studios.includes(name))) &&
      (title.format === 'movie' ? !FILM.test(refused) : !FILM.test(wanted)) &&
      (!/ (short|quick) /.test(wanted) || (title.episodeCount ?? Infinity) <= SHORT_SERIES) &&
      (!like || shared(title, like.genres) >= like.genres.length * LEAST_SHARED),
  };
}
