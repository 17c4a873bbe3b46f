import { useState } from 'react';

import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { TitleRow } from '@/components/ui/title-row';
import { useSearch } from '@/hooks/use-search';
import type { TitleSummary } from '@/model/titles/title.model';

interface TitlePickerProps {
  heading: string;
  /** Offered in place of popular titles until something is typed. */
  suggested?: TitleSummary[];
  onPick: (title: TitleSummary) => void;
  onClose: () => void;
}

/** A sheet that searches the catalogue, and closes once a title is picked. */
export function TitlePicker({ heading, suggested, onPick, onClose }: TitlePickerProps) {
  const [text, setText] = useState('');
  const search = useSearch(text);
  const titles = suggested && !text.trim() ? suggested : search.data?.results.map(({ title }) => title);

  const [picked, pick] = useState<TitleSummary>();
  const handOver =
    picked &&
    (() => {
      onClose();
      onPick(picked);
    });

  return (
    <Sheet title={heading} scroll={false} onClose={onClose} leaveThen={handOver}>
      <SearchField label="Search titles" value={text} onChangeText={setText} />
      <QueryView
        query={{ data: titles, error: search.error, refetch: search.refetch }}
        empty={{
          when: ({ length }) => !length,
          icon: 'search',
          title: 'No title found',
          message: 'Try fewer words.',
        }}
      >
        {(found) => (
          <List
            key={search.data?.q}
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <TitleRow title={item} onPress={() => pick(item)} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
