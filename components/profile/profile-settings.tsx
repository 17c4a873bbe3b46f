import { router } from 'expo-router';

import { PlanSummary } from '@/components/plan/plan-summary';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { OwnedServices } from '@/components/watch/owned-services';
import { useUpdateProfile } from '@/hooks/use-profile';
import type { Profile } from '@/model/profile/profile.model';

import { RegionRow } from './region-row';

export function ProfileSettings({ profile }: { profile: Profile }) {
  const update = useUpdateProfile();
  return (
    <>
      <Group rows title="Taste">
        <Row
          icon="bar-chart"
          label="Stats"
          detail="Hours, filler skipped, ratings, genres and years"
          onPress={() => router.push('/stats')}
        />
        <Row
          icon="favorite"
          label="Favourites"
          detail="Genres, studios and voice actors"
          onPress={() => router.push('/favourites')}
        />
        <Row
          icon="qr-code"
          label="Taste card"
          detail="Share yours, compare with a friend"
          onPress={() => router.push('/taste-card')}
        />
      </Group>
      <PlanSummary />
      <Group rows title="Watching">
        <RegionRow value={profile.region} onChange={(region) => update.mutate({ region })} />
        <Row
          icon="schedule"
          label="Time zone"
          detail={`${profile.timeZone.replaceAll('_', ' ')}, from this device`}
        />
      </Group>
      <OwnedServices />
      {(profile.isOwner || profile.isCurator) && (
        <Group rows>
          {profile.isOwner && (
            <Row
              icon="dns"
              label="Server"
              detail="Catalogue, invitations and accounts"
              onPress={() => router.push('/server')}
            />
          )}
          {profile.isCurator && (
            <Row
              icon="tune"
              label="Curator"
              detail="Paths, tags, links and conventions"
              onPress={() => router.push('/curator')}
            />
          )}
        </Group>
      )}
    </>
  );
}
