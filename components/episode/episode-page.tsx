import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RangeVoteSheet } from '@/components/tags/range-vote-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleRow } from '@/components/ui/title-row';
import { space } from '@/constants/theme';
import { markWorth, toggleWatched, vote } from '@/hooks/episode-actions';
import { useOthersVotes, type Viewing } from '@/hooks/use-episodes';
import { describeEpisode, plainEpisodeName } from '@/components/episode/episode-label.util';
import type { Episode } from '@/model/tags/episode.model';
import { episodeIdOf } from '@/model/titles/title.util';

import { EpisodeSummary } from './episode-summary';
import { TagPoll } from './tag-poll';
import { WorthMark } from './worth-mark';

export function EpisodePage({ viewing, episode }: { viewing: Viewing; episode: Episode }) {
  const { title, episodes, progress } = viewing;
  const { number } = episode;
  const [isVoting, setVoting] = useState(false);
  useOthersVotes(title.id, episode.id, useIsFocused());
  const isWatched = number <= progress;
  const canLog = number <= (title.loggableEpisodes ?? Infinity);
  const open = (other: number) => router.setParams({ id: episodeIdOf(title.id, other) });

  const footer = (
    <Inline>
      <IconButton
        icon="chevron-left"
        label="Previous episode"
        disabled={number === 1}
        onPress={() => open(number - 1)}
      />
      <Button
        variant={isWatched ? 'neutral' : 'filled'}
        label={isWatched ? 'Mark unwatched' : 'Watched up to here'}
        disabled={!isWatched && !canLog}
        onPress={() => toggleWatched(title, number, progress)}
        style={styles.log}
      />
      <IconButton
        icon="chevron-right"
        label="Next episode"
        disabled={number === episodes.length}
        onPress={() => open(number + 1)}
      />
    </Inline>
  );
  return (
    <Screen
      title={plainEpisodeName(title, number)}
      subtitle={`${title.name} · ${describeEpisode(episode)}`}
      footer={footer}
    >
      {!episode.aired && (
        <Notice
          icon="schedule"
          message={
            canLog
              ? 'It is not known to have aired. Log it as watched to vote.'
              : 'Voting opens once it has aired.'
          }
        />
      )}
      <Column style={styles.voting}>
        <TagPoll episode={episode} onVote={(choice) => vote(title, [episode], choice)} />
        <Inline wrap style={styles.links}>
          {episodes.length > 1 && (
            <Button
              compact
              variant="plain"
              label="Vote on a range"
              onPress={() => setVoting(true)}
              style={styles.link}
            />
          )}
          {episode.myVote && (
            <Button
              compact
              variant="plain"
              label="Withdraw my vote"
              onPress={() => vote(title, [episode], null)}
              style={styles.link}
            />
          )}
        </Inline>
      </Column>
      {episode.tag === 'filler' && (
        <WorthMark episode={episode} onMark={(isWorth) => markWorth(title, episode, isWorth)} />
      )}
      <EpisodeSummary viewing={viewing} episode={episode} />
      <TitleRow title={title} onPress={() => router.dismissTo(`/title/${title.id}`)} />
      {isVoting && <RangeVoteSheet viewing={viewing} onClose={() => setVoting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1, paddingHorizontal: 12 },
  voting: { gap: 0, marginBottom: -space.sm },
  links: { justifyContent: 'space-between' },
  link: { paddingHorizontal: space.sm },
});
