import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Convention } from '@/model/conventions/convention.model';
import { calendarLeafOf, describeDays } from '@/model/time/date-label.util';
import { regionName } from '@/utils/regions.util';

interface ConventionListProps {
  conventions: Convention[];
  /** Gives each row an edit button. */
  onEdit?: (convention: Convention) => void;
}

function CalendarLeaf({ day }: { day: string }) {
  const colors = useColors();
  const { month, date } = calendarLeafOf(day);
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: colors.accentGround }]}>
      <Text variant="caption" color="accent">
        {month}
      </Text>
      <Text variant="heading" color="accent">
        {date}
      </Text>
    </View>
  );
}

export function ConventionList({ conventions, onEdit }: ConventionListProps) {
  return (
    <List
      tabIndex={0}
      data={conventions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Inline style={styles.row}>
          <CalendarLeaf day={item.startDate} />
          <Column grow gap="xs">
            <Text variant="strong">{item.name}</Text>
            <Text variant="small" color="quiet">
              {`${item.city}, ${regionName(item.country)}\n${describeDays(item.startDate, item.endDate)}`}
            </Text>
          </Column>
          {onEdit && <IconButton icon="edit" label={`Edit ${item.name}`} onPress={() => onEdit(item)} />}
        </Inline>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: space.sm },
  leaf: { ...corners.poster, minWidth: 52, alignItems: 'center', padding: space.sm },
});
