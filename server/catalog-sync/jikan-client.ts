import ky, { HTTPError, type KyInstance } from 'ky';
import pThrottle from 'p-throttle';
import type { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';
import { episodePageReply, type ListedEpisode } from './jikan-replies.ts';

const REPLY_TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 20_000_000;

/** Reads a Jikan-compatible server, with requests and their retries evenly spaced. */
export class JikanClient {
  requests = 0;
  readonly #http: KyInstance;

  constructor(url: string, perMinute: number, signal: AbortSignal) {
    const interval = 60_000 / perMinute;
    const throttle = pThrottle({ limit: 1, interval, strict: true, signal });
    this.#http = ky.create({
      prefix: url,
      signal,
      timeout: interval + REPLY_TIMEOUT_MS,
      maxResponseSize: MAX_REPLY_BYTES,
      retry: { limit: 2, retryOnTimeout: true },
      fetch: throttle((request, init) => {
        this.requests++;
        return fetch(request, init);
      }),
    });
  }

  /** Null if the server has no such thing. */
  async read<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply | null> {
    let body: unknown;
    try {
      body = await this.#http.get(path).json();
    } catch (error) {
      if (!(error instanceof HTTPError)) throw error;
      if (error.response.status === 404) return null;
      throw new Error(`/${path} answered ${error.response.status}`);
    }
    const parsed = schema.safeParse(body);
    if (!parsed.success) throw new Error(`/${path} is not a Jikan reply (${describeIssues(parsed.error)})`);
    return parsed.data;
  }

  async episodes(malId: number): Promise<ListedEpisode[]> {
    const byNumber = new Map<number, ListedEpisode>();
    for (let page = 1; ; page++) {
      const known = byNumber.size;
      const reply = await this.read(`anime/${malId}/episodes?page=${page}`, episodePageReply);
      for (const episode of reply?.data ?? []) byNumber.set(episode.mal_id, episode);
      // Jikan has claimed a next page where there is none.
      if (!reply?.pagination?.has_next_page || byNumber.size === known) return [...byNumber.values()];
    }
  }
}
