import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { useDiscardVotes, useVoters } from '@/hooks/use-tag-curation';
import type { Voter } from '@/model/tags/tag-curation.model';
import { countOf } from '@/model/titles/title-label.util';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

function VoterRow({ uid, displayName, votes, dissent }: Voter) {
  const { mutateAsync, isPending } = useDiscardVotes();

  async function discard() {
    const agreed = await confirm({
      title: `Discard the votes of ${displayName}?`,
      message: "All of this account's votes go, on every title. This cannot be undone.",
      action: 'Discard',
    });
    if (agreed)
      showToast(
        await mutateAsync(uid).then(({ changed }) => `Discarded ${countOf(changed, 'vote')}`, messageOf),
      );
  }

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
          busy={isPending}
          onPress={discard}
        />
      }
    />
  );
}

export function VoterList({ titleId }: { titleId: string }) {
  return (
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
            <VoterRow key={voter.uid} {...voter} />
          ))}
        </Group>
      )}
    </QueryView>
  );
}
