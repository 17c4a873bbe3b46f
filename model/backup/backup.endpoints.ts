import { z } from 'zod';

import type { Endpoints } from '../api/endpoint.model.ts';
import { importJobSchema } from '../import/import.model.ts';
import { backupPreviewSchema } from './backup.model.ts';

export const backupApi = {
  backup: { method: 'GET', path: '/backup', reply: 'file' },
  export: { method: 'GET', path: '/export', reply: 'file' },
  check: { method: 'POST', path: '/backup/check', body: 'file', reply: backupPreviewSchema },
  restore: {
    method: 'POST',
    path: '/backup/restore',
    query: z.object({ replace: z.stringbool().default(false) }),
    body: 'file',
    reply: importJobSchema,
  },
} as const satisfies Endpoints;
