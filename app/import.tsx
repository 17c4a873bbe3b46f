import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { BackupActions } from '@/components/import/backup-actions';
import { ImportSources } from '@/components/import/import-sources';
import { RecentImports } from '@/components/import/recent-imports';
import { SkippedTitles } from '@/components/import/skipped-titles';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useImportOverview } from '@/hooks/use-import';

export default function ImportScreen() {
  const overview = useImportOverview();
  const scroll = useRef<ScrollView>(null);
  const showStatus = () => scroll.current?.scrollTo({ y: 0 });
  return (
    <Screen title="Import and backup" scrollRef={scroll}>
      <QueryView query={overview}>
        {(data) => (
          <>
            <ImportSources {...data} />
            <RecentImports {...data} onUndo={showStatus} />
            <SkippedTitles />
            <BackupActions onRestore={showStatus} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
