import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, ON_POSTER } from '@/constants/theme';
import { initialsOf } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { PosterGround } from './poster-ground';
import { PosterPhoto } from './poster-photo';

export { groundOf } from './poster-art.util';

interface PosterProps {
  title: Pick<TitleSummary, 'id' | 'name' | 'posterUrl'>;
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** The drawn poster lies under the real one, so it also shows while that loads. */
export function Poster({ title, width = 56, style }: PosterProps) {
  return (
    <View aria-hidden style={[styles.poster, { width, height: Math.round(width * 1.42) }, style]}>
      <PosterGround titleId={title.id} />
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: width * 0.32 }]}>
        {initialsOf(title.name)}
      </Text>
      {!!title.posterUrl && <PosterPhoto url={title.posterUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { ...corners.poster, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  initials: { color: ON_POSTER, fontWeight: '800', letterSpacing: 0.5 },
});
