import type { Endpoints } from '../api/endpoint.model.ts';
import { runListSchema } from './today.model.ts';

export const todayApi = {
  runs: { method: 'GET', path: '/today', reply: runListSchema },
} as const satisfies Endpoints;
