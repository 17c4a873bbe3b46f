import { SEASON_NAMES } from '../seasons/anime-season.util.ts';
import type { BrowseFilters } from './browse.model.ts';

/** "Winter 2027", "2027", or nothing. */
export const describePeriod = ({ year, season }: BrowseFilters): string =>
  [season && SEASON_NAMES[season], year].filter(Boolean).join(' ');

/** "Romance · Kyoto Animation · Spring 2012"; empty with no filter. */
export const describeBrowsing = (filters: BrowseFilters): string =>
  [filters.genre, filters.studio, filters.voiceActor, describePeriod(filters)].filter(Boolean).join(' · ');
