import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDiscardVotes } from '@/hooks/use-tag-curation';
import type { Voter } from '@/model/tags/tag-curation.model';
import { countOf } from '@/model/titles/title-label.util';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

export function VoterSheet({ voter: { uid, displayName }, onClose }: { voter: Voter; onClose: () => void }) {
  const { mutateAsync, isPending, variables, error } = useDiscardVotes();

  async function discard(bars: boolean) {
    const done = await mutateAsync({ uid, bars }).catch(() => null);
    if (!done) return;
    onClose();
    showToast(`Discarded ${countOf(done.changed, 'vote')}${bars ? ` and barred ${displayName}` : ''}`);
  }

  const footer = (
    <>
      {!!error && <Notice tone="danger" message={messageOf(error)} />}
      {[false, true].map((bars) => (
        <Button
          key={String(bars)}
          variant="danger"
          label={bars ? 'Discard and bar' : 'Discard'}
          busy={isPending && variables.bars === bars}
          disabled={isPending}
          onPress={() => discard(bars)}
        />
      ))}
    </>
  );
  return (
    <Sheet title={`Discard the votes of ${displayName}?`} onClose={onClose} footer={footer}>
      <Text color="quiet">
        All of this account&apos;s votes go, on every title. This cannot be undone. A barred account can cast
        no more until a curator allows it.
      </Text>
    </Sheet>
  );
}
