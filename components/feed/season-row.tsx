import { StyleSheet, View } from 'react-native';

import { ListedTile } from '@/components/browse/listed-tile';
import { openBrowse } from '@/components/browse/open-browse';
import { Shelf } from '@/components/ui/shelf';
import { space } from '@/constants/theme';
import { useDismissedIds } from '@/hooks/use-dismissed';
import { useNewThisSeason } from '@/hooks/use-feed';
import { useNow } from '@/hooks/use-now';
import { seasonAt } from '@/model/seasons/anime-season.util';

export function SeasonRow() {
  const now = useNow();
  const dismissed = useDismissedIds();
  const cards = useNewThisSeason().data?.filter(({ title }) => !dismissed.has(title.id));
  if (!cards?.length) return null;
  return (
    <Shelf heading="New this season for you" onSeeAll={() => openBrowse(seasonAt(now))} style={styles.shelf}>
      {cards.map(({ title, chips, communityScore }) => (
        <View key={title.id} role="listitem">
          <ListedTile
            title={title}
            score={communityScore}
            detail={chips.find(({ factor }) => factor !== 'regionalTrend')?.value}
          />
        </View>
      ))}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingBottom: space.md },
});
