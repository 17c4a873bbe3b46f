import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/constants/theme';
import type { TitleSummary } from '@/model/titles/title.model';

import { Poster } from './poster';
import { ScoreBadge } from './score-badge';
import { Text } from './text';
import { Touchable } from './touchable';

const TILE_WIDTH = 96;

/** A tile grows with the viewer's text size, so that its words stay whole. */
export const useTileWidth = (): number =>
  Math.round(TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale));

interface PosterTileProps {
  title: TitleSummary;
  width?: number;
  detail?: string | null;
  /** The catalogue's average rating. */
  score?: number | null;
  /** Lies over the poster's top right corner. */
  corner?: ReactNode;
}

/** A poster with its name, for a shelf or a grid. It opens the title. */
export function PosterTile({ title, width: given, detail, score, corner }: PosterTileProps) {
  const usual = useTileWidth();
  const width = given ?? usual;
  return (
    <View style={{ width }}>
      <Touchable role="link" onPress={() => router.push(`/title/${title.id}`)}>
        <Poster title={title} width={width} />
        <Text variant="caption" numberOfLines={3} style={[styles.name, styles.words]}>
          {title.name}
        </Text>
        {!!detail && (
          <Text variant="note" color="quiet" numberOfLines={2} style={styles.words}>
            {detail}
          </Text>
        )}
        {!!score && <ScoreBadge score={score} />}
      </Touchable>
      {!!corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: space.xs + 2 },
  // A browser tells no text size, so there a word that is too long ends in an ellipsis.
  words: Platform.select<object>({ web: { wordWrap: 'normal' }, default: {} }),
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'box-none' },
});
