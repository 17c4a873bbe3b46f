import type { TitleFacts } from '../catalog/catalog.tables.ts';

const isBlank = (value: unknown): boolean => !value || (Array.isArray(value) && value.length === 0);

const hasEnglishName = ({ name, originalName }: TitleFacts): boolean => name !== originalName;

/** The better source's facts win, but what it lacks stays, as do other names and links that name regions. */
export function mergeTitle(base: TitleFacts | undefined, better: TitleFacts): TitleFacts {
  if (!base) return better;
  const known = Object.entries(better).filter(([, value]) => !isBlank(value));
  const merged: TitleFacts = { ...base, ...Object.fromEntries(known) };
  const regional = base.streamingLinks.filter(({ regions }) => regions.length > 0);
  const others = merged.streamingLinks.filter((link) => !regional.some(({ url }) => url === link.url));
  return {
    ...merged,
    name: hasEnglishName(base) && !hasEnglishName(better) ? base.name : better.name,
    altNames: [...new Set([...better.altNames, ...base.altNames])],
    streamingLinks: [...regional, ...others],
    broadcast: merged.status === 'finished' ? null : merged.broadcast,
    isStarter: false,
  };
}
