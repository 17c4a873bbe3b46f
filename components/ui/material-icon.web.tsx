import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import { useColors } from '@/hooks/use-colors';

import type { IconProps } from './material-icon';

const FAMILY = 'material-icons';
const file = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf');
document.fonts.add(new FontFace(FAMILY, `url("${file}")`, { display: 'block' }));

/** One bare element. The library's is three components, and draws every icon again once the font has come. */
export function MaterialIcon({ name, size = 22, color = 'quiet' }: IconProps) {
  const colors = useColors();
  return (
    <span
      aria-hidden
      style={{ font: `${size}px/1 ${FAMILY}`, color: colors[color], flexShrink: 0, userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
