import { z } from 'zod';

import { doneSchema, filledText, text } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { profileSchema } from '../profile/profile.model.ts';
import { deviceListSchema } from './device.model.ts';
import { issuedLinkSchema, linkCodeSchema, linkPreviewSchema } from './link.model.ts';
import {
  localAccountsSchema,
  platformSchema,
  sessionSchema,
  signInMethodsSchema,
  signInSchema,
} from './session.model.ts';

const ofProvider = z.object({ provider: platformSchema });

const ofLink = z.object({ code: linkCodeSchema });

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
  localAccounts: {
    method: 'GET',
    path: '/auth/local-accounts',
    access: 'public',
    description: 'Only for the machine itself.',
    query: z.object({ name: text(60).trim().default('') }),
    reply: localAccountsSchema,
  },
  previewLink: {
    method: 'POST',
    path: '/auth/link',
    access: 'public',
    description: 'Says what a link would do, and does not use it up.',
    body: ofLink,
    reply: linkPreviewSchema,
  },
  becomeOwner: { method: 'POST', path: '/auth/owner', body: ofLink, reply: profileSchema },
  devices: { method: 'GET', path: '/devices', reply: deviceListSchema },
  addDevice: { method: 'POST', path: '/devices/link', reply: issuedLinkSchema },
  endDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    params: z.object({ id: z.guid() }),
    reply: doneSchema,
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
