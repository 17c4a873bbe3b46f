import { z } from 'zod';

import { doneSchema, filledText, text } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { platformSchema, sessionSchema, signInMethodsSchema, signInSchema } from './session.model.ts';

const ofProvider = z.object({ provider: platformSchema });

const appRequestSchema = z.object({
  redirect_uri: text(500).pipe(z.url()),
  state: filledText(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'must be an S256 PKCE challenge'),
});

const answerSchema = z.object({
  state: filledText(200),
  code: text(2000).optional(),
  error: text(200).optional(),
  user: text(2000).optional(),
});

export const authApi = {
  methods: { method: 'GET', path: '/auth/methods', access: 'public', reply: signInMethodsSchema },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: { method: 'DELETE', path: '/auth/session', reply: doneSchema },
  startPlatform: {
    method: 'GET',
    path: '/auth/:provider/start',
    access: 'public',
    params: ofProvider,
    query: appRequestSchema,
    reply: 'redirect',
  },
  platformAnswer: {
    method: 'GET',
    path: '/auth/:provider/callback',
    access: 'public',
    params: ofProvider,
    query: answerSchema,
    reply: 'redirect',
  },
  platformPost: {
    method: 'POST',
    path: '/auth/:provider/callback',
    access: 'public',
    params: ofProvider,
    body: answerSchema,
    reply: 'redirect',
  },
  deleteAccount: { method: 'DELETE', path: '/account', reply: doneSchema },
} as const satisfies Endpoints;
