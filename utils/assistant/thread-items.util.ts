import type { ChatMessage, Question } from '../../model/assistant/assistant.model.ts';
import { awaitedQuestions } from '../../model/assistant/thread.util.ts';

/** A question that is being answered, or whose answer failed. */
export interface Turn {
  question: Question & { id: string };
  answer: string;
  error: string | null;
}

export type ThreadItem = ChatMessage | Turn;

export const isTurn = (item: ThreadItem): item is Turn => 'question' in item;

/**
 * The thread with this device's own turn. The server stores a question before it answers, so the same one
 * can come from both, and one asked before the app was closed comes from the server alone.
 */
export function threadItems(messages: readonly ChatMessage[], turn: Turn | null): ThreadItem[] {
  const isOfTurn = ({ questionId }: ChatMessage): boolean => !!turn && questionId === turn.question.id;
  const isAnswered = messages.some((message) => isOfTurn(message) && message.role === 'assistant');
  const awaited = new Set(awaitedQuestions(messages));
  const stored = messages
    .filter((message) => isAnswered || !isOfTurn(message))
    .map((message): ThreadItem => {
      const { questionId: id, text, subject, failure } = message;
      if (!id || !(failure || awaited.has(message))) return message;
      return {
        question: { id, message: text ?? '', titleId: subject?.id },
        answer: '',
        error: failure ?? null,
      };
    });
  return turn && !isAnswered ? [...stored, turn] : stored;
}
