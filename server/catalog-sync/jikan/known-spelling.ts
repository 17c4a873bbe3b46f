import type { Catalog } from '../../catalog/catalog.ts';
import { oncePer } from '../../memo.ts';

/** Sources differ in how they write long vowels and in which name comes first. */
function soundOf(name: string): string {
  const shortened = name.toLowerCase().replace(/o[ou]/g, 'o').replaceAll('uu', 'u');
  return shortened.split(' ').sort().join(' ');
}

const actorsOf = oncePer((catalog: Catalog) => {
  const names = new Set(catalog.titles.flatMap((title) => title.voiceActors));
  return { names, bySound: new Map([...names].reverse().map((name) => [soundOf(name), name])) };
});

/** Tastes are keyed by name, so "Yuuki Kaji" must not become a second "Yuki Kaji". */
export function knownSpelling(catalog: Catalog, name: string): string {
  const { names, bySound } = actorsOf(catalog);
  return names.has(name) ? name : (bySound.get(soundOf(name)) ?? name);
}
