import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListedTile } from '@/components/browse/listed-tile';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { PagingFooter } from '@/components/ui/paging-footer';
import { useTileWidth } from '@/components/ui/poster-tile';
import { QueryView } from '@/components/ui/query-view';
import { space } from '@/constants/theme';
import type { Browsing } from '@/hooks/use-browse';

const GAP = 10;

export function BrowseGrid({ browsing, empty }: { browsing: Browsing; empty: EmptyStateProps }) {
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor((width + GAP) / (useTileWidth() + GAP)));
  const tileWidth = Math.floor((width + GAP) / columns - GAP);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      <QueryView query={browsing}>
        {({ items }) => {
          if (!items.length) return <EmptyState {...empty} />;
          const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
            items.slice(row * columns, (row + 1) * columns),
          );
          return (
            width > 0 && (
              <List
                data={rows}
                keyExtractor={([first]) => first!.title.id}
                renderItem={({ item: row }) => (
                  <View style={styles.row}>
                    {row.map(({ title, communityScore }, column) => (
                      <ListedTile key={column} title={title} width={tileWidth} score={communityScore} />
                    ))}
                  </View>
                )}
                ListFooterComponent={<PagingFooter more={browsing.more} loadMore={browsing.loadMore} />}
                onEndReached={browsing.loadMore}
                onEndReachedThreshold={2}
              />
            )
          );
        }}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: space.md },
});
