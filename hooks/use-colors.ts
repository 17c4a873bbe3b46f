import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Colors } from '@/constants/theme';

const systemColors = (): Colors => (Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light);

// One listener for the app: the web's useColorScheme subscribes anew at every render, and can miss a change.
const usePalette = create<Colors>(systemColors);
Appearance.addChangeListener(() => usePalette.setState(systemColors(), true));

export function useColors(): Colors {
  return usePalette();
}
