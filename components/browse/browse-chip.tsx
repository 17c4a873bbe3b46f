import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { describeBrowsing } from '@/model/browse/browse-label.util';
import type { BrowseFilters } from '@/model/browse/browse.model';

import { openBrowse } from './open-browse';

/** A genre, studio, actor or season that opens Browse. */
export function BrowseChip({ filters, icon }: { filters: BrowseFilters; icon?: IconName }) {
  const colors = useColors();
  return (
    <Touchable
      role="link"
      accessibilityHint="Browses its titles"
      onPress={() => openBrowse(filters)}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors.accentGround }]}>
        {icon && <Icon name={icon} size={16} color="accent" />}
        <Text variant="label" color="accent" style={styles.label}>
          {describeBrowsing(filters)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    ...corners.group,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
});
