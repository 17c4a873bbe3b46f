import { format } from 'date-fns/format';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRestore, type CheckedBackup } from '@/hooks/use-backup';
import { countOf } from '@/model/titles/title-label.util';
import { messageOf } from '@/utils/api.util';

interface RestoreSheetProps extends CheckedBackup {
  onClose: () => void;
  onStart?: () => void;
}

/** Says what a validated backup holds and would change, and asks before restoring it. */
export function RestoreSheet({ bytes, preview, onClose, onStart }: RestoreSheetProps) {
  const restore = useRestore(bytes);
  const [replace, setReplace] = useState(false);
  const others = countOf(preview.others, 'title');
  const onSuccess = () => {
    onClose();
    onStart?.();
  };
  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <Button
          label={replace ? `Restore and remove ${others}` : 'Restore'}
          variant={replace ? 'danger' : 'filled'}
          busy={restore.isPending}
          onPress={() => restore.mutate({ replace }, { onSuccess })}
        />
      }
    >
      <Group rows footnote="Each title in it goes back to how it was then. You can undo this for a week.">
        <Row label="Made" value={format(new Date(preview.createdAt), 'd MMM yyyy, HH:mm')} />
        <Row label="Holds" value={countOf(preview.entries, 'title')} />
      </Group>
      {preview.unknown > 0 && (
        <Notice
          message={`The catalogue lacks ${countOf(preview.unknown, 'title')}, to be added once it catches up.`}
        />
      )}
      {preview.others > 0 && (
        <Group rows>
          <SwitchRow
            label="Remove everything else"
            detail={`Your list has ${others} that the backup lacks.`}
            value={replace}
            onChange={setReplace}
          />
        </Group>
      )}
      {restore.error && <Notice tone="danger" message={messageOf(restore.error)} />}
    </Sheet>
  );
}
