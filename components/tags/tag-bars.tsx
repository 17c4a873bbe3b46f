import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { numbersOf } from '@/model/tags/episode-range.util';
import { tagSchema, type EpisodeRange, type Tag, type TaggedEpisode } from '@/model/tags/episode.model';
import { countTags, rangesTagged } from '@/model/tags/filler-guide.util';
import { TAG_NAMES } from '@/model/tags/tag.util';

export const BARS_HEIGHT = 28;
/** Up to this many episodes, each is a bar of its own. */
const MAX_SEPARATE = 52;

/** The more story, the taller the bar, so the drawing reads without its colours. */
const LOOKS: Record<Tag, { color: ColorRole; height: number }> = {
  canon: { color: 'canonBar', height: 1 },
  mixed: { color: 'mixedBar', height: 0.68 },
  filler: { color: 'fillerBar', height: 0.36 },
  unknown: { color: 'outline', height: 0.14 },
};

type Tagged = Pick<TaggedEpisode, 'number' | 'tag'>;

function outline(ranges: EpisodeRange[], height: number, count: number): string {
  const isSeparate = count <= MAX_SEPARATE;
  const bars = isSeparate ? ranges.flatMap(numbersOf).map((from) => ({ from, to: from })) : ranges;
  const inset = isSeparate ? count / 300 : 0;
  return bars.map(({ from, to }) => `M${from - 1 + inset} 1V${1 - height}H${to - inset}V1Z`).join('');
}

interface TagBarsProps {
  episodes: readonly Tagged[];
  /** Episodes up to this one are drawn faint. */
  progress?: number;
}

/** A whole show drawn by tag, with a few paths however long it is. */
export function TagBars({ episodes, progress = 0 }: TagBarsProps) {
  const colors = useColors();
  const parts = [
    { name: 'watched', opacity: 0.35, part: episodes.slice(0, progress) },
    { name: 'ahead', opacity: 1, part: episodes.slice(progress) },
  ];
  return (
    <View aria-hidden style={styles.bars}>
      <Svg width="100%" height={BARS_HEIGHT} viewBox={`0 0 ${episodes.length} 1`} preserveAspectRatio="none">
        {parts.flatMap(({ name, opacity, part }) =>
          tagSchema.options.map((tag) => (
            <Path
              key={`${name}-${tag}`}
              d={outline(rangesTagged(part, tag), LOOKS[tag].height, episodes.length)}
              fill={colors[LOOKS[tag].color]}
              opacity={opacity}
            />
          )),
        )}
      </Svg>
    </View>
  );
}

export function TagLegend({ episodes }: Pick<TagBarsProps, 'episodes'>) {
  const colors = useColors();
  const counts = countTags(episodes);
  return (
    <Inline wrap>
      {tagSchema.options
        .filter((tag) => counts[tag])
        .map((tag) => (
          <Inline key={tag} gap="xs">
            <View style={styles.key}>
              <View
                style={{ height: `${LOOKS[tag].height * 100}%`, backgroundColor: colors[LOOKS[tag].color] }}
              />
            </View>
            <Text
              variant="caption"
              color="quiet"
            >{`${counts[tag].toLocaleString('en')} ${TAG_NAMES[tag]}`}</Text>
          </Inline>
        ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bars: { borderRadius: 4, overflow: 'hidden', pointerEvents: 'none' },
  key: { width: 8, height: 11, justifyContent: 'flex-end' },
});
