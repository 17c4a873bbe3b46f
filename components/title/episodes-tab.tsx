import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RangeVoteSheet } from '@/components/tags/range-vote-sheet';
import { TagStrip } from '@/components/tags/tag-strip';
import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Viewing } from '@/hooks/use-episodes';
import { useHideFiller } from '@/hooks/use-hide-filler';
import { fillerAhead } from '@/model/filler-guide.util';

import { EpisodeList, type Jump } from './episode-list';
import { FillerRanges } from './filler-ranges';

interface EpisodesTabProps {
  viewing: Viewing;
  jump: Jump | null;
  onJump: (episode: number) => void;
}

export function EpisodesTab({ viewing, jump, onJump }: EpisodesTabProps) {
  const colors = useColors();
  const { episodes, entry, progress } = viewing;
  const [hideFiller, setHideFiller] = useHideFiller();
  const [isVoting, setVoting] = useState(false);
  const toSkip = fillerAhead(episodes, entry?.status === 'completed' ? 0 : progress);
  const shown = hideFiller ? episodes.filter(({ tag }) => tag !== 'filler') : episodes;
  return (
    <Column grow gap="xs">
      <Column style={[styles.guide, { borderColor: colors.line }]}>
        <TagStrip episodes={episodes} progress={progress} onJump={onJump} />
        {toSkip.length > 0 && <FillerRanges ranges={toSkip} onJump={onJump} />}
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
      </Column>
      <EpisodeList key={String(hideFiller)} viewing={viewing} shown={shown} jump={jump} />
      <RangeVoteSheet viewing={viewing} visible={isVoting} onClose={() => setVoting(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: {
    gap: 0,
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  controls: { justifyContent: 'space-between' },
  toggle: { minWidth: 140 },
  vote: { paddingHorizontal: 0 },
});
