import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { ImportStatus } from '@/components/import/import-status';
import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';
import { useOutlooks } from '@/hooks/use-outlook';
import { usePreference } from '@/hooks/use-preference';
import { useSteadyList } from '@/hooks/use-steady-list';
import { shelfSchema, type ListEntry, type Shelf } from '@/model/list/list.model';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { EmptyShelf } from './empty-shelf';
import { LibraryRow } from './library-row';
import { isInProgress } from './library.util';
import { shelve, SORT_NAMES, sortEntries, sortSchema, tellApart } from './shelves.util';
import { SortSheet } from './sort-sheet';

const flagSchema = z.boolean();

export function LibraryList({ onEdit }: { onEdit: (title: TitleSummary) => void }) {
  const [search, setSearch] = useState('');
  const [onlyInProgress, setOnlyInProgress] = useState(false);
  const [chosenShelf, setShelf] = useState<Shelf>();
  const [sort, setSort] = usePreference('library-sort', sortSchema, 'recent');
  const [inRomaji, setInRomaji] = usePreference('library-romaji', flagSchema, false);
  const [isSorting, setSorting] = useState(false);
  const outlooks = useOutlooks();

  const entries = useSteadyList(
    (entry) => (!onlyInProgress || isInProgress(entry)) && shelfOf(entry),
    `${chosenShelf} ${sort} ${onlyInProgress} ${!search}`,
  );
  const shelves = useMemo(
    () => shelve(entries, { search, onlyInProgress }),
    [entries, search, onlyInProgress],
  );
  const twins = useMemo(() => tellApart(entries, inRomaji), [entries, inRomaji]);
  const shelf = chosenShelf ?? shelfSchema.options.find((option) => shelves[option].length) ?? 'watching';
  if (!chosenShelf) setShelf(shelf);
  // The clock ticks, and only this sort need follow it.
  const outlookOf = sort === 'airing' ? outlooks.outlookOf : undefined;
  const rows = useMemo(() => {
    const airsAt = outlookOf && ((entry: ListEntry) => outlookOf(entry).coming?.airsAt);
    return sortEntries(shelves[shelf], { sort, inRomaji, airsAt });
  }, [shelves, shelf, sort, inRomaji, outlookOf]);

  const options = shelfSchema.options.map((value) => ({
    value,
    label: SHELF_NAMES[value],
    count: shelves[value].length,
  }));
  return (
    <>
      <SegmentedControl label="Lists" options={options} value={shelf} onChange={setShelf} />
      <List
        key={shelf}
        data={rows}
        keyExtractor={({ titleId }) => titleId}
        renderItem={({ item }) => (
          <LibraryRow
            listed={item}
            inRomaji={inRomaji}
            mark={twins.get(item.titleId)}
            outlooks={outlooks}
            onEdit={onEdit}
          />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ImportStatus />
            <SearchField label="Search your library" value={search} onChangeText={setSearch} />
            <Inline wrap style={styles.controls}>
              <Button
                compact
                variant="plain"
                icon="sort"
                label={SORT_NAMES[sort]}
                aria-label={`Sorted by ${SORT_NAMES[sort].toLowerCase()}`}
                onPress={() => setSorting(true)}
                style={styles.sort}
              />
              <Column style={styles.filter}>
                <SwitchRow
                  flush
                  label="Only in progress"
                  value={onlyInProgress}
                  onChange={setOnlyInProgress}
                />
              </Column>
            </Inline>
          </Column>
        }
        ListEmptyComponent={
          <EmptyShelf
            shelf={shelf}
            shelves={shelves}
            isFiltered={!!search || onlyInProgress}
            onShow={setShelf}
          />
        }
      />
      {isSorting && (
        <SortSheet
          sort={sort}
          inRomaji={inRomaji}
          onSort={setSort}
          onRomaji={setInRomaji}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  controls: { justifyContent: 'space-between', gap: 0, marginTop: -space.xs },
  sort: { paddingHorizontal: space.xs },
  filter: { minWidth: 192 },
});
