import { Stack } from 'expo-router';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';
import type { Profile } from '@/model/profile/profile.model';

const curatorsOnly = {
  when: ({ isCurator }: Profile) => !isCurator,
  icon: 'lock',
  title: 'For curators',
  message: 'Whoever runs this server can make you a curator.',
} as const;

/** Spares other viewers a screen of refusals. The server does the enforcing. */
export default function CuratorLayout() {
  const profile = useProfile();
  if (profile.data?.isCurator) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen title="Curator">
      <QueryView query={profile} empty={curatorsOnly}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
