import type { Source } from '../source.ts';
import { syncListing } from './sync-listing.ts';
import { syncSummary } from './sync-summary.ts';
import { syncTitle } from './sync-title.ts';

/** A Jikan-compatible server. It also has cast, episodes and streaming links, at several requests a title. */
export const jikanSource: Source = {
  id: 'jikan',
  name: 'The Jikan server',
  lock: 'jikanSync',
  // Kept up all day, this stays under a quota of 40,000.
  defaultRate: 25,
  addressOf: async ({ settings }) => (settings.CATALOG_URL ? { url: settings.CATALOG_URL } : null),
  listings: {
    airing: syncListing('airing'),
    upcoming: syncListing('upcoming'),
    popular: syncListing('popular'),
  },
  titleKind: 'title',
  steps: { title: syncTitle, summary: syncSummary },
};
