import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useThread, useTurn } from '@/hooks/use-chat';
import { useMarkRead } from '@/hooks/use-unread';

import { ChatSettings } from './chat-settings';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { isTurn, threadItems } from '@/utils/assistant/thread-items.util';

interface ChatProps {
  /** The title that questions are about. */
  titleId: string | undefined;
  /** Shows only the messages about that title. */
  narrowed?: boolean;
  /** Stands above the thread. */
  subject: ReactNode;
}

export function Chat({ titleId, narrowed, subject }: ChatProps) {
  const thread = useThread(narrowed ? titleId : undefined);
  const turn = useTurn(({ turn }) => (!narrowed || turn?.question.titleId === titleId ? turn : null));
  const { refetch } = thread;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  useMarkRead(narrowed ? undefined : thread.data);
  const items = threadItems(thread.data ?? [], turn);
  const isOwnTurnOpen = useTurn(({ turn }) => turn !== null && !turn.error);
  const isAnswering = isOwnTurnOpen || items.some((item) => isTurn(item) && !item.error);
  const suggested =
    thread.data?.at(-1)?.parts.flatMap((part) => (part.type === 'suggestions' ? part.messages : [])) ?? [];
  return (
    <Screen
      title="Assistant"
      scroll={false}
      actions={<ChatSettings />}
      footer={<Composer titleId={titleId} isAnswering={isAnswering} suggested={suggested} />}
    >
      {subject}
      <QueryView
        query={turn ? { ...thread, data: thread.data ?? [] } : thread}
        empty={{
          when: (messages) => !messages.length && !turn,
          icon: 'auto-awesome',
          title: 'Ask without spoilers',
          message:
            'Get your next show, a watch order, a recap or the filler to skip. Or tell me what you watched.',
        }}
      >
        {() => <MessageList items={items} titleId={titleId} showEarlier={thread.showEarlier} />}
      </QueryView>
    </Screen>
  );
}
