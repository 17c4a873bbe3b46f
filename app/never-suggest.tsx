import { toggled, TraitList } from '@/components/favourites/trait-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';

export default function NeverSuggestScreen() {
  const { mutate } = useUpdateProfile();
  return (
    <Screen title="Never suggest" subtitle="Genres and themes to keep out of your picks" scroll={false}>
      <QueryView query={useProfile()}>
        {({ excludedGenres }) => (
          <TraitList
            factor="genre"
            picked={excludedGenres}
            icons={{ on: 'block', off: 'radio-button-unchecked' }}
            onPress={(name) =>
              mutate({ excludedGenres: toggled(excludedGenres, name), was: { excludedGenres } })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
