import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useBarred, useUnbarVoter } from '@/hooks/use-tag-curation';
import type { BarredVoter } from '@/model/tags/tag-curation.model';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

function BarredRow({ uid, displayName }: BarredVoter) {
  const { mutateAsync, isPending } = useUnbarVoter();
  const allow = async () =>
    showToast(await mutateAsync(uid).then(() => `${displayName} may vote again`, messageOf));
  return (
    <Row
      label={displayName}
      trailing={
        <Button
          compact
          label="Allow"
          aria-label={`Let ${displayName} vote again`}
          busy={isPending}
          onPress={allow}
        />
      }
    />
  );
}

/** Shows only while someone is barred. */
export function BarredList() {
  const items = useBarred().data?.items;
  if (!items?.length) return null;
  return (
    <Group rows title="Barred from voting" footnote="Their discarded votes do not come back.">
      {items.map((voter) => (
        <BarredRow key={voter.uid} {...voter} />
      ))}
    </Group>
  );
}
