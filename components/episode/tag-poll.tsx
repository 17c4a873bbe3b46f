import { StyleSheet, View } from 'react-native';

import { toneOf } from '@/components/tags/tag-badge';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space, tones, typography } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Episode } from '@/model/tags/episode.model';
import { explainTag, TAG_CHOICES, TAG_NAMES, totalOf } from '@/model/tags/tag.util';
import { countOf } from '@/model/titles/title-label.util';
import type { TagChoice } from '@/model/titles/title.model';

const MEANINGS: Record<TagChoice, string> = {
  canon: 'Part of the story',
  mixed: 'Story and padding',
  filler: 'Safe to skip',
};

interface TagPollProps {
  episode: Episode;
  onVote: (choice: TagChoice | null) => void;
}

function Option({ episode, choice, onVote }: TagPollProps & { choice: TagChoice }) {
  const colors = useColors();
  const count = episode.votes[choice];
  const isMine = episode.myVote === choice;
  return (
    <Touchable
      role="radio"
      aria-label={`${TAG_NAMES[choice]}, ${countOf(count, 'vote')}`}
      aria-checked={isMine}
      disabled={!episode.aired}
      onPress={() => isMine || onVote(choice)}
      style={[
        styles.option,
        { backgroundColor: colors.panel, borderColor: isMine ? colors[choice] : colors.panel },
      ]}
    >
      <Icon
        name={isMine ? 'check-circle' : 'radio-button-unchecked'}
        size={24}
        color={isMine ? choice : 'outline'}
      />
      <Column grow gap="xs">
        <Inline>
          <Text variant="strong">{TAG_NAMES[choice]}</Text>
          <Text variant="small" color={isMine ? choice : 'quiet'} style={styles.meaning}>
            {isMine ? 'Your vote' : MEANINGS[choice]}
          </Text>
          <Text variant="label">{count.toLocaleString('en')}</Text>
        </Inline>
        <View style={[styles.track, { backgroundColor: colors.line }]}>
          <View
            style={[
              styles.track,
              {
                width: `${(100 * count) / (totalOf(episode.votes) || 1)}%`,
                backgroundColor: colors[`${choice}Bar`],
              },
            ]}
          />
        </View>
      </Column>
    </Touchable>
  );
}

/** The tag, why it stands, and the counts as bars that take the viewer's vote. */
export function TagPoll({ episode, onVote }: TagPollProps) {
  const { tag, votes, seed } = episode;
  return (
    <Group style={styles.poll}>
      <Column aria-live="polite" style={styles.verdict}>
        <Text
          role="heading"
          color={tones[toneOf(tag)].ink}
          maxFontSizeMultiplier={1.5}
          style={typography.title}
        >
          {TAG_NAMES[tag]}
        </Text>
        <Text variant="small" color="quiet">
          {explainTag(votes, seed)}
        </Text>
      </Column>
      <Column role="radiogroup" aria-label="Your vote" style={styles.options}>
        {TAG_CHOICES.map((choice) => (
          <Option key={choice} episode={episode} choice={choice} onVote={onVote} />
        ))}
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  poll: { padding: space.sm },
  verdict: { gap: 0, padding: space.sm, paddingBottom: space.xs },
  options: { gap: 6 },
  option: {
    borderRadius: 12,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
  },
  meaning: { flex: 1 },
  track: { ...corners.pill, height: 6 },
});
