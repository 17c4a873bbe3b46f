import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...rest }: LayoutProps) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Inline({ gap = 'sm', grow, wrap, style, ...rest }: LayoutProps & { wrap?: boolean }) {
  return (
    <View style={[styles.inline, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} {...rest} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
