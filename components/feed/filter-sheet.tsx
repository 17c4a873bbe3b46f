import { router, type Href } from 'expo-router';

import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { OwnedServices } from '@/components/watch/owned-services';
import { FILTER_NAMES } from '@/model/feed/feed-filters.util';
import type { FeedFilters } from '@/model/feed/feed.model';

const CHOICES = [
  { field: 'length', label: 'Length', values: ['short', 'medium', 'long'] },
  { field: 'format', label: 'Format', values: ['series', 'movie'] },
] as const;

interface FilterSheetProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  const leaveFor = (href: Href) => () => {
    onClose();
    router.push(href);
  };
  const footer = (
    <Inline wrap>
      <Button variant="neutral" label="Clear" onPress={() => onChange({})} />
      <Column grow>
        <Button variant="filled" label="Done" onPress={onClose} />
      </Column>
    </Inline>
  );
  return (
    <Sheet title="Tune your feed" onClose={onClose} footer={footer}>
      {CHOICES.map(({ field, label, values }) => (
        <Column key={field}>
          <Text variant="label" color="quiet">
            {label}
          </Text>
          <Inline wrap role="group" aria-label={label}>
            {values.map((value) => (
              <ChoiceChip
                key={value}
                label={FILTER_NAMES[value]}
                selected={filters[field] === value}
                onPress={() =>
                  onChange({ ...filters, [field]: filters[field] === value ? undefined : value })
                }
              />
            ))}
          </Inline>
        </Column>
      ))}
      <Group rows>
        <SwitchRow
          label={FILTER_NAMES.mine}
          value={filters.services === 'mine'}
          onChange={(on) => onChange({ ...filters, services: on ? 'mine' : undefined })}
        />
      </Group>
      {filters.services && <OwnedServices />}
      <Group rows>
        <Row icon="favorite" label="Favourites" onPress={leaveFor('/favourites')} />
        <Row icon="visibility-off" label="Not interested" onPress={leaveFor('/not-interested')} />
      </Group>
    </Sheet>
  );
}
