import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WatchButton } from '@/components/watch/watch-button';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useEntry } from '@/hooks/use-list';
import type { Card } from '@/model/feed/feed.model';
import { describeTitle } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { MatchChips } from './match-chips';

export interface CardActions {
  onExplain: (title: TitleSummary) => void;
  onEdit: (title: TitleSummary) => void;
  onDismiss: (title: TitleSummary) => void;
}

export function FeedCard({ card, onExplain, onEdit, onDismiss }: CardActions & { card: Card }) {
  const colors = useColors();
  const { title, chips, communityScore } = card;
  const entry = useEntry(title.id);
  const open = () => router.push(`/title/${title.id}`);
  return (
    <Column role="article" aria-label={title.name} style={[styles.card, { backgroundColor: colors.group }]}>
      <Inline style={styles.top}>
        <Touchable aria-hidden tabIndex={-1} onPress={open}>
          <Poster title={title} width={84} />
        </Touchable>
        <Column grow gap="xs">
          <Touchable role="link" onPress={open} style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {title.name}
            </Text>
            <Text variant="small" color="quiet">
              {describeTitle(title)}
            </Text>
            {communityScore !== null && (
              <Inline gap="xs">
                <Icon name="star" size={14} color="mixed" />
                <Text variant="caption" color="quiet">
                  {`${communityScore.toFixed(1)} average`}
                </Text>
              </Inline>
            )}
          </Touchable>
          <Inline wrap gap="xs">
            <WatchButton compact variant="filled" titleId={title.id} style={styles.watch} />
            <IconButton
              variant="plain"
              icon={entry ? 'check' : 'add'}
              label={`${entry ? 'Edit' : 'Add or rate'} ${title.name}`}
              onPress={() => onEdit(title)}
            />
            <IconButton
              variant="plain"
              icon="visibility-off"
              label={`Not interested in ${title.name}`}
              onPress={() => onDismiss(title)}
            />
          </Inline>
        </Column>
      </Inline>
      <MatchChips chips={chips} onPress={() => onExplain(title)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.group, padding: 12, marginBottom: 12 },
  top: { alignItems: 'stretch', gap: 12 },
  words: { flexGrow: 1, gap: 2 },
  watch: { flexGrow: 1, maxWidth: 160, paddingLeft: space.sm, paddingRight: 12 },
});
