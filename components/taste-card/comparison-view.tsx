import { StyleSheet } from 'react-native';

import { BrowseChip } from '@/components/browse/browse-chip';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import type { Comparison } from '@/model/taste-card/taste-card.model';
import { describeDate } from '@/model/time/date-label.util';

import { OverlapRing } from './overlap-ring';

function Shared({
  heading,
  factor,
  names,
}: {
  heading: string;
  factor: 'genre' | 'studio';
  names: string[];
}) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="label" color="quiet">
        {heading}
      </Text>
      <Inline wrap style={styles.chips}>
        {names.map((name) => (
          <BrowseChip key={name} filters={{ [factor]: name }} />
        ))}
        {!names.length && <Text variant="small">None in common yet</Text>}
      </Inline>
    </Column>
  );
}

export function ComparisonView({ comparison }: { comparison: Comparison }) {
  const { friendName, overlap, sharedGenres, sharedStudios, suggestions, madeOn, isOld } = comparison;
  const age = madeOn ? `This card is from ${describeDate(madeOn)}` : 'This card is old';
  return (
    <>
      {isOld && <Notice tone="neutral" icon="schedule" message={`${age}. ${friendName} can update it.`} />}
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
            <Shared heading="Shared genres" factor="genre" names={sharedGenres} />
            <Shared heading="Shared studios" factor="studio" names={sharedStudios} />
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

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
