import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { space } from '@/constants/theme';

import { MessageBubble } from './bubble';
import { isTurn, type ThreadItem } from '@/utils/assistant/thread-items.util';
import { TurnView } from './turn-view';

interface MessageListProps {
  items: ThreadItem[];
  titleId: string | undefined;
  showEarlier: (() => unknown) | undefined;
}

/** The list follows new text only while the viewer is this near its end, as a share of its height. */
const FOLLOWING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const keyOf = (item: ThreadItem): string => (isTurn(item) ? item.question.id : String(item.id));

export function MessageList({ items, titleId, showEarlier }: MessageListProps) {
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const last = items.at(-1);
  const lastQuestionId = last && (isTurn(last) ? last.question.id : last.questionId && keyOf(last));
  useEffect(() => {
    if (lastQuestionId) list.current?.scrollToEnd();
  }, [lastQuestionId]);

  // The keyboard or a notice takes room from below, and would cover the newest message.
  const height = useRef(0);
  const keepEndInView = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height < height.current) list.current?.scrollToEnd({ animated: false });
    height.current = layout.height;
  };

  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      getItemType={(item) => (isTurn(item) ? 'turn' : item.role)}
      renderItem={({ item }) =>
        isTurn(item) ? <TurnView turn={item} /> : <MessageBubble message={item} titleId={titleId} />
      }
      ListHeaderComponent={
        showEarlier && <Button compact variant="plain" label="Show earlier" onPress={() => showEarlier()} />
      }
      contentContainerStyle={styles.content}
      onLayout={keepEndInView}
      maintainVisibleContentPosition={FOLLOWING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
