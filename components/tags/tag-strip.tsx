import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Arc, TaggedEpisode } from '@/model/tags/episode.model';
import { describeFillerShare } from '@/model/tags/filler-guide.util';
import { countOf } from '@/model/titles/title-label.util';
import { arcAt } from '@/utils/tags/episode-view.util';

import { BARS_HEIGHT, TagBars } from './tag-bars';

const PIN = 10;

interface TagStripProps {
  episodes: readonly TaggedEpisode[];
  arcs: readonly Arc[];
  progress: number;
  onJump: (episode: number) => void;
}

/** The whole show by tag, cut into its arcs, with a pin at the viewer's place. A tap jumps to the episode under it. */
export function TagStrip({ episodes, arcs, progress, onJump }: TagStripProps) {
  const colors = useColors();
  const track = useRef<View>(null);
  const count = episodes.length;
  const share = describeFillerShare(episodes);
  const arc = progress > 0 && arcAt(arcs, progress + 1)?.name;
  const place = progress ? `You are at ${progress}${arc ? ` · ${arc}` : ''}` : 'Not started';

  function jump({ nativeEvent: { pageX } }: GestureResponderEvent) {
    track.current?.measureInWindow((left, _top, width) => {
      const along = (pageX - left) / width;
      // A keyboard's press has no position.
      onJump(along >= 0 ? Math.min(count, Math.floor(along * count) + 1) : progress + 1);
    });
  }

  return (
    <Touchable
      aria-label={`Map of ${countOf(count, 'episode')}. ${place}. ${share}`}
      accessibilityHint="Jumps to the episode that you tap"
      onPress={jump}
    >
      <Inline style={styles.captions}>
        <Text variant="label" color="quiet" numberOfLines={1} style={styles.place}>
          {place}
        </Text>
        <Text variant="label">{share}</Text>
      </Inline>
      <View ref={track} collapsable={false}>
        <TagBars episodes={episodes} progress={progress < count ? progress : 0} />
        {arcs
          .filter(({ from }) => from > 1 && from <= count)
          .map(({ from }) => (
            <View
              key={from}
              style={[styles.cut, { left: `${(100 * (from - 1)) / count}%`, backgroundColor: colors.panel }]}
            />
          ))}
        {progress > 0 && progress < count && (
          <View style={[styles.pin, { left: `${(100 * progress) / count}%` }]}>
            <View style={[styles.head, { backgroundColor: colors.text }]} />
            <View style={[styles.needle, { backgroundColor: colors.text }]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  captions: { justifyContent: 'space-between', marginBottom: PIN + 2 },
  place: { flex: 1 },
  cut: { position: 'absolute', width: 1.5, height: BARS_HEIGHT, pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    top: -PIN,
    width: PIN,
    marginLeft: -PIN / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  head: { ...corners.pill, width: PIN, height: PIN },
  needle: { width: 2, height: BARS_HEIGHT + 3, marginTop: -1 },
});
