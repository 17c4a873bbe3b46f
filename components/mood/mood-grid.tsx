import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space, tones } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { moodSchema, type Mood } from '@/model/mood/mood.model';

import { MOOD_LOOKS } from './mood-looks';

interface MoodGridProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodGrid({ value, onChange }: MoodGridProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.grid}>
      {moodSchema.options.map((mood) => {
        const { name, hint, icon, tone } = MOOD_LOOKS[mood];
        const { ink, ground } = tones[tone];
        const chosen = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            accessibilityHint={hint}
            onPress={() => onChange(mood)}
            style={[
              styles.tile,
              { backgroundColor: colors[ground], borderColor: colors[chosen ? ink : ground] },
            ]}
          >
            <View style={styles.icons}>
              <Icon name={icon} size={30} color={ink} />
              {chosen && <Icon name="check-circle" color={ink} />}
            </View>
            <Text variant="strong">{name}</Text>
            <Text variant="small" color={ink}>
              {hint}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { ...corners.group, flexGrow: 1, flexBasis: '40%', minWidth: 'auto', borderWidth: 2, padding: 14 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.lg },
});
