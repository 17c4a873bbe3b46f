import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { TitleSummary } from '@/model/titles/title.model';

import { groundOf } from './poster';
import { PosterPhoto } from './poster-photo';

const BLUR = 36;

/** The poster's own colours, blurred and shaded so that white text reads on any of them. */
export function PosterBackdrop({ title: { id, posterUrl } }: { title: TitleSummary }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: groundOf(id)[0] }]}>
      {!!posterUrl && (
        <View style={styles.blur}>
          <PosterPhoto url={posterUrl} blur={BLUR} />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.artShade }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A blur fades toward its edges, so those lie outside the frame.
  blur: { position: 'absolute', inset: -2 * BLUR, filter: 'saturate(2)' },
});
