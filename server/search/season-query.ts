import { foldName } from '../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isSeries } from '../catalog/placement/title-traits.ts';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth'];
const SEASON = new RegExp(
  ` (?:(?:season |s)(\\d{1,2})|(\\d{1,2})(?:st|nd|rd|th) season|(${ORDINALS.join('|')}) season)\\b`,
);
const LATER_PART = /\b(?:part|cour) (?:[2-9]|ii+)\b/;

/** The season that folded words name, and the words on either side of that. */
export function seasonIn(folded: string): { number: number; before: string; after: string } | null {
  const found = SEASON.exec(folded);
  if (!found) return null;
  const [words, plain, ordinal, spelled] = found;
  return {
    number: spelled ? ORDINALS.indexOf(spelled) + 1 : Number(plain ?? ordinal),
    before: folded.slice(0, found.index),
    after: folded.slice(found.index + words.length),
  };
}

const namesOf = ({ name, originalName }: CatalogTitle): string[] => [foldName(name), foldName(originalName)];

/**
 * What a viewer may mean by a season of a series, whatever it is called, likeliest first: the one that bears
 * the number, the one so many seasons on, and the one so many titles on if split seasons count twice.
 */
export function seasonsOf(catalog: Catalog, first: CatalogTitle, number: number): CatalogTitle[] {
  const { franchiseId, role } = catalog.placement(first.id);
  const later = catalog.inOrder(franchiseId).filter((title) => {
    const placement = catalog.placement(title.id);
    return (
      isSeries(title) && !title.adult && placement.role === role && placement.requires.includes(first.id)
    );
  });
  const series = [first, ...later];
  const whole = series.filter((title) => !namesOf(title).some((name) => LATER_PART.test(name)));
  const numberOf = (title: CatalogTitle): number | undefined =>
    namesOf(title).map(seasonIn).find(Boolean)?.number;
  const counted = [whole[number - 1], series[number - 1]].filter(Boolean);
  // In a franchise of several lines, a later title that bears the number belongs to another.
  const named = series.slice(0, 2 * number).find((title) => numberOf(title) === number);
  return [...new Set(named ? [named, ...counted] : counted)];
}
