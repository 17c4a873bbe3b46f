import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { PosterTile } from '@/components/ui/poster-tile';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useEntry } from '@/hooks/use-list';
import type { Shelf } from '@/model/list/list.model';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import { FORMAT_NAMES } from '@/model/titles/title-label.util';

const SHELF_ICONS: Record<Shelf, IconName> = {
  watching: 'play-arrow',
  onHold: 'pause',
  planned: 'bookmark',
  completed: 'check',
  dropped: 'block',
};

/** A poster tile that shows whether its title is on the viewer's list. */
export function ListedTile({ title, detail, ...tile }: Omit<ComponentProps<typeof PosterTile>, 'corner'>) {
  const colors = useColors();
  const entry = useEntry(title.id);
  const facts = [title.format && FORMAT_NAMES[title.format], title.startDate?.slice(0, 4)];
  const mark = entry && (
    <View
      accessible
      role="img"
      aria-label={SHELF_NAMES[shelfOf(entry)]}
      style={[styles.mark, { backgroundColor: colors.artShade }]}
    >
      <Icon name={SHELF_ICONS[shelfOf(entry)]} size={14} color="onArt" />
    </View>
  );
  return (
    <PosterTile title={title} detail={detail ?? facts.filter(Boolean).join(' · ')} corner={mark} {...tile} />
  );
}

const styles = StyleSheet.create({
  mark: { ...corners.pill, margin: 6, padding: 3, pointerEvents: 'none' },
});
