import { hasReached, type ReachOf } from '../shield/shield.util.ts';
import type { ChatMessage } from './assistant.model.ts';

/** An answer that was given further on than the viewer is now says nothing. */
export const shieldMessage = (message: ChatMessage, reach: ReachOf): ChatMessage =>
  hasReached(message.opensAfter, reach) ? message : { ...message, text: null, parts: [] };

/** The questions of a thread that have neither an answer nor a failure yet. */
export function awaitedQuestions(messages: readonly ChatMessage[]): ChatMessage[] {
  const answered = new Set(messages.map(({ role, questionId }) => role === 'assistant' && questionId));
  return messages.filter(
    ({ role, failure, questionId }) => role === 'user' && !failure && !answered.has(questionId),
  );
}
