import EventSource from 'react-native-sse';

import { apiErrorSchema } from '@/model/api/api.model';
import { assistantApi } from '@/model/assistant/assistant.endpoints';
import {
  answerPieceSchema,
  exchangeSchema,
  type Exchange,
  type Question,
} from '@/model/assistant/assistant.model';

import { API_URL, ApiError, authorization } from './api.util';
import { endSession } from './session.util';

/** The server pings every 10 seconds, and the library signals no end of stream. */
const SILENCE_MS = 30_000;
const REQUEST_DONE = 4;

function errorOf(body: string | null, status?: number): ApiError {
  try {
    const { code, message } = apiErrorSchema.parse(JSON.parse(body ?? ''));
    return new ApiError(code, message, status);
  } catch {
    return new ApiError('unreachable', 'The connection was lost before the answer came.', status);
  }
}

/** Asks once, hands over each piece of the answer, and resolves with the stored messages. */
export function streamAnswer(question: Question, onText: (piece: string) => void): Promise<Exchange> {
  const token = authorization();
  const source = new EventSource<'done' | 'failed' | 'ping'>(`${API_URL}${assistantApi.ask.path}`, {
    method: assistantApi.ask.method,
    headers: { Authorization: token, 'Content-Type': 'application/json' },
    body: JSON.stringify(question),
    // By default the library sends the POST again 5 seconds after every end.
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });
  let silence: ReturnType<typeof setTimeout>;
  return new Promise<Exchange>((resolve, reject) => {
    const keepWaiting = (): void => {
      clearTimeout(silence);
      silence = setTimeout(() => reject(errorOf(null)), SILENCE_MS);
    };
    keepWaiting();
    source.addEventListener('ping', keepWaiting);
    source.addEventListener('message', ({ data }) => {
      keepWaiting();
      onText(answerPieceSchema.parse(JSON.parse(data ?? '{}')).text);
    });
    source.addEventListener('done', ({ data }) => resolve(exchangeSchema.parse(JSON.parse(data ?? '{}'))));
    source.addEventListener('failed', ({ data }) => reject(errorOf(data)));
    source.addEventListener('error', (event) => {
      if (event.type !== 'error') return reject(errorOf(null));
      // A refusal is reported first while its body is still arriving.
      if (event.xhrState !== REQUEST_DONE) return;
      if (event.xhrStatus === 401 && token === authorization()) endSession();
      reject(errorOf(event.message, event.xhrStatus));
    });
  }).finally(() => {
    clearTimeout(silence);
    source.close();
  });
}
