import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { TitleRow } from '@/components/ui/title-row';
import type { ListEntry } from '@/model/list/list.model';

import { safeUpTo, SubjectBar } from './subject-bar';

interface SubjectPickerProps {
  subject: ListEntry;
  watching: ListEntry[];
  onPick: (titleId: string) => void;
}

/** The subject bar, opening onto the titles under way if there is more than one. */
export function SubjectPicker({ subject, watching, onPick }: SubjectPickerProps) {
  const [isOpen, setOpen] = useState(false);
  const pick = (titleId: string) => {
    onPick(titleId);
    setOpen(false);
  };
  return (
    <>
      <SubjectBar title={subject.title} onChange={watching.length > 1 ? () => setOpen(true) : undefined} />
      {isOpen && (
        <Sheet title="Chat about" scroll={false} onClose={() => setOpen(false)}>
          <FlashList
            data={watching}
            keyExtractor={({ titleId }) => titleId}
            renderItem={({ item }) => (
              <TitleRow
                title={item.title}
                detail={safeUpTo(item.furthest)}
                onPress={() => pick(item.titleId)}
                trailing={item.titleId === subject.titleId && <Icon name="check" color="accent" />}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
