import { router, useLocalSearchParams } from 'expo-router';

import { BrowseView } from '@/components/browse/browse-view';
import { browseFiltersSchema } from '@/model/browse/browse.model';

export default function BrowseScreen() {
  const filters = browseFiltersSchema.safeParse(useLocalSearchParams()).data ?? {};
  return <BrowseView filters={filters} onChange={(change) => router.setParams(change)} />;
}
