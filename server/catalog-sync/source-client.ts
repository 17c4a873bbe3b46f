import axios, { isAxiosError, type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import pThrottle from 'p-throttle';
import type { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';

export interface SourceAddress {
  url: string;
  headers?: Record<string, string>;
}

interface ClientOptions {
  perMinute: number;
  signal: AbortSignal;
  /** Off where someone waits for the answer. */
  retries?: boolean;
  /** Hears of each request before it is sent, and may abort `signal` to stop it. */
  onRequest?: () => void;
  /** Hears how long the client keeps away from a source that throttles it. */
  onPause?: (ms: number) => Promise<void>;
}

/** The source answered with an error. */
export class SourceError extends Error {
  /** Null where it throttled, since the status then says nothing about the request. */
  readonly status: number | null;
  /** Whether it turned down the credentials, and so will turn down every request. */
  readonly isRefusal: boolean;

  constructor(path: string, reply: AxiosResponse) {
    super(`/${path.split('?')[0]} answered ${reply.status}${isWebPage(reply) ? ' with a web page' : ''}`);
    this.status = isThrottling(reply) ? null : reply.status;
    this.isRefusal = this.status === 401 || /client id/i.test(String(reply.data?.message));
  }
}

const REPLY_TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 20_000_000;
const RETRIES = 2;
const THROTTLED_RETRIES = 5;
/** The first pause lasts as long as so many requests would: a minute at 30 a minute. Each next one doubles. */
const FIRST_PAUSE_REQUESTS = 30;
const LONGEST_PAUSE_MS = 24 * 3_600_000;

const isWebPage = ({ headers }: AxiosResponse): boolean => /html/i.test(String(headers['content-type']));

/** MyAnimeList sends no 429. It sends an error page, and then redirects to an address that never answers. */
function isThrottling(reply: AxiosResponse | undefined): boolean {
  if (!reply) return false;
  return reply.status === 429 || isWebPage(reply) || (reply.status >= 300 && reply.status < 400);
}

const retriesOf = ({ config }: AxiosError): number => config?.['axios-retry']?.retryCount ?? 0;

/** Reads a source's JSON, with requests and their retries evenly spaced. It follows no redirect. */
export class SourceClient {
  requests = 0;
  readonly #http: AxiosInstance;

  constructor({ url, headers }: SourceAddress, options: ClientOptions) {
    const { perMinute, signal, retries = true, onRequest, onPause } = options;
    const interval = 60_000 / perMinute;
    const waitTurn = pThrottle({ limit: 1, interval, strict: true, signal })(() => undefined);
    this.#http = axios.create({
      baseURL: url,
      headers,
      signal,
      timeout: REPLY_TIMEOUT_MS,
      maxContentLength: MAX_REPLY_BYTES,
      maxRedirects: 0,
    });
    this.#http.interceptors.request.use(async (config) => {
      signal.throwIfAborted();
      await waitTurn();
      onRequest?.();
      signal.throwIfAborted();
      this.requests++;
      return config;
    });

    let delay = 0;
    axiosRetry(this.#http, {
      retries: retries ? THROTTLED_RETRIES : 0,
      shouldResetTimeout: true,
      validateResponse: (reply) => reply.status === 200 && !isWebPage(reply),
      retryCondition: (error) =>
        !signal.aborted &&
        (isThrottling(error.response) || (isRetryableError(error) && retriesOf(error) < RETRIES)),
      retryDelay: (retry, error) => {
        const first = isThrottling(error.response) ? interval * FIRST_PAUSE_REQUESTS : interval;
        delay = Math.min(exponentialDelay(retry - 1, error, first), LONGEST_PAUSE_MS);
        return delay;
      },
      onRetry: (_retry, error) => (isThrottling(error.response) ? onPause?.(delay) : undefined),
    });
  }

  /** Null if the source has no such thing. */
  async read<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply | null> {
    let body: unknown;
    try {
      body = (await this.#http.get(path)).data;
    } catch (error) {
      if (!isAxiosError(error) || !error.response) throw error;
      if (error.response.status === 404 && !isWebPage(error.response)) return null;
      throw new SourceError(path, error.response);
    }
    const parsed = schema.safeParse(body);
    if (parsed.success) return parsed.data;
    throw new Error(`/${path.split('?')[0]} gave an unexpected reply (${describeIssues(parsed.error)})`);
  }
}
