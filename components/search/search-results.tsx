import { BrowseOffers, BrowseOpeners } from '@/components/browse/browse-offers';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useSearch } from '@/hooks/use-search';
import type { TitleSummary } from '@/model/titles/title.model';

import { SearchRow } from './search-row';

interface SearchResultsProps {
  text: string;
  onEdit: (title: TitleSummary) => void;
}

export function SearchResults({ text, onEdit }: SearchResultsProps) {
  const online = useOnline();
  const search = useSearch(text);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-off"
        title="You're offline"
        message="Search needs a connection. Your library still works."
      />
    );
  }
  return (
    <QueryView query={search}>
      {({ q, results, offers }) => (
        <List
          key={q}
          data={results}
          keyboardDismissMode="on-drag"
          keyExtractor={({ title }) => title.id}
          renderItem={({ item }) => <SearchRow result={item} onEdit={onEdit} />}
          ListHeaderComponent={
            <>
              {q ? <BrowseOffers offers={offers} /> : <BrowseOpeners offers={offers} />}
              {results.length > 0 && (
                <Text role="heading" variant="label" color="quiet">
                  {q ? 'Best matches' : 'Popular. Seen any? Rate them.'}
                </Text>
              )}
            </>
          }
          ListEmptyComponent={
            offers.length ? null : (
              <EmptyState
                icon="search"
                title="No title found"
                message="Try fewer words, or its English or Japanese name."
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
