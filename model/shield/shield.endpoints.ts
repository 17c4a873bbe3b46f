import type { Endpoints } from '../api/endpoint.model.ts';
import { revealRequestSchema, revealedSchema } from './shield.model.ts';

export const shieldApi = {
  reveal: { method: 'POST', path: '/reveal', body: revealRequestSchema, reply: revealedSchema },
} as const satisfies Endpoints;
