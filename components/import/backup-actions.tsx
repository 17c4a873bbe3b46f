import { ActivityIndicator } from 'react-native';

import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useCheckBackup, useShareList, type ListFile } from '@/hooks/use-backup';
import { useColors } from '@/hooks/use-colors';
import { useOnline } from '@/hooks/use-online';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

import { RestoreSheet } from './restore-sheet';

/** Back up, restore and export. `onRestore` is called once a restore has started. */
export function BackupActions({ onRestore }: { onRestore?: () => void }) {
  const colors = useColors();
  const online = useOnline();
  const share = useShareList();
  const check = useCheckBackup();
  const error = share.error ?? check.error;

  function start(action: ListFile | 'restore') {
    if (!online) return showToast("You're offline");
    if (share.isPending) return;
    share.reset();
    check.reset();
    if (action === 'restore') check.mutate();
    else share.mutate(action);
  }

  const working = check.isPending ? 'restore' : share.isPending && share.variables;
  const actionOf = (action: ListFile | 'restore') => ({
    onPress: () => start(action),
    trailing:
      working === action ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : undefined,
  });

  return (
    <Column>
      {error && <Notice tone="danger" message={messageOf(error)} />}
      <Group rows title="Backup">
        <Row
          icon="share"
          label="Back up my list"
          detail="One file, to keep where you like"
          {...actionOf('backup')}
        />
        <Row
          icon="replay"
          label="Restore a backup"
          detail="Checked before anything changes"
          {...actionOf('restore')}
        />
        <Row
          icon="download"
          label="Export for MyAnimeList"
          detail="An XML file for other trackers"
          {...actionOf('export')}
        />
      </Group>
      {check.data && <RestoreSheet {...check.data} onClose={check.reset} onStart={onRestore} />}
    </Column>
  );
}
