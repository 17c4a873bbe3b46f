import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  /** `danger` marks an error, which a screen reader announces. */
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** A banner inside a screen. */
export function Notice({ message, tone = 'accent', icon, action }: NoticeProps) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError && message);
  return (
    <Inline
      role={isError ? 'alert' : undefined}
      style={[styles.notice, !action && styles.plain, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon ?? (isError ? 'error-outline' : 'info-outline')} size={20} color={ink} />
      <Text variant="label" color={ink} style={styles.message}>
        {message}
      </Text>
      {action}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { ...corners.group, paddingLeft: 12, paddingRight: space.xs },
  plain: { paddingRight: 12 },
  message: { flex: 1, paddingVertical: 12 },
});
