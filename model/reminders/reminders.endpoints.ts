import { doneSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { reminderChangeSchema, reminderListSchema, reminderSchema } from './reminder.model.ts';

export const remindersApi = {
  list: { method: 'GET', path: '/reminders', reply: reminderListSchema },
  set: { method: 'PUT', path: '/reminders', body: reminderChangeSchema, reply: reminderSchema },
  wake: { method: 'POST', path: '/reminders/wake', reply: doneSchema },
} as const satisfies Endpoints;
