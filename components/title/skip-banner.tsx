import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { skipFiller } from '@/hooks/episode-actions';
import { useColors } from '@/hooks/use-colors';
import type { Viewing } from '@/hooks/use-episodes';
import { formatRange } from '@/model/tags/episode-range.util';
import { describeSkip, fillerToSkip, worthWatchingIn } from '@/model/tags/filler-guide.util';
import { formatDuration, timeToFinish } from '@/model/tags/time-to-finish.util';

interface SkipBannerProps {
  viewing: Viewing;
  /** Gets the episode that is next after the skip. */
  onSkipped: (next: number) => void;
}

/** Shows only while the next episode is filler. */
export function SkipBanner({ viewing: { title, episodes, entry, progress }, onSkipped }: SkipBannerProps) {
  const colors = useColors();
  const range = fillerToSkip(episodes, progress);
  if (!range || entry?.status === 'completed' || episodes.length === 1) return null;
  const saved = timeToFinish(title, episodes.slice(0, range.to), progress).total;
  const worth = worthWatchingIn(episodes.slice(range.from - 1, range.to));

  const skip = () => {
    skipFiller(title, range);
    onSkipped(range.to + 1);
  };
  return (
    <Inline wrap style={[styles.banner, { backgroundColor: colors.fillerGround }]}>
      <Column style={styles.words}>
        <Text variant="label" color="filler">{`Filler ${formatRange(range)}`}</Text>
        <Text variant="small" color="filler">{`Save ${formatDuration(saved)}`}</Text>
      </Column>
      <Button
        compact
        variant="neutral"
        label={describeSkip(episodes, range)}
        onPress={skip}
        style={{ backgroundColor: colors.panel }}
      />
      {!!worth && (
        <Text
          variant="small"
          color="filler"
          numberOfLines={2}
          style={styles.worth}
        >{`Worth watching: episode${/\D/.test(worth) ? 's' : ''} ${worth}`}</Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { ...corners.group, padding: 6, paddingLeft: 12, columnGap: space.xs },
  words: { flexGrow: 1, gap: 0 },
  worth: { width: '100%' },
});
