import { router } from 'expo-router';

import { openBrowse } from '@/components/browse/open-browse';
import { Discover } from '@/components/feed/discover';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';

export default function DiscoverScreen() {
  const actions = (
    <>
      <IconButton icon="grid-view" label="Browse" onPress={() => openBrowse()} />
      <IconButton icon="search" label="Search" onPress={() => router.push('/search')} />
    </>
  );
  return (
    <Screen title="Discover" scroll={false} actions={actions}>
      <QueryView query={useProfile()}>{(profile) => <Discover profile={profile} />}</QueryView>
    </Screen>
  );
}
