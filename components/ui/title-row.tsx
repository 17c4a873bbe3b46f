import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { describeTitle } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { Column, Inline } from './layout';
import { Poster } from './poster';
import { Text } from './text';
import { Touchable } from './touchable';

interface TitleRowProps {
  title: TitleSummary;
  /** Replaces the line of format, year and length; null leaves it out. */
  detail?: string | null;
  /** Replaces opening the title's page. */
  onPress?: () => void;
  /** Controls at the end of the row. */
  trailing?: ReactNode;
  /** Goes under the name, such as chips or a progress bar. No controls. */
  children?: ReactNode;
}

export function TitleRow({
  title,
  detail = describeTitle(title),
  onPress,
  trailing,
  children,
}: TitleRowProps) {
  const open = () => router.push(`/title/${title.id}`);
  return (
    <Inline style={styles.row}>
      <Touchable role={onPress ? 'button' : 'link'} onPress={onPress ?? open} style={styles.target}>
        <Poster title={title} width={52} />
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title.name}
          </Text>
          {!!detail && (
            <Text variant="small" color="quiet" numberOfLines={2}>
              {detail}
            </Text>
          )}
          {children}
        </Column>
      </Touchable>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
