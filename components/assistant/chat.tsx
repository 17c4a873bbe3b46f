import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useThread, useTurn } from '@/hooks/use-chat';
import { useMarkRead } from '@/hooks/use-unread';

import { ChatSettings } from './chat-settings';
import { Composer } from './composer';
import { MessageList } from './message-list';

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
  return (
    <Screen
      title="Assistant"
      scroll={false}
      actions={<ChatSettings />}
      footer={<Composer titleId={titleId} />}
    >
      {subject}
      <QueryView
        query={turn ? { ...thread, data: thread.data ?? [] } : thread}
        empty={{
          when: (messages) => !messages.length && !turn,
          icon: 'auto-awesome',
          title: 'Ask without spoilers',
          message: 'Get a recap, a character, the filler to skip or your next show.',
        }}
      >
        {(messages) => (
          <MessageList messages={messages} titleId={titleId} turn={turn} showEarlier={thread.showEarlier} />
        )}
      </QueryView>
    </Screen>
  );
}
