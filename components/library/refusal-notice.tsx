import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { dismissRefusal, syncNow, useQueue } from '@/utils/write-queue.util';

/** Why changes are not getting through, and what the server refused. Goes under the list, so no row moves. */
export function SyncNotices() {
  const online = useOnline();
  const { writes, refusals } = useQueue();
  const lastError = online && writes[0]?.lastError;
  const [refusal] = refusals;
  if (!lastError && !refusal) return null;
  return (
    <Column style={{ paddingBottom: space.md }}>
      {!!lastError && (
        <Notice
          tone="mixed"
          icon="sync"
          message={`Not synced yet. ${lastError}`}
          action={<Button compact variant="plain" label="Retry" onPress={syncNow} />}
        />
      )}
      {refusal && (
        <Notice
          tone="filler"
          message={refusal.message + (refusals.length > 1 ? ` (1 of ${refusals.length})` : '')}
          action={
            <IconButton
              icon="close"
              variant="plain"
              label="Dismiss"
              onPress={() => dismissRefusal(refusal.id)}
            />
          }
        />
      )}
    </Column>
  );
}
