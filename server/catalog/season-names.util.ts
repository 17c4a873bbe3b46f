import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';

const LATER_SEASON =
  /^(.+?)[\s:,-]+(?:season (?:[2-9]|[1-9]\d)|(?:2nd|3rd|[4-9]th|second|third|fourth|final) season)\b/;

const namesOf = ({ name, originalName }: CatalogTitle): string[] => [
  name.toLowerCase(),
  originalName.toLowerCase(),
];

export const isSeries = ({ format }: CatalogTitle): boolean => format === 'tv' || format === 'ona';

/**
 * For each title named as a later season ("Vigilantes Season 2"), the last series of that name before it.
 * Catalogues often lack the links of new seasons, which would then pass for first entries.
 */
export function seasonsBefore(titles: readonly CatalogTitle[]): Map<CatalogTitle, CatalogTitle> {
  const stems = new Map<CatalogTitle, string[]>();
  const seriesByStem = new Map<string, CatalogTitle[]>();
  for (const title of titles) {
    const found = namesOf(title).flatMap((name) => LATER_SEASON.exec(name)?.[1] ?? []);
    if (found.length) stems.set(title, found);
    for (const stem of found) seriesByStem.set(stem, []);
  }
  for (const title of titles.filter(isSeries)) {
    for (const stem of stems.get(title) ?? namesOf(title)) seriesByStem.get(stem)?.push(title);
  }

  const before = new Map<CatalogTitle, CatalogTitle>();
  for (const [title, ownStems] of stems) {
    const [last] = ownStems
      .flatMap((stem) => seriesByStem.get(stem) ?? [])
      .filter((other) => releaseOf(other) < releaseOf(title))
      .sort((a, b) => releaseOf(b).localeCompare(releaseOf(a)) || a.malId - b.malId);
    if (last) before.set(title, last);
  }
  return before;
}
