import { router } from 'expo-router';
import { useState } from 'react';

import { EntrySheet } from '@/components/library/entry-sheet';
import { LibraryList } from '@/components/library/library-list';
import { SyncNotices } from '@/components/library/sync-notices';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useList } from '@/hooks/use-list';
import type { TitleSummary } from '@/model/title.model';

const openSearch = () => router.push('/search');

export default function LibraryScreen() {
  const list = useList();
  const [editing, setEditing] = useState<TitleSummary | null>(null);
  const isEmpty = list.data?.length === 0;
  const notices = <SyncNotices />;
  return (
    <Screen
      title="Library"
      scroll={isEmpty}
      actions={<IconButton icon="add" label="Add a title" onPress={openSearch} />}
    >
      {isEmpty && notices}
      <QueryView query={list}>
        {(entries) =>
          isEmpty ? (
            <EmptyState
              icon="video-library"
              title="Your library is empty"
              message="Add what you are watching, or import the list you keep elsewhere."
              action={{ label: 'Find a title', onPress: openSearch }}
            />
          ) : (
            <LibraryList entries={entries} notices={notices} onEdit={setEditing} />
          )
        }
      </QueryView>
      {editing && <EntrySheet title={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
