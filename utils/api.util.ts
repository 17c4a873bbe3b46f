import { onlineManager } from '@tanstack/react-query';
import {
  CanceledError,
  create,
  isAxiosError,
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponseTransformer,
} from 'axios';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { create as createStore } from 'zustand';

import { apiErrorSchema, APP_TOO_OLD, CONTRACT_HEADER } from '@/model/api/api.model';
import { CONTRACT_VERSION } from '@/model/api/contract-version';
import { pathOf, type Endpoint } from '@/model/api/endpoint.model';
import { ACCOUNT_DELETED } from '@/model/auth/session.model';
import { clockOffset } from '@/utils/sync/clock-offset.util';

import { currentToken, endDeletedSession, endSession } from './session.util';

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

/** True once the server has turned out to be newer than this app can follow. */
export const useIsAppTooOld = createStore<boolean>(() => false);

function appTooOld(): ApiError {
  useIsAppTooOld.setState(true);
  return new ApiError(APP_TOO_OLD.code, APP_TOO_OLD.message, 426);
}

function explain({ response }: AxiosError): ApiError {
  const refusal = apiErrorSchema.safeParse(response?.data).data;
  if (refusal?.code === APP_TOO_OLD.code) return appTooOld();
  if (refusal) return new ApiError(refusal.code, refusal.message, response?.status);
  if (!onlineManager.isOnline()) return new ApiError('offline', "You're offline");
  return new ApiError('unreachable', "Can't reach the server. Try again in a moment.", response?.status);
}

const http = create({ baseURL: API_URL, timeout: 20_000, headers: { [CONTRACT_HEADER]: CONTRACT_VERSION } });

let offset = 0;

/** The time by the server's clock. Writes are dated by it, so that a wrong clock wins and loses nothing. */
export const serverNow = (): number => Date.now() + offset;

export function authorization(): string | undefined {
  const token = currentToken();
  return token && `Bearer ${token}`;
}

// Synchronous, so that a call carries the token of the account that made it.
http.interceptors.request.use(
  (config) => {
    config.headers.Authorization = authorization();
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    // A late reply must not reach the next account's cache.
    if (response.config.headers.Authorization !== authorization()) throw new CanceledError();
    offset = clockOffset(String(response.headers.date), Date.now());
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const sentToken = error.config?.headers.Authorization;
    const refusal = explain(error);
    if (refusal.status === 401 && sentToken && sentToken === authorization())
      (refusal.code === ACCOUNT_DELETED ? endDeletedSession : endSession)();
    throw refusal;
  },
);

/** A long list on a slow connection takes far longer than an ordinary call. */
const FILE_TIMEOUT_MS = 300_000;

/** Values as the server reads them, numbers as numbers; those with a default may be left out. */
type Values<Schema extends z.ZodType> = {
  [Key in keyof z.input<Schema>]: z.output<Schema>[Key & keyof z.output<Schema>];
};

type Input<E extends Endpoint> = (E extends { params: z.ZodType }
  ? { params: Values<E['params']> }
  : unknown) &
  (E extends { query: z.ZodType } ? { query: Values<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) &
  (E extends { body: 'file' } ? { body: ArrayBuffer } : unknown) &
  Pick<AxiosRequestConfig, 'signal' | 'timeout'>;

interface LooseInput {
  params?: object;
  query?: object;
  body?: unknown;
}

/** A file's reply is its text. */
export type Reply<E extends Endpoint> = E['reply'] extends z.ZodType ? z.output<E['reply']> : string;

/** A file stays text, though a backup is JSON. A refusal is parsed, so that its message can be shown. */
const textOrRefusal: AxiosResponseTransformer = (body, headers, status) =>
  status !== 200 && String(headers['content-type']).includes('json') ? JSON.parse(body) : body;

/** Calls an endpoint. The reply is checked against its schema, and a failure rejects with an `ApiError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...input: object extends Input<E> ? [Input<E>?] : [Input<E>]
): Promise<Reply<E>>;
export async function call(endpoint: Endpoint, ...input: unknown[]): Promise<unknown> {
  const { params, query = {}, body, ...config }: LooseInput = input[0] ?? {};
  if (Platform.OS !== 'web' && !origin)
    throw new ApiError(
      'no_server',
      'This build has no server address. Set EXPO_PUBLIC_API_URL, and build again.',
    );
  const { method, reply } = endpoint;
  const { data, headers } = await http.request({
    method,
    url: pathOf(endpoint, params),
    params: Object.fromEntries(
      Object.entries(query).map(([name, value]) => [name, Array.isArray(value) ? value.join() : value]),
    ),
    data: body ?? (method.startsWith('P') ? {} : undefined),
    ...(endpoint.body === 'file' && {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: FILE_TIMEOUT_MS,
    }),
    ...(reply === 'file' && { transformResponse: textOrRefusal, timeout: FILE_TIMEOUT_MS }),
    ...config,
  });
  if (typeof reply === 'string') return data;
  const parsed = reply.safeParse(data);
  if (parsed.success) return parsed.data;
  if (Number(headers[CONTRACT_HEADER]) > CONTRACT_VERSION) throw appTooOld();
  throw new ApiError('bad_reply', "The server's answer could not be read. Try again.");
}
