import { z } from 'zod';

import { doneSchema, idSchema, text } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { issuedLinkSchema } from '../auth/link.model.ts';
import { accountListSchema, grantsChangeSchema, hostingSchema, rulesChangeSchema } from './hosting.model.ts';

const access = 'owner';
const params = z.object({ uid: idSchema });

export const hostingApi = {
  read: { method: 'GET', path: '/server', access, reply: hostingSchema },
  change: { method: 'PATCH', path: '/server', access, body: rulesChangeSchema, reply: hostingSchema },
  invite: { method: 'POST', path: '/server/invitations', access, reply: issuedLinkSchema },
  cancelInvitations: { method: 'DELETE', path: '/server/invitations', access, reply: doneSchema },
  accounts: {
    method: 'GET',
    path: '/server/accounts',
    access,
    query: z.object({ name: text(60).trim().default('') }),
    reply: accountListSchema,
  },
  grant: {
    method: 'PATCH',
    path: '/server/accounts/:uid',
    access,
    params,
    body: grantsChangeSchema,
    reply: doneSchema,
  },
  linkAccount: {
    method: 'POST',
    path: '/server/accounts/:uid/link',
    access,
    params,
    reply: issuedLinkSchema,
  },
  removeAccount: { method: 'DELETE', path: '/server/accounts/:uid', access, params, reply: doneSchema },
} as const satisfies Endpoints;
