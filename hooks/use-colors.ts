import { useColorScheme } from 'react-native';

import { palettes, type Colors } from '@/constants/theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
