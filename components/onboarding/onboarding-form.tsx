import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ImportField } from '@/components/import/import-field';
import { RegionRow } from '@/components/profile/region-row';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useImportForm } from '@/hooks/use-import-form';
import { useFinishOnboarding } from '@/hooks/use-profile';
import { ONBOARDING_GENRES, type Profile } from '@/model/profile/profile.model';
import { countOf } from '@/model/titles/title-label.util';

import { GenrePicker } from './genre-picker';

export function OnboardingForm({ profile }: { profile: Profile }) {
  const finish = useFinishOnboarding();
  const [region, setRegion] = useState(profile.region);
  const [genres, setGenres] = useState(profile.favourites.genre);
  const scroller = useRef<ScrollView>(null);
  const importForm = useImportForm({ awaitsAnswer: true });
  const missing = ONBOARDING_GENRES - genres.length;

  // The error stands at the import field, which may be out of view.
  useEffect(() => {
    if (importForm.error) scroller.current?.scrollToEnd();
  }, [importForm.error]);

  const submit = async () => {
    if (await importForm.submit())
      finish.mutate({ region, favourites: { ...profile.favourites, genre: genres } });
  };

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
      {finish.error && <Notice tone="danger" message={`Not saved. ${finish.error.message}`} />}
      <Button
        variant="filled"
        label={missing > 0 ? `Pick ${countOf(missing, genres.length ? 'more genre' : 'genre')}` : 'Continue'}
        disabled={missing > 0}
        busy={finish.isPending || importForm.busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen back={false} title="Welcome" actions={skip} footer={footer} scrollRef={scroller}>
      <Group rows footnote="For local trends and streaming links.">
        <RegionRow value={region} onChange={setRegion} />
      </Group>
      <Column gap="xs">
        <Text variant="heading">What do you like?</Text>
        <Text variant="small" color="quiet">
          Pick {ONBOARDING_GENRES} or more. Your ratings refine it later.
        </Text>
      </Column>
      <GenrePicker value={genres} onChange={setGenres} />
      <Column>
        <Text variant="heading">Bring your list</Text>
        <ImportField form={importForm} />
      </Column>
    </Screen>
  );
}
