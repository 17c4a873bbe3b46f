import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/plan/ad-slot';
import { Button } from '@/components/ui/button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { useDismissed } from '@/hooks/use-dismissed';
import type { Feed } from '@/hooks/use-feed';
import { FEED_PAGE_SIZE, type Card } from '@/model/feed/feed.model';

import { FeedCard, type CardActions } from './feed-card';
import { FeedFooter } from './feed-footer';

/** On each page, the card that the ad slot follows. */
const AD_AFTER = 2;

interface FeedListProps extends CardActions {
  feed: Feed;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function FeedList({ feed, header, empty, ...actions }: FeedListProps) {
  const list = useRef<FlashListRef<Card>>(null);
  useScrollToTop(list);
  const [refreshing, setRefreshing] = useState(false);
  const dismissed = new Set(useDismissed().data?.items.map(({ id }) => id));
  const cards = feed.data?.filter(({ title }) => !dismissed.has(title.id)) ?? [];
  const refresh = () => {
    setRefreshing(true);
    void feed.refetch().finally(() => setRefreshing(false));
  };
  const retry = <Button compact variant="plain" label="Try again" onPress={refresh} />;
  return (
    <List
      ref={list}
      data={cards}
      keyExtractor={({ title }) => title.id}
      extraData={feed.isOutdated}
      renderItem={({ item, index }) => (
        <View aria-busy={feed.isOutdated} style={feed.isOutdated && styles.outdated}>
          <FeedCard card={item} {...actions} />
          {index % FEED_PAGE_SIZE === AD_AFTER && <AdSlot style={styles.spaced} />}
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {feed.isCopy && cards.length > 0 && (
            <View style={styles.spaced}>
              <Notice tone="neutral" icon="cloud-off" message="These are your last picks." action={retry} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={<QueryView query={feed}>{() => <EmptyState {...empty} />}</QueryView>}
      ListFooterComponent={
        cards.length > 0 && !feed.isCopy ? <FeedFooter more={feed.more} loadMore={feed.loadMore} /> : null
      }
      onEndReached={feed.loadMore}
      onEndReachedThreshold={2}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5, pointerEvents: 'none' },
  spaced: { marginBottom: 12 },
});
