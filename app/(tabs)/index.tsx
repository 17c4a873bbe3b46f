import { router } from 'expo-router';

import { Discover } from '@/components/feed/discover';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';

export default function DiscoverScreen() {
  const search = <IconButton icon="search" label="Search" onPress={() => router.push('/search')} />;
  return (
    <Screen title="Discover" scroll={false} actions={search}>
      <QueryView query={useProfile()}>{(profile) => <Discover profile={profile} />}</QueryView>
    </Screen>
  );
}
