import type { Service } from './watch.model.ts';

/** The country codes in typed text such as "us, CA gb". They are checked where they are saved. */
export const parseRegions = (typed: string): string[] => [...new Set(typed.toUpperCase().match(/[^\s,;]+/g))];

const CLOSED_MARKETS = 'CN KP RU SY';
const DISNEY_REGIONS = `US CA MX BR AR CL CO PE EC UY PY BO CR PA GT HN SV NI DO GB IE FR DE AT CH IT ES PT NL BE
  LU DK NO SE FI IS PL CZ SK HU RO BG GR HR SI RS EE LV LT MT TR IL ZA JP KR TW HK SG AU NZ`;

const service = (id: string, name: string, coverage: Service['coverage'], regions: string): Service => ({
  id,
  name,
  coverage,
  regions: parseRegions(regions),
});

/** Where each service sells subscriptions, until a curator says otherwise. */
export const DEFAULT_SERVICES: readonly Service[] = [
  service('crunchyroll', 'Crunchyroll', 'except', `${CLOSED_MARKETS} JP`),
  service('netflix', 'Netflix', 'except', CLOSED_MARKETS),
  service('hidive', 'HIDIVE', 'only', 'US CA GB IE AU NZ'),
  service('hulu', 'Hulu', 'only', 'US'),
  service('disneyplus', 'Disney+', 'only', DISNEY_REGIONS),
  service('primevideo', 'Prime Video', 'except', `${CLOSED_MARKETS} CU IR`),
  service('prime_jp', 'Prime Video Japan', 'only', 'JP'),
];

const ALIASES = new Map([
  ['amazon', 'primevideo'],
  ['amazonprimevideo', 'primevideo'],
  ['primevideojapan', 'prime_jp'],
]);

/** One id however a source spells the service: "Disney+" and "Disney Plus" are `disneyplus`. */
export function serviceIdOf(name: string): string {
  const id = name
    .toLowerCase()
    .replace(/\+/g, 'plus')
    .replace(/[^\p{L}\p{N}_]/gu, '');
  return ALIASES.get(id) ?? id;
}

export const servesRegion = ({ coverage, regions }: Service, region: string): boolean =>
  regions.includes(region) === (coverage === 'only');

const MOST_SPELLED_OUT = 8;

export function describeCoverage({ coverage, regions }: Service): string {
  if (!regions.length) return coverage === 'only' ? 'No regions yet' : 'Everywhere';
  const places = regions.length > MOST_SPELLED_OUT ? `${regions.length} regions` : regions.join(', ');
  return `${coverage === 'only' ? 'Only in' : 'Everywhere except'} ${places}`;
}
