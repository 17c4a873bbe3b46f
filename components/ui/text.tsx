import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: TextProps) {
  const colors = useColors();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : undefined}
      style={[typography[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
