import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useMoodDay } from '@/hooks/use-mood';

import { StreakChip } from './streak-chip';

const PICTURE_WIDTH = 44;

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
        <Poster title={pick.title} width={PICTURE_WIDTH} />
      ) : (
        <View style={[styles.badge, { backgroundColor: colors.panel }]}>
          <Icon name="mood" size={26} color="accent" />
        </View>
      )}
      <Column grow gap="xs">
        {pick && (
          <Text variant="caption" color="accent">
            {`Today's ${pick.mood} pick`}
          </Text>
        )}
        <Text variant="strong" numberOfLines={2}>
          {pick?.title.name ?? (today?.done ? "Today's mood check is done" : "What's your mood today?")}
        </Text>
        {today && <StreakChip streak={today.streak} />}
      </Column>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.group, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, minHeight: 76 },
  badge: {
    ...corners.pill,
    width: PICTURE_WIDTH,
    height: PICTURE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
