import type { Endpoints } from '../api/endpoint.model.ts';
import { profileChangeSchema, profileSchema } from './profile.model.ts';

export const profileApi = {
  read: { method: 'GET', path: '/profile', reply: profileSchema },
  change: { method: 'PATCH', path: '/profile', body: profileChangeSchema, reply: profileSchema },
} as const satisfies Endpoints;
