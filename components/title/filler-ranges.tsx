import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatRange } from '@/model/tags/episode-range.util';
import type { EpisodeRange } from '@/model/tags/episode.model';

interface FillerRangesProps {
  ranges: EpisodeRange[];
  onJump: (episode: number) => void;
}

/** The skippable ranges in a row. Some shows have hundreds, so it is a list. */
export function FillerRanges({ ranges, onJump }: FillerRangesProps) {
  return (
    <Inline>
      <Text variant="label" color="quiet">
        Skip
      </Text>
      <View style={styles.list}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          data={ranges}
          keyExtractor={formatRange}
          renderItem={({ item }) => (
            <Touchable
              aria-label={`Go to filler ${formatRange(item)}`}
              onPress={() => onJump(item.from)}
              style={styles.range}
            >
              <View>
                <Chip tone="danger" label={formatRange(item)} />
              </View>
            </Touchable>
          )}
        />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  range: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3 },
});
