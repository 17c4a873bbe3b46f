import { StyleSheet } from 'react-native';

import { TagLegend } from '@/components/tags/tag-bars';
import { TagStrip } from '@/components/tags/tag-strip';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ColorRole } from '@/constants/theme';
import type { Viewing } from '@/hooks/use-episodes';
import { formatRange } from '@/model/tags/episode-range.util';
import type { EpisodeRange } from '@/model/tags/episode.model';
import { countTags, fillerAhead } from '@/model/tags/filler-guide.util';
import { formatDuration, timeToFinish } from '@/model/tags/time-to-finish.util';

const SHOWN_RANGES = 12;

function Figure({ minutes, caption, color }: { minutes: number; caption: string; color: ColorRole }) {
  return (
    <Text variant="small" color="quiet" style={styles.figure}>
      <Text color={color} maxFontSizeMultiplier={1.5} style={styles.minutes}>
        {formatDuration(minutes)}
      </Text>
      {`\n${caption}`}
    </Text>
  );
}

/** Each range is a text of its own, so that no line breaks inside one. */
function RangeLine({ ranges }: { ranges: EpisodeRange[] }) {
  const more = ranges.length - SHOWN_RANGES;
  const words = [
    ...ranges.slice(0, SHOWN_RANGES).map(formatRange),
    ...(more > 0 ? [`and ${more} more`] : []),
  ];
  return (
    <Inline wrap style={styles.tight}>
      {words.map((word, index) => (
        <Text key={word} variant="small" color="quiet">
          {index < words.length - 1 ? `${word}, ` : word}
        </Text>
      ))}
    </Inline>
  );
}

interface TimeCardProps {
  viewing: Viewing;
  onJump: (episode: number) => void;
}

/** Time to finish, the show by tag, and what to skip from the viewer's place on. */
export function TimeCard({ viewing: { title, episodes, arcs, entry, progress }, onJump }: TimeCardProps) {
  // With nothing left, the whole show's figures are the useful ones.
  const isThrough = entry?.status === 'completed' || progress >= (title.episodeCount ?? Infinity);
  const from = isThrough ? 0 : progress;
  const { total, fillerAware, isEstimate, isCatchUp } = timeToFinish(title, episodes, from);
  const toSkip = fillerAhead(episodes, from);
  const isTagged = countTags(episodes).unknown < episodes.length;
  const caption = isCatchUp && !isThrough ? 'to catch up' : from ? 'left' : 'total';
  return (
    <Group style={styles.card}>
      {total > 0 ? (
        <Column gap="xs">
          <Inline wrap>
            <Figure minutes={total} caption={caption} color="text" />
            <Figure minutes={fillerAware} caption="filler-aware" color="accent" />
          </Inline>
          {isEstimate && (
            <Text variant="small" color="quiet">
              Estimated: the catalogue has no episode length.
            </Text>
          )}
        </Column>
      ) : (
        <Text variant="strong">You have logged every episode known so far.</Text>
      )}
      {episodes.length > 1 && (
        <Column>
          <TagStrip episodes={episodes} arcs={arcs} progress={progress} onJump={onJump} />
          {isTagged && <TagLegend episodes={episodes} />}
        </Column>
      )}
      {total > fillerAware && (
        <Column style={styles.tight}>
          <Text variant="label">{`Skipping filler saves ${formatDuration(total - fillerAware)}`}</Text>
          <RangeLine ranges={toSkip} />
        </Column>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  figure: { flexGrow: 1, flexBasis: 112 },
  minutes: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  tight: { gap: 0 },
});
