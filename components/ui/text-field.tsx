import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corners, space, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, hideLabel, hint, error, icon, trailing, style, ...rest }: TextFieldProps) {
  const colors = useColors();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text aria-hidden variant="label" color="quiet" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.panel, borderColor: error ? colors.danger : colors.outline },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quiet}
          style={[
            styles.input,
            icon && styles.afterIcon,
            !!trailing && styles.beforeTrailing,
            { color: colors.text },
            style,
          ]}
          {...rest}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {!!(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'quiet'}
          style={styles.caption}
        >
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { ...corners.group, borderWidth: 1, justifyContent: 'center' },
  input: {
    ...corners.group,
    fontSize: typography.body.fontSize,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  afterIcon: { paddingLeft: 40 },
  beforeTrailing: { paddingRight: 48 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 2 },
  caption: { paddingHorizontal: space.xs },
});
