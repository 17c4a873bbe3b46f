import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PosterTile } from '@/components/ui/poster-tile';
import { Shelf } from '@/components/ui/shelf';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useDismissedIds, useDismissing } from '@/hooks/use-dismissed';
import { useUpNext } from '@/hooks/use-feed';

/** The next entries of the franchises that the viewer has under way. */
export function UpNextRow() {
  const colors = useColors();
  const dismissed = useDismissedIds();
  const { dismiss } = useDismissing();
  const items = useUpNext().data?.items.filter(({ title }) => !dismissed.has(title.id));
  if (!items?.length) return null;
  return (
    <Shelf heading="Up next" style={styles.shelf}>
      {items.map(({ title, after }) => (
        <View key={title.id} role="listitem">
          <PosterTile
            title={title}
            detail={`After ${after}`}
            corner={
              <Touchable
                aria-label={`Not interested in ${title.name}`}
                onPress={() => dismiss(title)}
                style={styles.target}
              >
                <View style={[styles.cross, { backgroundColor: colors.artShade }]}>
                  <Icon name="close" size={16} color="onArt" />
                </View>
              </Touchable>
            }
          />
        </View>
      ))}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingTop: space.sm, paddingBottom: space.md },
  target: { alignItems: 'flex-end', padding: 6 },
  cross: { ...corners.pill, padding: space.xs },
});
