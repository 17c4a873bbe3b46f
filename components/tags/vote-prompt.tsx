import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { AFTER_TAP_MS, corners, space, tones } from '@/constants/theme';
import { vote } from '@/hooks/episode-actions';
import { useColors } from '@/hooks/use-colors';
import { useViewing } from '@/hooks/use-episodes';
import { useLastLog, type Log } from '@/hooks/use-last-log';
import { useLayer } from '@/hooks/use-layer';
import { plainEpisodeName } from '@/components/episode/episode-label.util';
import type { Episode } from '@/model/tags/episode.model';
import { needsVotes, TAG_CHOICES, TAG_NAMES } from '@/model/tags/tag.util';
import type { TagChoice, TitleSummary } from '@/model/titles/title.model';
import { dismissToast, showToast, useToast } from '@/utils/toast.util';

interface QuestionProps {
  title: TitleSummary;
  episode: Episode;
  onDismiss: () => void;
}

/** It stands where the toast would, so it carries the toast's message and Undo itself. */
function Question({ title, episode, onDismiss }: QuestionProps) {
  const colors = useColors();
  const { isCovered } = useLayer('bottom');
  const toast = useToast((state) => (isCovered ? null : state.toast));

  const name = plainEpisodeName(title, episode.number).toLowerCase();
  const cast = (choice: TagChoice) =>
    showToast(`Voted ${TAG_NAMES[choice]} on ${name}`, vote(title, [episode], choice));
  const undo = () => {
    dismissToast();
    toast?.undo?.();
  };

  return (
    <Column gap="xs" style={[styles.card, { backgroundColor: colors.group }]}>
      <Inline gap="xs">
        <Column grow aria-live="polite" style={styles.words}>
          <Text variant="label">{`Was ${name} canon?`}</Text>
          <Text variant="small" color="quiet" numberOfLines={2}>
            {toast?.message ?? title.name}
          </Text>
        </Column>
        {toast?.undo && <Button compact variant="plain" label="Undo" onPress={undo} style={styles.undo} />}
        <IconButton icon="close" label="Stop asking for votes on this title" onPress={onDismiss} />
      </Inline>
      <Inline>
        {TAG_CHOICES.map((choice) => (
          <Touchable
            key={choice}
            aria-label={`Vote ${TAG_NAMES[choice]}`}
            onPress={() => cast(choice)}
            style={[styles.choice, { backgroundColor: colors[tones[choice].ground] }]}
          >
            <Text variant="label" color={choice}>
              {TAG_NAMES[choice]}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Column>
  );
}

function QuestionIfNeeded({ log, onDismiss }: { log: Log; onDismiss: () => void }) {
  const { data } = useViewing(log.titleId);
  const episode = data?.episodes.at(log.episode - 1);
  if (!data || !episode || data.progress !== log.episode) return null;
  if (episode.myVote || !needsVotes(episode.votes, episode.seed)) return null;
  return <Question title={data.title} episode={episode} onDismiss={onDismiss} />;
}

/** Asks for a vote after an episode is logged on this screen, if its tag is unknown or contested. */
export function VotePrompt() {
  const log = useLastLog();
  const [settledId] = useDebounce(log?.titleId, AFTER_TAP_MS);
  const [mutedTitleIds, setMutedTitleIds] = useState<string[]>([]);
  if (!log || log.titleId !== settledId || mutedTitleIds.includes(log.titleId)) return null;
  return <QuestionIfNeeded log={log} onDismiss={() => setMutedTitleIds([...mutedTitleIds, log.titleId])} />;
}

const styles = StyleSheet.create({
  card: { ...corners.group, padding: space.sm, marginBottom: space.sm },
  words: { gap: 0, paddingLeft: space.sm },
  undo: { paddingHorizontal: space.sm },
  choice: { ...corners.pill, flex: 1, alignItems: 'center', justifyContent: 'center' },
});
