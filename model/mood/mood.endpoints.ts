import type { Endpoints } from '../api/endpoint.model.ts';
import { moodCheckSchema, moodDaySchema } from './mood.model.ts';

export const moodApi = {
  today: { method: 'GET', path: '/mood', reply: moodDaySchema },
  check: { method: 'POST', path: '/mood', body: moodCheckSchema, reply: moodDaySchema },
} as const satisfies Endpoints;
