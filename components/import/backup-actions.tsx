import { ActivityIndicator } from 'react-native';

import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useCheckBackup, useCheckExport, useShareBackup } from '@/hooks/use-backup';
import { useColors } from '@/hooks/use-colors';
import { useOnline } from '@/hooks/use-online';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

import { ExportSheet } from './export-sheet';
import { RestoreSheet } from './restore-sheet';

/** Back up, restore and export. `onRestore` is called once a restore has started. */
export function BackupActions({ onRestore }: { onRestore?: () => void }) {
  const colors = useColors();
  const online = useOnline();
  const [backup, restore, exporting] = [useShareBackup(), useCheckBackup(), useCheckExport()];
  const actions = [backup, restore, exporting];
  const error = actions.find((action) => action.error)?.error;

  const propsOf = (action: (typeof actions)[number]) => ({
    onPress() {
      if (!online) return showToast("You're offline");
      if (backup.isPending || exporting.isPending) return;
      for (const { reset } of actions) reset();
      action.mutate();
    },
    trailing: action.isPending ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : undefined,
  });

  return (
    <Column>
      {error && <Notice tone="danger" message={messageOf(error)} />}
      <Group rows title="Backup">
        <Row
          icon="share"
          label="Back up my list"
          detail="One file, to keep where you like"
          {...propsOf(backup)}
        />
        <Row
          icon="replay"
          label="Restore a backup"
          detail="Checked before anything changes"
          {...propsOf(restore)}
        />
        <Row
          icon="download"
          label="Export for MyAnimeList"
          detail="An XML file for other trackers"
          {...propsOf(exporting)}
        />
      </Group>
      {restore.data && <RestoreSheet {...restore.data} onClose={restore.reset} onStart={onRestore} />}
      {exporting.data && <ExportSheet preview={exporting.data} onClose={exporting.reset} />}
    </Column>
  );
}
