import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useMoodDay } from '@/hooks/use-mood';

import { StreakChip } from './streak-chip';

const POSTER_WIDTH = 28;

/** Today's mood check, or its pick, with the streak. */
export function MoodCard() {
  const colors = useColors();
  const { data: today } = useMoodDay();
  const pick = today?.pick;
  return (
    <Touchable
      role="link"
      onPress={() => router.push('/mood')}
      style={[styles.card, { backgroundColor: colors.accentGround }]}
    >
      {pick ? (
        <Poster title={pick.title} width={POSTER_WIDTH} style={styles.poster} />
      ) : (
        <Icon name="mood" size={22} color="accent" />
      )}
      <Inline grow wrap style={styles.content}>
        <Column style={styles.words}>
          {pick && (
            <Text variant="caption" color="accent">
              {`Today's ${pick.mood} pick`}
            </Text>
          )}
          <Text variant="label" numberOfLines={pick ? 1 : undefined}>
            {pick?.title.name ?? (today?.done ? "Today's mood check is done" : "What's your mood today?")}
          </Text>
        </Column>
        {today && (
          <Inline>
            <StreakChip streak={today.streak} />
          </Inline>
        )}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.group,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    minHeight: 48,
  },
  poster: { borderRadius: 6 },
  content: { rowGap: 4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 0 },
});
