import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { Button } from '@/components/ui/button';
import type { Turn } from '@/hooks/use-chat';
import type { ChatMessage } from '@/model/assistant/assistant.model';

import { MessageBubble } from './bubble';
import { TurnView } from './turn-view';

interface MessageListProps {
  messages: ChatMessage[];
  titleId: string | undefined;
  turn: Turn | null;
  showEarlier: (() => unknown) | undefined;
}

/** The list follows new text only while the viewer is this near its end, as a share of its height. */
const FOLLOWING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const isTurn = (item: ChatMessage | Turn): item is Turn => 'question' in item;

export function MessageList({ messages, titleId, turn, showEarlier }: MessageListProps) {
  const list = useRef<FlashListRef<ChatMessage | Turn>>(null);
  const question = turn?.question;
  useEffect(() => {
    if (question) list.current?.scrollToEnd();
  }, [question]);
  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={turn ? [...messages, turn] : messages}
      keyExtractor={(item) => (isTurn(item) ? item.question.id : String(item.id))}
      getItemType={(item) => (isTurn(item) ? 'turn' : item.role)}
      renderItem={({ item }) =>
        isTurn(item) ? <TurnView turn={item} /> : <MessageBubble message={item} titleId={titleId} />
      }
      ListHeaderComponent={
        showEarlier && <Button compact variant="plain" label="Show earlier" onPress={() => showEarlier()} />
      }
      maintainVisibleContentPosition={FOLLOWING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
