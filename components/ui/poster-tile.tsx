import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { TitleSummary } from '@/model/titles/title.model';

import { Poster } from './poster';
import { ScoreBadge } from './score-badge';
import { Text } from './text';
import { Touchable } from './touchable';

const SHELF_WIDTH = 98;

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
export function PosterTile({ title, width = SHELF_WIDTH, detail, score, corner }: PosterTileProps) {
  return (
    <View style={{ width }}>
      <Touchable role="link" onPress={() => router.push(`/title/${title.id}`)}>
        <Poster title={title} width={width} />
        <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.name}>
          {title.name}
        </Text>
        {!!detail && (
          <Text variant="note" color="quiet" numberOfLines={2} maxFontSizeMultiplier={1.3}>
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
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'box-none' },
});
