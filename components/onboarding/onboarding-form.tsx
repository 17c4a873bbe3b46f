import { useState } from 'react';

import { RegionRow } from '@/components/profile/region-row';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFinishOnboarding } from '@/hooks/use-profile';
import { ONBOARDING_GENRES, type Profile } from '@/model/profile.model';
import { countOf } from '@/model/title-label.util';

import { GenrePicker } from './genre-picker';

export function OnboardingForm({ profile }: { profile: Profile }) {
  const finish = useFinishOnboarding();
  const [region, setRegion] = useState(profile.region);
  const [genres, setGenres] = useState(profile.favourites.genre);
  const missing = ONBOARDING_GENRES - genres.length;

  const skip = (
    <Button
      compact
      variant="plain"
      label="Skip"
      disabled={finish.isPending}
      onPress={() => finish.mutate({ region })}
    />
  );
  const footer = (
    <>
      {finish.error && <Notice tone="filler" message={`Not saved. ${finish.error.message}`} />}
      <Button
        variant="filled"
        label={missing > 0 ? `Pick ${countOf(missing, genres.length ? 'more genre' : 'genre')}` : 'Continue'}
        disabled={missing > 0}
        busy={finish.isPending}
        onPress={() => finish.mutate({ region, favourites: { ...profile.favourites, genre: genres } })}
      />
    </>
  );
  return (
    <Screen back={false} title="Welcome" actions={skip} footer={footer}>
      <Group rows footnote="For what is trending near you, and where to stream it.">
        <RegionRow value={region} onChange={setRegion} />
      </Group>
      <Column gap="xs">
        <Text variant="heading">What do you like?</Text>
        <Text variant="small" color="quiet">
          Pick {ONBOARDING_GENRES} or more. Your ratings refine it later.
        </Text>
      </Column>
      <GenrePicker value={genres} onChange={setGenres} />
    </Screen>
  );
}
