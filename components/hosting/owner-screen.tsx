import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';
import type { Profile } from '@/model/profile/profile.model';

const ownerOnly = {
  when: ({ isOwner }: Profile) => !isOwner,
  icon: 'lock',
  title: 'For the owner',
  message: 'Only whoever runs this server can change it.',
} as const;

/** Spares other viewers a screen of refusals. The server does the enforcing. */
export function OwnerScreen({ title, children }: { title: string; children?: ReactNode }) {
  const profile = useProfile();
  return (
    <Screen title={title}>
      <QueryView query={profile} empty={ownerOnly}>
        {() => children}
      </QueryView>
    </Screen>
  );
}
