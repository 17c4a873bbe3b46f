import { StyleSheet, View } from 'react-native';

import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** Names the whole control for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `radio` where it sets a value instead of switching a view. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isCrowded = options.length > 4;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.group }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCrowded && styles.narrow,
              chosen && [styles.chosen, { backgroundColor: colors.raised }],
            ]}
          >
            <Text
              variant="label"
              color={chosen ? 'text' : 'quiet'}
              center
              style={[options.length > 3 && styles.tight, isCrowded && styles.tighter]}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="caption" color={chosen ? 'accent' : 'quiet'}>
                {option.count.toLocaleString()}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.group, flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    padding: space.xs,
  },
  chosen: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  tight: { fontSize: 13, lineHeight: 18 },
  tighter: { fontSize: 12, letterSpacing: -0.2 },
  narrow: { paddingHorizontal: 1 },
});
