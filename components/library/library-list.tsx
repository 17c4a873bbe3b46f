import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ImportStatus } from '@/components/import/import-status';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';
import { shelve, sortByName } from '@/components/library/library.util';
import { SHELF_NAMES } from '@/model/list/shelf.util';
import { listStatusSchema, type ListEntry, type ListStatus } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';

import { EmptyShelf } from './empty-shelf';
import { LibraryRow } from './library-row';

interface LibraryListProps {
  entries: ListEntry[];
  onEdit: (title: TitleSummary) => void;
}

export function LibraryList({ entries, onEdit }: LibraryListProps) {
  const [search, setSearch] = useState('');
  const [onlyInProgress, setOnlyInProgress] = useState(false);
  const shelves = shelve(entries, { search, onlyInProgress });
  const [status, setStatus] = useState<ListStatus>(
    () => listStatusSchema.options.find((option) => shelves[option].length) ?? 'watching',
  );
  const options = listStatusSchema.options.map((value) => ({
    value,
    label: SHELF_NAMES[value],
    count: shelves[value].length,
  }));
  return (
    <>
      <SegmentedControl label="Lists" options={options} value={status} onChange={setStatus} />
      <List
        key={status}
        data={sortByName(shelves[status])}
        keyExtractor={({ titleId }) => titleId}
        renderItem={({ item }) => <LibraryRow entry={item} onEdit={onEdit} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ImportStatus />
            <Column gap="xs">
              <SearchField label="Search your library" value={search} onChangeText={setSearch} />
              <SwitchRow flush label="Only in progress" value={onlyInProgress} onChange={setOnlyInProgress} />
            </Column>
          </Column>
        }
        ListEmptyComponent={
          <EmptyShelf
            status={status}
            shelves={shelves}
            isFiltered={!!search || onlyInProgress}
            onShow={setStatus}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
});
