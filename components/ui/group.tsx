import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';
import { Text } from './text';

interface GroupProps {
  title?: string;
  footnote?: string;
  /** For `Row` and `SwitchRow` children: no padding, and a line between them. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Group({ title, footnote, rows, style, children }: GroupProps) {
  const colors = useColors();
  const divided = Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
      {child}
    </Fragment>
  ));
  return (
    <Column>
      {!!title && (
        <Text role="heading" variant="label" color="quiet" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={[styles.group, !rows && styles.padded, { backgroundColor: colors.group }, style]}>
        {rows ? divided : children}
      </View>
      {!!footnote && (
        <Text variant="small" color="quiet" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { ...corners.group, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
  line: { height: StyleSheet.hairlineWidth, marginLeft: space.md },
  caption: { paddingHorizontal: space.xs },
});
