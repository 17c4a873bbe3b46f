import type { Endpoints } from '../api/endpoint.model.ts';
import { hypeChangeSchema, hypeSchema, seasonsSchema } from './season.model.ts';

export const seasonsApi = {
  read: { method: 'GET', path: '/seasons', reply: seasonsSchema },
  hype: { method: 'PUT', path: '/hype', body: hypeChangeSchema, reply: hypeSchema },
} as const satisfies Endpoints;
