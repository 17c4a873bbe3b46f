import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

/** A part of the overview. `tight` is for content that brings its own margin. */
export function Section({
  heading,
  tight,
  children,
}: {
  heading: string;
  tight?: boolean;
  children: ReactNode;
}) {
  return (
    <Column style={tight && styles.tight}>
      <Text role="heading" variant="label" color="quiet" style={styles.heading}>
        {heading}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 2 },
  heading: { paddingHorizontal: space.xs },
});
