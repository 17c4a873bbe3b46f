import { useUpdateProfile } from '@/hooks/use-profile';
import type { TraitFactor } from '@/model/feed/feed.model';
import type { Favourites } from '@/model/profile/profile.model';

import { toggled, TraitList } from './trait-list';

export function FavouritePicker({ factor, favourites }: { factor: TraitFactor; favourites: Favourites }) {
  const picked = favourites[factor];
  const { mutate } = useUpdateProfile();
  const toggle = (name: string) =>
    mutate({ favourites: { ...favourites, [factor]: toggled(picked, name) }, was: { favourites } });
  return (
    <TraitList
      factor={factor}
      picked={picked}
      icons={{ on: 'favorite', off: 'favorite-border' }}
      onPress={toggle}
    />
  );
}
