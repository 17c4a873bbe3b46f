import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TagBadge } from '@/components/tags/tag-badge';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ShowOutlook } from '@/hooks/use-outlook';
import type { ListEntry } from '@/model/list/list.model';
import { describeOutlook } from '@/model/today/outlook-label.util';

import { LogNextButton } from './log-next-button';
import { hasNewEpisode } from './watching-order.util';

const POSTER_WIDTH = 56;

interface WatchingTileProps {
  entry: ListEntry;
  outlook: ShowOutlook;
  now: number;
  /** The only tile takes the whole row. */
  isAlone: boolean;
  onLog: () => void;
}

export function WatchingTile({ entry, outlook, now, isAlone, onLog }: WatchingTileProps) {
  const colors = useColors();
  const { title, progress, status } = entry;
  const isFinished = status === 'completed';
  const isNew = hasNewEpisode(outlook, now);
  const isAwaited = !outlook.waiting && !isNew && !!outlook.coming;
  const isNextToAir = isAwaited && outlook.coming?.number === outlook.next;
  const state = isFinished ? 'Finished' : describeOutlook(outlook, now);
  const share = title.episodeCount ? Math.min(1, progress / title.episodeCount) : 0;
  return (
    <Inline
      role="listitem"
      gap="xs"
      style={[styles.tile, isAlone ? styles.alone : styles.among, { backgroundColor: colors.group }]}
    >
      <Touchable role="link" onPress={() => router.push(`/title/${title.id}`)} style={styles.target}>
        <Poster title={title} width={POSTER_WIDTH} style={styles.poster} />
        <Column grow style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {title.name}
          </Text>
          {outlook.canLog && !isNextToAir && (
            <Inline wrap gap="xs">
              <Text variant="small" color="quiet">
                {title.episodeCount === 1 ? 'Not logged yet' : `Episode ${outlook.next}`}
              </Text>
              {outlook.nextTag && <TagBadge tag={outlook.nextTag} />}
            </Inline>
          )}
          {!!state && title.episodeCount !== 1 && (
            <Inline gap="xs">
              {isNew && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
              {isAwaited && <Icon name="schedule" size={14} />}
              <Text
                variant="caption"
                color={isFinished ? 'canon' : isNew ? 'accent' : 'quiet'}
                style={styles.state}
              >
                {state}
              </Text>
            </Inline>
          )}
        </Column>
      </Touchable>
      {outlook.canLog && (
        <LogNextButton
          title={title}
          episode={outlook.next}
          variant={isNew ? 'filled' : 'tinted'}
          onLog={onLog}
        />
      )}
      <View aria-hidden style={styles.track}>
        <View style={{ flex: share, backgroundColor: colors[isFinished ? 'canonBar' : 'accent'] }} />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { ...corners.group, overflow: 'hidden', paddingRight: space.sm },
  among: { width: 272 },
  alone: { flex: 1 },
  target: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  poster: { borderRadius: 0, height: 'auto', minHeight: 76, alignSelf: 'stretch' },
  words: { gap: 2, paddingVertical: 6 },
  state: { flexShrink: 1 },
  dot: { ...corners.pill, width: 7, height: 7 },
  track: { position: 'absolute', left: POSTER_WIDTH, right: 0, bottom: 0, height: 3, flexDirection: 'row' },
});
