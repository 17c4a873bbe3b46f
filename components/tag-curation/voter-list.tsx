import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { useVoters } from '@/hooks/use-tag-curation';
import type { Voter } from '@/model/tags/tag-curation.model';
import { countOf } from '@/model/titles/title-label.util';

import { VoterSheet } from './voter-sheet';

function VoterRow({
  voter: { displayName, votes, dissent },
  onPress,
}: {
  voter: Voter;
  onPress: () => void;
}) {
  return (
    <Row
      label={displayName}
      detail={`${countOf(votes, 'vote')}, ${dissent} dissenting`}
      trailing={
        <Button
          compact
          variant="danger"
          label="Discard"
          aria-label={`Discard the votes of ${displayName}`}
          onPress={onPress}
        />
      }
    />
  );
}

export function VoterList({ titleId }: { titleId: string }) {
  const [chosen, setChosen] = useState<Voter | null>(null);
  return (
    <>
      <QueryView
        query={useVoters(titleId)}
        empty={{
          when: ({ items }) => !items.length,
          icon: 'person',
          title: 'No votes yet',
          message: "This title's voters show here.",
        }}
      >
        {({ items }) => (
          <Group
            rows
            title="Most dissent first"
            footnote="A vote dissents from the seed or, without one, from the community's tag."
          >
            {items.map((voter) => (
              <VoterRow key={voter.uid} voter={voter} onPress={() => setChosen(voter)} />
            ))}
          </Group>
        )}
      </QueryView>
      {chosen && <VoterSheet voter={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
