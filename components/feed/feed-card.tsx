import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { groundOf, Poster } from '@/components/ui/poster';
import { PosterBackdrop } from '@/components/ui/poster-backdrop';
import { ScoreBadge } from '@/components/ui/score-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WatchButton } from '@/components/watch/watch-button';
import { corners, space } from '@/constants/theme';
import { useEntry } from '@/hooks/use-list';
import type { Card } from '@/model/feed/feed.model';
import { describeTitle } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { MatchChips } from './match-chips';

const POSTER_WIDTH = 108;
/** A name of up to this many letters leaves its second line to the premise. */
const ONE_LINE_NAME = 20;

export interface CardActions {
  onExplain: (card: Card) => void;
  onEdit: (title: TitleSummary) => void;
  onDismiss: (title: TitleSummary) => void;
}

export function FeedCard({ card, onExplain, onEdit, onDismiss }: CardActions & { card: Card }) {
  const { title, premise, communityScore } = card;
  const entry = useEntry(title.id);
  const open = () => router.push(`/title/${title.id}`);
  return (
    <View
      role="article"
      aria-label={title.name}
      style={[styles.card, { backgroundColor: groundOf(title.id)[1] }]}
    >
      <PosterBackdrop title={title} />
      <View style={styles.top}>
        <View>
          <Touchable aria-hidden tabIndex={-1} onPress={open} style={styles.picture}>
            <Poster title={title} width={POSTER_WIDTH} style={styles.poster} />
          </Touchable>
          {communityScore !== null && <ScoreBadge score={communityScore} />}
        </View>
        <Column grow style={styles.side}>
          <Touchable role="link" onPress={open} style={styles.words}>
            <Text variant="strong" color="onArt" numberOfLines={2} style={styles.name}>
              {title.name}
            </Text>
            <Text variant="caption" color="quietOnArt">
              {describeTitle(title)}
            </Text>
            {!!premise && (
              <Text
                variant="note"
                color="quietOnArt"
                numberOfLines={title.name.length > ONE_LINE_NAME ? 2 : 3}
              >
                {premise}
              </Text>
            )}
          </Touchable>
          <Inline wrap style={styles.actions}>
            <WatchButton compact variant="filledOnArt" titleId={title.id} style={styles.watch} />
            <IconButton
              variant="plainOnArt"
              icon={entry ? 'check' : 'add'}
              label={`${entry ? 'Edit' : 'Add or rate'} ${title.name}`}
              onPress={() => onEdit(title)}
            />
            <IconButton
              variant="plainOnArt"
              icon="visibility-off"
              label={`Not interested in ${title.name}`}
              onPress={() => onDismiss(title)}
            />
          </Inline>
        </Column>
      </View>
      <MatchChips card={card} onPress={() => onExplain(card)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.group, overflow: 'hidden', marginBottom: 10 },
  top: { flexDirection: 'row' },
  picture: { flexGrow: 1 },
  poster: { flexGrow: 1, borderRadius: 0 },
  side: { gap: space.xs, paddingTop: space.sm, paddingBottom: 6, paddingLeft: 12, paddingRight: space.xs },
  words: { flexGrow: 1, gap: 2, paddingRight: 6 },
  name: { lineHeight: 19, fontWeight: '700' },
  actions: { gap: 0 },
  watch: { flexGrow: 1, maxWidth: 160, marginRight: space.xs, paddingLeft: space.sm, paddingRight: 12 },
});
