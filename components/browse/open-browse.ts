import { router } from 'expo-router';

import type { BrowseFilters } from '@/model/browse/browse.model';

export function openBrowse(filters: BrowseFilters = {}): void {
  const params = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
  router.push({ pathname: '/browse', params });
}
