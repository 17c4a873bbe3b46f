import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  label: string;
  detail?: string;
  /** The current setting, shown at the end. */
  value?: string;
  icon?: IconName;
  danger?: boolean;
  onPress?: () => void;
  /** Stands at the end in place of the chevron. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
}

export function Row({ label, detail, value, icon, danger, onPress, trailing }: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text color={danger ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
          {!!value && (
            <Text color="quiet" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && !danger && <Icon name="chevron-right" size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  // A value that does not fit beside its label goes under it.
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
});
