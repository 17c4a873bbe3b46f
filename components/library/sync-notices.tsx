import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { dismissRefusal, syncNow, useQueue } from '@/utils/write-queue.util';

/** Why changes are not getting through, and those that the server refused. */
export function SyncNotices() {
  const online = useOnline();
  const { writes, refusals } = useQueue();
  const lastError = writes[0]?.lastError;
  return (
    <>
      {online && !!lastError && (
        <Notice
          tone="mixed"
          icon="sync"
          message={`Not synced yet. ${lastError}`}
          action={<Button compact variant="plain" label="Retry" onPress={syncNow} />}
        />
      )}
      {refusals.map(({ id, message }) => (
        <Notice
          key={id}
          tone="filler"
          message={message}
          action={
            <IconButton icon="close" variant="plain" label="Dismiss" onPress={() => dismissRefusal(id)} />
          }
        />
      ))}
    </>
  );
}
