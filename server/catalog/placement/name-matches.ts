import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import { Name, OPENING_WORDS, type Stem } from './name-stems.ts';
import { byPopularity, isClip, isSeries, releasedBefore, runtimeOf } from './title-traits.ts';

/** After this many years, a series of the same name is more likely a remake than a sequel. */
const REMAKE_YEARS = 8;
/** A shorter name of one word starts many others by chance. */
const TELLING_LETTERS = 7;
const LEADS = 10;
/** Few real names are borne by this many titles, and each bearer is compared with each other. */
const MOST_BEARERS = 100;

/** An earlier title whose name, or its first part, starts a later title's. */
export interface NameMatch {
  earlier: CatalogTitle;
  isWhole: boolean;
  stem: Stem;
}

/** `same` and `other` need both casts to be known. */
export function compareCasts(a: CatalogTitle, b: CatalogTitle): 'same' | 'other' | 'unclear' {
  const [own, theirs] = [a.voiceActors.slice(0, LEADS), b.voiceActors.slice(0, LEADS)];
  const shared = own.filter((actor) => theirs.includes(actor)).length;
  const fewest = Math.min(own.length, theirs.length);
  if (shared && shared >= Math.min(3, fewest / 2)) return 'same';
  return fewest >= (shared ? 4 : 2) && shared <= 1 ? 'other' : 'unclear';
}

const yearOf = ({ startDate }: CatalogTitle): number => parseInt(startDate ?? '');

/** Trailers, pilots and tie-in shorts bear a name before the title that it belongs to. */
function isPilotOf(earlier: CatalogTitle, title: CatalogTitle): boolean {
  if (earlier.format === 'tv') return false;
  if (isSeries(title)) return !isSeries(earlier) || (title.format === 'tv' && runtimeOf(earlier) === null);
  return (runtimeOf(earlier) ?? Infinity) * 2 < (runtimeOf(title) ?? 0);
}

/** Whether a title goes on from one that it matches, and is no remake and no namesake. In doubt it does. */
function continues(
  title: CatalogTitle,
  { earlier, isWhole, stem: { key, words, ending } }: NameMatch,
): boolean {
  const cast = compareCasts(title, earlier);
  const isTelling = words > 1 || key.length >= TELLING_LETTERS;
  if (ending === 'number') {
    const isAlike = isSeries(earlier) || earlier.format === title.format;
    return cast === 'same' || (isAlike && (isWhole || (isTelling && cast !== 'other')));
  }
  const isNear = !(yearOf(title) - yearOf(earlier) > REMAKE_YEARS);
  // A remake may bring the old voices back.
  if (isPilotOf(earlier, title) || (isSeries(title) && ending === 'nothing' && !isNear)) return false;
  const sharesStudio = title.studios.some((studio) => earlier.studios.includes(studio));
  // A side story may have a cast of its own.
  if (isWhole && isTelling && ending === 'subtitle' && !isSeries(title) && title.format !== 'movie')
    return true;
  if (cast !== 'unclear') return cast === 'same' && (isWhole || ending !== 'words' || sharesStudio);
  if (!isWhole) return isTelling && sharesStudio && isNear && (ending !== 'words' || words >= OPENING_WORDS);
  if (ending === 'extra') return true;
  if (ending === 'words') return sharesStudio || (isNear && words > 1);
  return sharesStudio || (isTelling && (isNear || ending === 'subtitle'));
}

/** A series before anything else, then the longest shared name, then the latest title that bears it whole. */
const byFit = (a: NameMatch, b: NameMatch): number =>
  Number(isSeries(b.earlier)) - Number(isSeries(a.earlier)) ||
  b.stem.key.length - a.stem.key.length ||
  Number(b.isWhole) - Number(a.isWhole) ||
  byRelease(b.earlier, a.earlier) ||
  byPopularity(a.earlier, b.earlier);

/** Other names are left out: they hold abbreviations, and labels that unrelated shorts share. */
function namesOf({ name, originalName }: CatalogTitle): Name[] {
  return name === originalName ? [new Name(name)] : [new Name(name), new Name(originalName)];
}

/** The titles by the names that they bear. */
export class NameBearers {
  readonly #names = new Map<CatalogTitle, Name[]>();
  readonly #bearers = new Map<string, Omit<NameMatch, 'stem'>[]>();

  /** Add the best-known titles first. */
  add(title: CatalogTitle): void {
    const names = namesOf(title);
    this.#names.set(title, names);
    if (isClip(title)) return;
    for (const { whole, head, opening } of names) {
      this.#file(whole, { earlier: title, isWhole: true });
      for (const part of [head, opening]) if (part) this.#file(part, { earlier: title, isWhole: false });
    }
  }

  #file(key: string, bearer: Omit<NameMatch, 'stem'>): void {
    const known = this.#bearers.get(key);
    if (!known) this.#bearers.set(key, [bearer]);
    else if (known.length < MOST_BEARERS) known.push(bearer);
  }

  /** The earlier titles that a title seems to continue, likeliest first. */
  continuedBy(title: CatalogTitle): NameMatch[] {
    const matches: NameMatch[] = [];
    for (const name of this.#names.get(title)!) {
      const longest = new Map<CatalogTitle, NameMatch>();
      for (const stem of name.stems((key) => this.#bearers.has(key))) {
        for (const { earlier, isWhole } of this.#bearers.get(stem.key)!) {
          if (!releasedBefore(earlier, title) || (earlier.adult && !title.adult)) continue;
          const known = longest.get(earlier);
          if (!known || isWhole || (!known.isWhole && known.stem.ending === 'words'))
            longest.set(earlier, { earlier, isWhole, stem });
        }
      }
      matches.push(...[...longest.values()].filter((match) => continues(title, match)));
    }
    return matches.sort(byFit);
  }
}
