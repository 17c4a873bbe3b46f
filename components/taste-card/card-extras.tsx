import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/group';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { LOVED_RATING, type TasteCard } from '@/model/taste-card/taste-card.model';

const PREVIEWED = 3;

/** All that a code gives away beyond the card's face, to read in full before sharing it. */
export function CardExtras({ card: { loved, liked } }: { card: TasteCard }) {
  const [open, setOpen] = useState<string | null>(null);
  const lists = [
    { label: 'Loved titles', names: loved.map(({ name }) => name) },
    { label: 'Liked genres', names: liked.genre },
    { label: 'Liked studios', names: liked.studio },
  ];
  const shown = lists.find(({ label }) => label === open);
  return (
    <>
      <Group
        rows
        title="Also shared by your code"
        footnote={`Titles that you rate ${LOVED_RATING} or more are suggested to friends.`}
      >
        {lists.map(({ label, names }) => (
          <Row
            key={label}
            label={label}
            value={names.length.toLocaleString('en')}
            detail={names.slice(0, PREVIEWED).join(' · ') + (names.length > PREVIEWED ? ' …' : '')}
            onPress={names.length ? () => setOpen(label) : undefined}
          />
        ))}
      </Group>
      {shown && (
        <Sheet scroll={false} title={shown.label} onClose={() => setOpen(null)}>
          <List
            tabIndex={0}
            data={shown.names}
            renderItem={({ item }) => <Text style={styles.name}>{item}</Text>}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { padding: 6 },
});
