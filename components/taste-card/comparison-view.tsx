import { Chip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import type { Comparison } from '@/model/taste-card/taste-card.model';

import { OverlapRing } from './overlap-ring';

function Shared({ heading, names }: { heading: string; names: string[] }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="label" color="quiet">
        {heading}
      </Text>
      <Inline wrap gap="xs">
        {names.map((name) => (
          <Chip key={name} label={name} tone="accent" />
        ))}
        {!names.length && <Text variant="small">None in common yet</Text>}
      </Inline>
    </Column>
  );
}

export function ComparisonView({ comparison }: { comparison: Comparison }) {
  const { friendName, overlap, sharedGenres, sharedStudios, suggestions } = comparison;
  return (
    <>
      {overlap === null ? (
        <Notice message={`Rate a few titles to see how your taste overlaps with ${friendName}'s.`} />
      ) : (
        <>
          <Column>
            <OverlapRing percent={overlap} />
            <Text variant="strong" center>
              Taste overlap with {friendName}
            </Text>
          </Column>
          <Group>
            <Shared heading="Shared genres" names={sharedGenres} />
            <Shared heading="Shared studios" names={sharedStudios} />
          </Group>
        </>
      )}
      <Column gap="xs">
        <Text role="heading" variant="label" color="quiet">
          Loved by {friendName}, new to you
        </Text>
        {suggestions.map((title) => (
          <TitleRow key={title.id} title={title} />
        ))}
        {!suggestions.length && <Text>Nothing on this card is both new to you and ready to start.</Text>}
      </Column>
    </>
  );
}
