import { useState } from 'react';

import { EntrySheet } from '@/components/library/entry-sheet';
import { SearchResults } from '@/components/search/search-results';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { TitleSummary } from '@/model/titles/title.model';

export default function SearchScreen() {
  const [text, setText] = useState('');
  const [editing, setEditing] = useState<TitleSummary | null>(null);
  return (
    <Screen title="Search" scroll={false}>
      <SearchField
        autoFocus
        label="Search anime"
        placeholder="Any name, in any language"
        value={text}
        onChangeText={setText}
      />
      <SearchResults text={text} onEdit={setEditing} />
      {editing && <EntrySheet title={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
