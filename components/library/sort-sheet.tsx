import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';

import { SORT_NAMES, sortSchema, type Sort } from './shelves.util';

interface SortSheetProps {
  sort: Sort;
  inRomaji: boolean;
  onSort: (sort: Sort) => void;
  onRomaji: (inRomaji: boolean) => void;
  onClose: () => void;
}

export function SortSheet({ sort, inRomaji, onSort, onRomaji, onClose }: SortSheetProps) {
  return (
    <Sheet
      title="Sort and names"
      onClose={onClose}
      footer={<Button label="Done" variant="filled" onPress={onClose} />}
    >
      <Inline wrap role="radiogroup" aria-label="Sort by">
        {sortSchema.options.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={SORT_NAMES[option]}
            selected={option === sort}
            onPress={() => onSort(option)}
          />
        ))}
      </Inline>
      <Group rows>
        <SwitchRow
          label="Names in romaji"
          detail="Shingeki no Kyojin for Attack on Titan"
          value={inRomaji}
          onChange={onRomaji}
        />
      </Group>
    </Sheet>
  );
}
