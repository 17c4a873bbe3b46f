import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RangeVoteSheet } from '@/components/tags/range-vote-sheet';
import { TagStrip } from '@/components/tags/tag-strip';
import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Viewing } from '@/hooks/use-episodes';
import { useHideFiller } from '@/hooks/use-hide-filler';
import { fillerAhead } from '@/model/tags/filler-guide.util';

import { EpisodeList, type Jump } from './episode-list';
import { FillerRanges } from './filler-ranges';

/** On a shorter screen, or with larger text, the strip scrolls with the list to leave it room. */
const MIN_PINNED_HEIGHT = 640;

interface EpisodesTabProps {
  viewing: Viewing;
  jump: Jump | null;
  onJump: (episode: number) => void;
}

export function EpisodesTab({ viewing, jump, onJump }: EpisodesTabProps) {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_PINNED_HEIGHT;
  const { episodes, entry, progress } = viewing;
  const [hideFiller, setHideFiller] = useHideFiller();
  const [isVoting, setVoting] = useState(false);
  const toSkip = fillerAhead(episodes, entry?.status === 'completed' ? 0 : progress);
  const shown = hideFiller ? episodes.filter(({ tag }) => tag !== 'filler') : episodes;
  const guide = (
    <View style={styles.guide}>
      <TagStrip episodes={episodes} arcs={viewing.arcs} progress={progress} onJump={onJump} />
      {toSkip.length > 0 && <FillerRanges ranges={toSkip} onJump={onJump} />}
    </View>
  );
  return (
    <Column grow gap="xs">
      <View style={[styles.pinned, { borderColor: colors.line }]}>
        {isPinned && guide}
        <Inline wrap style={styles.controls}>
          <Column style={styles.toggle}>
            <SwitchRow flush label="Hide filler" value={hideFiller} onChange={setHideFiller} />
          </Column>
          <Button
            compact
            variant="plain"
            label="Vote on a range"
            onPress={() => setVoting(true)}
            style={styles.vote}
          />
        </Inline>
      </View>
      <EpisodeList
        key={String(hideFiller)}
        viewing={viewing}
        shown={shown}
        jump={jump}
        header={isPinned ? null : guide}
      />
      {isVoting && <RangeVoteSheet viewing={viewing} onClose={() => setVoting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  pinned: { borderBottomWidth: StyleSheet.hairlineWidth },
  guide: { paddingTop: space.xs, paddingHorizontal: space.xs },
  controls: { justifyContent: 'space-between', paddingHorizontal: space.xs },
  toggle: { minWidth: 140 },
  vote: { paddingHorizontal: 0 },
});
