import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { create } from 'zustand';

import { assistantApi } from '@/model/assistant/assistant.endpoints';
import type { ChatMessage, Exchange, Question, ThreadPage } from '@/model/assistant/assistant.model';
import { hasReached } from '@/model/shield/shield.util';
import { streamAnswer } from '@/utils/answer-stream.util';
import { call, messageOf } from '@/utils/api.util';
import { newId } from '@/utils/id.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onAccountChange } from '@/utils/session.util';
import { showToast } from '@/utils/toast.util';

import { onListChanged } from './use-list';
import { useReach } from './use-shield';
import { usageKey } from './use-usage';

/** Reminders arrive in the thread by themselves. */
export const CHAT_POLL_MS = 60_000;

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
    refetchInterval: CHAT_POLL_MS,
    meta: keepOffline,
  });
  const messages = data?.pages
    .flatMap((page) => page.messages)
    .map((message) => (hasReached(message.opensAfter, reach) ? message : { ...message, text: null }))
    .reverse();
  return { data: messages, error, refetch, showEarlier: hasNextPage ? fetchNextPage : undefined };
}

/** A question that is being answered, or whose answer failed. */
export interface Turn {
  question: Question & { id: string };
  answer: string;
  error: string | null;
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
      const others = newest.messages.filter(({ id }) => !messages.some((message) => message.id === id));
      return { ...thread, pages: [{ ...newest, messages: [...messages, ...others] }, ...older] };
    });
  }
  void queryClient.invalidateQueries({ queryKey: chatKey });
  void queryClient.invalidateQueries({ queryKey: ['reminders'] });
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
  }
}

export const ask = (message: string, titleId?: string): Promise<void> =>
  send({ id: newId(), message, titleId });

export function useClearChat(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => call(assistantApi.clear),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatKey }),
    onError: (error) => showToast(`Not cleared. ${messageOf(error)}`),
  });
}
