import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyLibrary } from '@/components/library/empty-library';
import { EntrySheet } from '@/components/library/entry-sheet';
import { LibraryList } from '@/components/library/library-list';
import { RefusalNotice } from '@/components/library/refusal-notice';
import { VotePrompt } from '@/components/tags/vote-prompt';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useListResult, useListView } from '@/hooks/use-list';
import type { TitleSummary } from '@/model/titles/title.model';

export default function LibraryScreen() {
  const list = useListResult(useListView(({ view }) => view.whole && view.size() === 0));
  const [editing, setEditing] = useState<TitleSummary | null>(null);
  const isEmpty = list.data === true;
  const actions = (
    <>
      <IconButton icon="import-export" label="Import and backup" onPress={() => router.push('/import')} />
      <IconButton icon="add" label="Add a title" onPress={() => router.push('/search')} />
    </>
  );
  return (
    <Screen title="Library" scroll={isEmpty} actions={actions}>
      <QueryView query={list}>
        {() => (isEmpty ? <EmptyLibrary /> : <LibraryList onEdit={setEditing} />)}
      </QueryView>
      <RefusalNotice />
      <VotePrompt />
      {editing && <EntrySheet title={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
