import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ON_POSTER } from '@/constants/theme';

import { posterArtOf } from './poster-art.util';

export function PosterGround({ titleId }: { titleId: string }) {
  const gradientId = useId();
  const { top, bottom, discs } = posterArtOf(titleId);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 142"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.4" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="142" fill={`url(#${gradientId})`} />
      {discs.map((disc) => (
        <Circle key={disc.cy} {...disc} fill={ON_POSTER} />
      ))}
    </Svg>
  );
}
