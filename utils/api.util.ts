import { onlineManager } from '@tanstack/react-query';
import { CanceledError, create, isAxiosError, type AxiosError } from 'axios';
import { Platform } from 'react-native';

import { apiErrorSchema } from '@/model/api/api.model';
import { clockOffset } from '@/utils/sync/clock-offset.util';

import { currentToken, endSession } from './session.util';

const origin = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
export const API_URL = `${origin}/api`;

/** What every failed call rejects with. `message` can be shown; `status` is absent if no reply came. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}

function explain({ response }: AxiosError): ApiError {
  const refusal = apiErrorSchema.safeParse(response?.data).data;
  if (refusal) return new ApiError(refusal.code, refusal.message, response?.status);
  if (!onlineManager.isOnline()) return new ApiError('offline', "You're offline");
  return new ApiError('unreachable', "Can't reach the server. Try again in a moment.", response?.status);
}

export const api = create({ baseURL: API_URL, timeout: 20_000 });

let offset = 0;

/** The time by the server's clock. Writes are dated by it, so that a wrong clock wins and loses nothing. */
export const serverNow = (): number => Date.now() + offset;

export function authorization(): string | undefined {
  const token = currentToken();
  return token && `Bearer ${token}`;
}

// Synchronous, so that a call carries the token of the account that made it.
api.interceptors.request.use(
  (config) => {
    config.headers.Authorization = authorization();
    return config;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(
  (response) => {
    // A late reply must not reach the next account's cache.
    if (response.config.headers.Authorization !== authorization()) throw new CanceledError();
    offset = clockOffset(String(response.headers.date), Date.now());
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const sentToken = error.config?.headers.Authorization;
    if (error.response?.status === 401 && sentToken && sentToken === authorization()) endSession();
    throw explain(error);
  },
);

/** The body of a GET, for a `queryFn`. */
export async function get<Reply>(path: string, params?: object, signal?: AbortSignal): Promise<Reply> {
  return (await api.get<Reply>(path, { params, signal })).data;
}
