import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useUpNext } from '@/hooks/use-feed';

import { Strip } from './strip';

/** The next entries of the franchises that the viewer has under way. */
export function UpNextRow() {
  const colors = useColors();
  const items = useUpNext().data?.items;
  if (!items?.length) return null;
  return (
    <Column>
      <Text variant="heading">Up next</Text>
      <Strip>
        {items.map(({ title, after }) => (
          <View key={title.id} style={[styles.item, { backgroundColor: colors.group }]}>
            <TitleRow title={title} detail={`After ${after}`} />
          </View>
        ))}
      </Strip>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { ...corners.group, width: 264, justifyContent: 'center', paddingHorizontal: space.sm },
});
