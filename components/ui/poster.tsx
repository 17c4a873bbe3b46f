import { Image } from 'expo-image';
import { useId, useState } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { corners, ON_POSTER, posterGrounds } from '@/constants/theme';
import { initialsOf, seedOf } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

interface PosterProps {
  title: Pick<TitleSummary, 'id' | 'name' | 'posterUrl'>;
  width?: number;
  style?: StyleProp<ViewStyle>;
}

export const groundOf = (titleId: string): readonly [string, string] =>
  posterGrounds[seedOf(titleId) % posterGrounds.length] ?? posterGrounds[0];

/** The drawn poster lies under the real one, so it also shows while that loads. */
export function Poster({ title, width = 56, style }: PosterProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const gradientId = useId();
  const seed = seedOf(title.id);
  const [top, bottom] = groundOf(title.id);
  const sunX = 18 + (seed % 5) * 16;
  const { posterUrl } = title;
  return (
    <View
      aria-hidden
      style={[styles.poster, { width, height: Math.round(width * 1.42), backgroundColor: bottom }, style]}
    >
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
        <Circle cx={sunX} cy="30" r="15" fill={ON_POSTER} opacity={0.2} />
        <Circle cx={100 - sunX} cy="186" r="84" fill={ON_POSTER} opacity={0.08} />
        <Circle cx={sunX} cy="200" r="82" fill={ON_POSTER} opacity={0.08} />
      </Svg>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: width * 0.32 }]}>
        {initialsOf(title.name)}
      </Text>
      {!!posterUrl && posterUrl !== failedUrl && (
        <Image
          source={posterUrl}
          alt=""
          accessibilityLabel=""
          recyclingKey={title.id}
          transition={150}
          onError={() => setFailedUrl(posterUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { ...corners.poster, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  initials: { color: ON_POSTER, fontWeight: '800', letterSpacing: 0.5 },
});
