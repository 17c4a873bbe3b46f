import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { assistantApi } from '@/model/assistant/assistant.endpoints';
import type { ChatMessage } from '@/model/assistant/assistant.model';
import { call } from '@/utils/api.util';
import { currentUid } from '@/utils/session.util';

import { CHAT_POLL_MS } from './use-chat';

/** The newest message that this device has shown, and to whom. */
const useLastRead = create(
  persist((): { uid?: string; id: number } => ({ id: 0 }), {
    name: 'last-read',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Whether a reminder or a proactive message has come since the Assistant tab was last open here. */
export function useHasUnread(): boolean {
  const readId = useLastRead(({ uid, id }) => (uid === currentUid() ? id : 0));
  const { data } = useQuery({
    queryKey: ['assistant-news'],
    queryFn: ({ signal }) => call(assistantApi.news, { signal }),
    refetchInterval: CHAT_POLL_MS,
  });
  return !!data && data.latestId > readId;
}

/** Counts the thread, oldest first, as read while its screen is in front. */
export function useMarkRead(messages: ChatMessage[] | undefined): void {
  const id = messages?.at(-1)?.id;
  useFocusEffect(
    useCallback(() => {
      if (id) useLastRead.setState({ uid: currentUid(), id });
    }, [id]),
  );
}
