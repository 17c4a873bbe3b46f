import { z } from 'zod';

import type { Endpoints } from '../api/endpoint.model.ts';
import { importJobSchema } from '../import/import.model.ts';
import { backupPreviewSchema, exportPreviewSchema } from './backup.model.ts';

export const backupApi = {
  backup: { method: 'GET', path: '/backup', reply: 'file' },
  export: {
    method: 'GET',
    path: '/export',
    description: 'With `overwrite`, MyAnimeList replaces the entries that the account already has.',
    query: z.object({ overwrite: z.stringbool().default(false) }),
    reply: 'file',
  },
  exportPreview: { method: 'GET', path: '/export/check', reply: exportPreviewSchema },
  check: { method: 'POST', path: '/backup/check', body: 'file', reply: backupPreviewSchema },
  restore: {
    method: 'POST',
    path: '/backup/restore',
    query: z.object({ replace: z.stringbool().default(false) }),
    body: 'file',
    reply: importJobSchema,
  },
} as const satisfies Endpoints;
