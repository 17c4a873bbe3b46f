import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useSkippedTitles } from '@/hooks/use-import';

const SHOWN = 4;

/** The titles that imports and restores skipped, by name. */
export function SkippedTitles() {
  const titles = useSkippedTitles().data?.titles ?? [];
  const [isOpen, setOpen] = useState(false);
  if (!titles.length) return null;
  return (
    <>
      <Group
        rows
        title="Skipped titles"
        footnote={
          titles.some(({ reason }) => !reason)
            ? 'Titles that the catalogue lacks are kept, in your backups too, and join your list once it has them.'
            : undefined
        }
      >
        {titles.slice(0, SHOWN).map(({ key, name, reason }) => (
          <Row key={key} label={name} detail={reason} />
        ))}
        {titles.length > SHOWN && (
          <Row
            icon="more-horiz"
            label={`Show all ${titles.length.toLocaleString('en')}`}
            onPress={() => setOpen(true)}
          />
        )}
      </Group>
      {isOpen && (
        <Sheet title="Skipped titles" scroll={false} onClose={() => setOpen(false)}>
          <FlashList
            tabIndex={0}
            data={titles}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <Row label={item.name} detail={item.reason} />}
          />
        </Sheet>
      )}
    </>
  );
}
