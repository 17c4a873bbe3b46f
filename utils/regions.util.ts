import countryNames from 'countries-list/minimal/countries.en.min.json';

import { foldName, holdsWords } from '@/model/titles/name-fold.util';

const names: Record<string, string> = countryNames;

export const regionName = (code: string): string => names[code] ?? code;

/** The codes of the countries that a name or code matches, by name. Empty text matches all. */
export function findRegions(text: string): string[] {
  const query = foldName(text);
  return Object.keys(names)
    .map((code) => ({ code, name: foldName(regionName(code)) }))
    .filter(({ code, name }) => holdsWords(`${name} ${code.toLowerCase()}`, query))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ code }) => code);
}
