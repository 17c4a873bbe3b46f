import { doneSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import {
  allWatchingChangeSchema,
  reminderChangeSchema,
  reminderListSchema,
  reminderSchema,
} from './reminder.model.ts';

export const remindersApi = {
  list: { method: 'GET', path: '/reminders', reply: reminderListSchema },
  set: { method: 'PUT', path: '/reminders', body: reminderChangeSchema, reply: reminderSchema },
  setAllWatching: {
    method: 'PUT',
    path: '/reminders/watching',
    body: allWatchingChangeSchema,
    reply: reminderListSchema,
  },
  wake: { method: 'POST', path: '/reminders/wake', reply: doneSchema },
} as const satisfies Endpoints;
