import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Turn } from '@/utils/assistant/thread-items.util';
import { assistantApi } from '@/model/assistant/assistant.endpoints';
import type { ChatMessage, Exchange, Question, ThreadPage } from '@/model/assistant/assistant.model';
import { awaitedQuestions, shieldMessage } from '@/model/assistant/thread.util';
import { streamAnswer } from '@/utils/answer-stream.util';
import { call, messageOf } from '@/utils/api.util';
import { newId } from '@/utils/id.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onAccountChange } from '@/utils/session.util';
import { showToast } from '@/utils/toast.util';

import { onListChanged, refreshList } from './use-list';
import { useReach } from './use-shield';
import { usageKey } from './use-usage';

/** Reminders arrive in the thread by themselves. */
export const CHAT_POLL_MS = 60_000;
/** So does the answer to a question that was asked before the app was closed. */
const AWAITED_POLL_MS = 2000;

const isAwaiting = (thread: InfiniteData<ThreadPage> | undefined): boolean =>
  awaitedQuestions(thread?.pages[0]?.messages ?? []).length > 0;

const chatKey = ['chat'] as const;
const threadKey = (titleId?: string | null): readonly string[] => [...chatKey, titleId ?? 'all'];

// Progress decides which earlier answers the server sends.
onListChanged(() => void queryClient.invalidateQueries({ queryKey: chatKey }));

export interface Thread {
  /** Oldest first. */
  data: ChatMessage[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Unset once the first message is shown. */
  showEarlier: (() => unknown) | undefined;
}

/** The whole thread, or its messages about one title. An answer from past the device's progress has no text. */
export function useThread(titleId?: string): Thread {
  const reach = useReach();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: threadKey(titleId),
    queryFn: ({ pageParam, signal }) =>
      call(assistantApi.thread, { query: { titleId, before: pageParam ?? undefined }, signal }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ next }) => next,
    refetchInterval: ({ state }) => (isAwaiting(state.data) ? AWAITED_POLL_MS : CHAT_POLL_MS),
    meta: keepOffline,
  });
  // When the wait ends, the message may have been given back.
  const isWaiting = isAwaiting(data);
  useEffect(() => {
    if (isWaiting) return () => void queryClient.invalidateQueries({ queryKey: usageKey });
  }, [isWaiting]);
  const messages = data?.pages
    .flatMap((page) => page.messages)
    .map((message) => shieldMessage(message, reach))
    .reverse();
  return { data: messages, error, refetch, showEarlier: hasNextPage ? fetchNextPage : undefined };
}

/** Outside the screen, so that an answer goes on arriving while the viewer looks elsewhere. */
export const useTurn = create<{ turn: Turn | null }>(() => ({ turn: null }));

export const dismissTurn = (): void => useTurn.setState({ turn: null });
onAccountChange(dismissTurn);

function keep({ messages, usage }: Exchange, titleId: Question['titleId']): void {
  queryClient.setQueryData(usageKey, usage);
  for (const key of titleId ? [threadKey(), threadKey(titleId)] : [threadKey()]) {
    queryClient.setQueryData<InfiniteData<ThreadPage>>(key, (thread) => {
      const [newest, ...older] = thread?.pages ?? [];
      if (!thread || !newest) return thread;
      const others = newest.messages.filter(({ questionId }) => questionId !== messages[0]?.questionId);
      return { ...thread, pages: [{ ...newest, messages: [...messages, ...others] }, ...older] };
    });
  }
  void queryClient.invalidateQueries({ queryKey: chatKey });
  void queryClient.invalidateQueries({ queryKey: ['reminders'] });
  // The answer may have changed the list. If this read fails, the next one brings the change.
  refreshList().catch(() => undefined);
}

/** Sends a question. Sending the same one again never counts twice. */
export async function send(question: Turn['question']): Promise<void> {
  const current = (): Turn | undefined => {
    const { turn } = useTurn.getState();
    return turn?.question === question ? turn : undefined;
  };
  useTurn.setState({ turn: { question, answer: '', error: null } });
  try {
    const exchange = await streamAnswer(question, (piece) => {
      const turn = current();
      if (turn) useTurn.setState({ turn: { ...turn, answer: turn.answer + piece } });
    });
    if (!current()) return;
    keep(exchange, question.titleId);
    dismissTurn();
  } catch (error) {
    if (!current()) return;
    useTurn.setState({ turn: { question, answer: '', error: messageOf(error) } });
    void queryClient.invalidateQueries({ queryKey: usageKey });
    void queryClient.invalidateQueries({ queryKey: chatKey });
  }
}

export const ask = (message: string, titleId?: string): Promise<void> =>
  send({ id: newId(), message, titleId });

/** A mutation, not a query: a model's own words are cached nowhere and go with the component. */
export const useWording = (): UseMutationResult<{ text: string }, Error, number> =>
  useMutation({ mutationFn: (id: number) => call(assistantApi.reveal, { params: { id } }), gcTime: 0 });

export function useClearChat(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => call(assistantApi.clear),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatKey }),
    onError: (error) => showToast(`Not cleared. ${messageOf(error)}`),
  });
}
