import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';

const addressSchema = z.object({
  /** The secret in the calendar's address; null while the viewer has none. */
  key: z.string().nullable(),
});
export type CalendarAddress = z.infer<typeof addressSchema>;

export const calendarApi = {
  address: { method: 'GET', path: '/calendar', reply: addressSchema },
  open: { method: 'PUT', path: '/calendar', reply: addressSchema },
  revoke: { method: 'DELETE', path: '/calendar', reply: addressSchema },
  file: {
    method: 'GET',
    path: '/calendar/:key/shows.ics',
    access: 'public',
    description: 'A calendar app cannot sign in, so the key in the address stands for the viewer.',
    params: z.object({ key: idSchema }),
    reply: 'file',
  },
} as const satisfies Endpoints;
