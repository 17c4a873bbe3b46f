import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import type { ColorRole } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function MaterialIcon({ name, size = 22, color = 'quiet' }: IconProps) {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
