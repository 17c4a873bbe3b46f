import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/plan/ad-slot';
import { Button } from '@/components/ui/button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { PagingFooter } from '@/components/ui/paging-footer';
import { QueryView } from '@/components/ui/query-view';
import { useDismissedIds } from '@/hooks/use-dismissed';
import type { Feed } from '@/hooks/use-feed-pages';
import { FEED_PAGE_SIZE, type Card } from '@/model/feed/feed.model';

import { FeedCard, type CardActions } from './feed-card';
import { SeasonRow } from './season-row';
import { UpNextRow } from './up-next-row';

/** Each shelf follows so many cards, so that the first screen has room for two. */
const SHELVES = [
  { shelf: 'up-next', after: 2 },
  { shelf: 'season', after: 4 },
] as const;
/** On each page, the card that the ad slot follows. */
const AD_AFTER = 2;
/** Scrolled further than this, the viewer is reading the cards. */
const READING_FROM = 300;

type Item =
  { shelf: 'up-next' | 'season'; card?: undefined } | { shelf?: undefined; card: Card; place: number };

function itemsOf(cards: Card[]): Item[] {
  const items: Item[] = cards.map((card, place) => ({ card, place }));
  if (cards.length) SHELVES.forEach(({ shelf, after }, before) => items.splice(after + before, 0, { shelf }));
  return items;
}

interface FeedListProps extends CardActions {
  feed: Feed;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function FeedList({ feed, header, empty, ...actions }: FeedListProps) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const [refreshing, setRefreshing] = useState(false);
  const dismissed = useDismissedIds();
  const cards = feed.data?.filter(({ title }) => !dismissed.has(title.id)) ?? [];
  const refresh = () => {
    setRefreshing(true);
    void feed.refetch().finally(() => setRefreshing(false));
  };

  const noteTouch = () => {
    feed.markRead();
    return false;
  };

  function renderItem({ item }: { item: Item }) {
    if (!item.card) return item.shelf === 'up-next' ? <UpNextRow /> : <SeasonRow />;
    return (
      <View
        aria-busy={feed.isOutdated}
        onStartShouldSetResponderCapture={noteTouch}
        style={feed.isOutdated && styles.outdated}
      >
        <FeedCard card={item.card} {...actions} />
        {item.place % FEED_PAGE_SIZE === AD_AFTER && <AdSlot style={styles.spaced} />}
      </View>
    );
  }

  const retry = <Button compact variant="plain" label="Try again" onPress={refresh} />;
  return (
    <List
      ref={list}
      data={itemsOf(cards)}
      keyExtractor={(item) => (item.card ? item.card.title.id : item.shelf)}
      getItemType={({ shelf }) => shelf ?? 'card'}
      extraData={feed.isOutdated}
      renderItem={renderItem}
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
      ListEmptyComponent={
        <>
          <QueryView query={feed}>{() => <EmptyState {...empty} />}</QueryView>
          {feed.data && <UpNextRow />}
        </>
      }
      ListFooterComponent={
        cards.length > 0 && !feed.isCopy ? (
          <PagingFooter
            more={feed.more}
            loadMore={feed.loadMore}
            end="That is all for now. Move the slider or rate a title for more."
          />
        ) : null
      }
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > READING_FROM && feed.markRead()}
      onEndReached={feed.loadMore}
      onEndReachedThreshold={2}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5, pointerEvents: 'none' },
  spaced: { marginBottom: 10 },
});
