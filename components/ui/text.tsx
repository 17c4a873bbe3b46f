import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  center?: boolean;
}

const inks: Record<string, TextStyle> = {};

/** A browser makes a class of a declared style once, and works any other out at each drawing. */
const inkOf = (color: string): TextStyle => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: TextProps) {
  const colors = useColors();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : undefined}
      style={[styles[variant], inkOf(colors[color]), center && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
