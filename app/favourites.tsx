import { useState } from 'react';

import { FavouritePicker } from '@/components/favourites/favourite-picker';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useProfile } from '@/hooks/use-profile';
import type { TraitFactor } from '@/model/feed/feed.model';

const KINDS: { value: TraitFactor; label: string }[] = [
  { value: 'genre', label: 'Genres' },
  { value: 'studio', label: 'Studios' },
  { value: 'voiceActor', label: 'Voice actors' },
];

export default function FavouritesScreen() {
  const [factor, setFactor] = useState<TraitFactor>('genre');
  return (
    <Screen title="Favourites" subtitle="Each counts like a title you rated 10." scroll={false}>
      <QueryView query={useProfile()}>
        {({ favourites }) => (
          <>
            <SegmentedControl
              label="Kind of favourite"
              options={KINDS.map((kind) => ({ ...kind, count: favourites[kind.value].length }))}
              value={factor}
              onChange={setFactor}
            />
            <FavouritePicker key={factor} factor={factor} favourites={favourites} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
