import { router, type Href } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Strip } from '@/components/ui/shelf';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { OwnedServices } from '@/components/watch/owned-services';
import { useTraits } from '@/hooks/use-favourites';
import { FILTER_NAMES } from '@/model/feed/feed-filters.util';
import { eraSchema, type FeedFilters } from '@/model/feed/feed.model';
import type { Profile } from '@/model/profile/profile.model';

const MAIN_GENRES = 8;

const CHOICES = [
  { field: 'era', label: 'Era', values: eraSchema.options },
  { field: 'length', label: 'Length', values: ['short', 'medium', 'long'] },
  { field: 'format', label: 'Format', values: ['series', 'movie'] },
] as const;

interface ChoicesProps {
  label: string;
  options: { value: string; label: string }[];
  chosen: string | undefined;
  /** Pressing the chosen one again gives undefined. */
  onChoose: (value: string | undefined) => void;
  onShowAll?: () => void;
  /** Left out, they stand in one row that scrolls. */
  isWrapped?: boolean;
}

function Choices({ label, options, chosen, onChoose, onShowAll, isWrapped }: ChoicesProps) {
  const chips = (
    <Inline wrap={isWrapped} role="group" aria-label={label}>
      {options.map(({ value, label: name }) => (
        <ChoiceChip
          key={value}
          label={name}
          selected={value === chosen}
          onPress={() => onChoose(value === chosen ? undefined : value)}
        />
      ))}
      {onShowAll && <Button compact variant="plain" label="All genres" onPress={onShowAll} />}
    </Inline>
  );
  return (
    <Column gap="xs">
      <Text variant="label" color="quiet">
        {label}
      </Text>
      {isWrapped ? chips : <Strip>{chips}</Strip>}
    </Column>
  );
}

function GenreChoices({
  excluded,
  chosen,
  onChoose,
}: Pick<ChoicesProps, 'chosen' | 'onChoose'> & { excluded: string[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const genres = (useTraits('genre', '').data?.items ?? [])
    .map(({ name }) => name)
    .filter((name) => !excluded.includes(name));
  const listed = showsAll ? [...genres].sort() : genres.slice(0, MAIN_GENRES);
  const names = chosen && !listed.includes(chosen) ? [chosen, ...listed] : listed;
  return (
    <Choices
      label="Genre"
      isWrapped={showsAll}
      options={names.map((name) => ({ value: name, label: name }))}
      chosen={chosen}
      onChoose={onChoose}
      onShowAll={listed.length < genres.length ? () => setShowsAll(true) : undefined}
    />
  );
}

interface FilterSheetProps {
  profile: Profile;
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ profile, filters, onChange, onClose }: FilterSheetProps) {
  const { excludedGenres, ownedServices } = profile;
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
      <GenreChoices
        excluded={excludedGenres}
        chosen={filters.genre}
        onChoose={(genre) => onChange({ ...filters, genre })}
      />
      {CHOICES.map(({ field, label, values }) => (
        <Choices
          key={field}
          label={label}
          options={values.map((value) => ({ value, label: FILTER_NAMES[value] }))}
          chosen={filters[field]}
          onChoose={(value) => onChange({ ...filters, [field]: value })}
        />
      ))}
      <Group rows>
        <SwitchRow
          label={FILTER_NAMES.mine}
          value={filters.services === 'mine'}
          onChange={(on) => onChange({ ...filters, services: on ? 'mine' : undefined })}
        />
      </Group>
      {filters.services && <OwnedServices />}
      {filters.services && !ownedServices.length && (
        <Notice message="You have picked no services, so no title passes." />
      )}
      <Group rows>
        <Row icon="favorite" label="Favourites" onPress={leaveFor('/favourites')} />
        <Row
          icon="block"
          label="Never suggest"
          detail={excludedGenres.join(' · ') || 'Genres and themes'}
          onPress={leaveFor('/never-suggest')}
        />
        <Row icon="visibility-off" label="Not interested" onPress={leaveFor('/not-interested')} />
      </Group>
    </Sheet>
  );
}
