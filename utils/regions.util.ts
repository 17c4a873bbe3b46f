import { getCountryDataList } from 'countries-list';

import { foldName, holdsWords } from '../model/titles/name-fold.util.ts';

/** The list of countries has no entry for these, since they are parts of one. */
const PARTS: Record<string, string[]> = { GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'] };

/** "U.S.A." is "usa". */
const fold = (name: string): string => foldName(name.replace(/\./g, ''));

const regions = getCountryDataList()
  .map(({ iso2, iso3, name, native, alias = [] }) => ({
    code: iso2,
    name,
    /** Its own name first. */
    spellings: [name, native, iso2, iso3, ...alias, ...(PARTS[iso2] ?? [])].map(fold),
  }))
  .sort((a, b) => (a.spellings[0]! < b.spellings[0]! ? -1 : 1));

const names = new Map<string, string>(regions.map(({ code, name }) => [code, name]));

export const regionName = (code: string): string => names.get(code) ?? code;

/** The codes of the countries that the text matches, those that it names whole first. Empty text matches all. */
export function findRegions(text: string): string[] {
  const query = fold(text);
  const matching = regions.filter(({ spellings }) =>
    spellings.some((spelling) => holdsWords(spelling, query)),
  );
  const whole = matching.filter(({ spellings }) => query && spellings.includes(query));
  const begun = matching.filter(({ spellings }) => spellings[0]!.startsWith(query));
  return [...new Set([...whole, ...begun, ...matching])].map(({ code }) => code);
}
