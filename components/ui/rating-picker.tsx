import { StyleSheet, View } from 'react-native';

import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column, Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface RatingPickerProps {
  value: number | null;
  /** Pressing the chosen number again clears the rating. */
  onChange: (rating: number | null) => void;
}

/** Two rows of five, because ten in a row are too narrow for a thumb. */
export function RatingPicker({ value, onChange }: RatingPickerProps) {
  const colors = useColors();
  return (
    <Column role="radiogroup" aria-label="Your rating">
      {ROWS.map((ratings) => (
        <Inline key={ratings[0]}>
          {ratings.map((rating) => {
            const chosen = rating === value;
            const reached = rating < (value ?? 0);
            const ground = chosen ? colors.tint : reached ? colors.accentGround : colors.group;
            return (
              <View key={rating} style={styles.cell}>
                <Touchable
                  role="radio"
                  aria-label={`Rate ${rating} out of 10`}
                  aria-checked={chosen}
                  onPress={() => onChange(chosen ? null : rating)}
                  style={[
                    styles.rating,
                    { backgroundColor: ground, borderColor: chosen || reached ? ground : colors.line },
                  ]}
                >
                  <Text variant="strong" color={chosen ? 'onTint' : reached ? 'accent' : 'text'}>
                    {rating}
                  </Text>
                </Touchable>
              </View>
            );
          })}
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  rating: { ...corners.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
