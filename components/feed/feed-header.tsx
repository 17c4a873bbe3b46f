import { StyleSheet } from 'react-native';

import { MoodCard } from '@/components/mood/mood-card';
import { ContinueWatching } from '@/components/today/continue-watching';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useList } from '@/hooks/use-list';
import { describeFilters } from '@/model/feed/feed-filters.util';
import { RATINGS_TO_PERSONALISE, type FeedFilters } from '@/model/feed/feed.model';
import type { Profile } from '@/model/profile/profile.model';
import type { TitleSummary } from '@/model/titles/title.model';

import { GemsSlider } from './gems-slider';
import { QuickRate } from './quick-rate';

interface FeedHeaderProps {
  profile: Profile;
  filters: FeedFilters;
  onTune: () => void;
  /** Given while the cards are older than the viewer's ratings. */
  onRefresh?: () => void;
  onEdit: (title: TitleSummary) => void;
}

/** All that stands above the cards. */
export function FeedHeader({ profile, filters, onTune, onRefresh, onEdit }: FeedHeaderProps) {
  const entries = useList().data;
  const rated = entries?.filter(({ rating }) => rating !== null).length;
  const hasNoTaste = entries?.length === 0 && Object.values(profile.favourites).flat().length === 0;
  const filtering = describeFilters(filters);
  return (
    <Column style={styles.header}>
      <MoodCard />
      <ContinueWatching />
      {rated !== undefined && rated < RATINGS_TO_PERSONALISE && <QuickRate rated={rated} onEdit={onEdit} />}
      <Inline wrap style={styles.controls}>
        {onRefresh ? (
          <Button
            compact
            icon="sync"
            label="Refresh"
            aria-label="Refresh picks"
            onPress={onRefresh}
            style={styles.refresh}
          />
        ) : (
          <Text variant="heading">{hasNoTaste ? 'Trending' : 'For you'}</Text>
        )}
        <Inline style={styles.tuning}>
          <GemsSlider saved={profile.gemsBias} />
          <IconButton icon="tune" label="Tune" variant={filtering ? 'filled' : 'neutral'} onPress={onTune} />
        </Inline>
      </Inline>
      {!!filtering && (
        <Text variant="label" color="accent">
          {filtering}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: space.sm },
  controls: { columnGap: space.md, rowGap: 0 },
  refresh: { paddingHorizontal: 10 },
  tuning: { flexGrow: 1, flexBasis: 180, gap: 12 },
});
