import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import type { Endpoints } from '../api/endpoint.model.ts';
import { titleDetailSchema } from './title.model.ts';

export const titlesApi = {
  detail: {
    method: 'GET',
    path: '/titles/:id',
    params: z.object({ id: idSchema }),
    reply: titleDetailSchema,
  },
} as const satisfies Endpoints;
