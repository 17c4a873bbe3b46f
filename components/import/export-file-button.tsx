import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useImportFile, useImportOverview } from '@/hooks/use-import';
import { useOnline } from '@/hooks/use-online';
import { isUnderWay } from '@/utils/import/import-label.util';
import { messageOf } from '@/utils/api.util';

export function ExportFileButton({ hint, isMain }: { hint: string; isMain?: boolean }) {
  const importFile = useImportFile();
  const { data: overview } = useImportOverview();
  const online = useOnline();
  return (
    <Column>
      <Text variant="small" color="quiet">
        {hint}
      </Text>
      <Button
        label="Choose export file"
        icon="upload-file"
        variant={isMain ? 'filled' : 'tinted'}
        busy={importFile.isPending}
        disabled={!online || isUnderWay(overview?.job)}
        onPress={() => importFile.mutate()}
      />
      {importFile.error && <Notice tone="danger" message={messageOf(importFile.error)} />}
    </Column>
  );
}
