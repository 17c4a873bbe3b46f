import { z } from 'zod';

import { describeIssues } from '../model/api/api.model.ts';

const address = z.url({ protocol: /^https?$/ }).optional();

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** `memory://` keeps the embedded database in memory. */
  DATA_DIR: z.string().default('.data'),
  /** Where the daily dumps go, in place of `dumps` in DATA_DIR. */
  DUMP_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  /** The addresses of the proxies in front, whose forwarding headers name the caller. Unset, those on this machine. */
  TRUST_PROXY: z.string().optional(),
  PUBLIC_URL: address,
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_URL: address,
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_URL: address,
  DEV_SIGN_IN: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ASSISTANT_URL: address,
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(600).default(120),
  /** How many replies the chat model is asked for at once. */
  ASSISTANT_STREAMS: z.coerce.number().int().min(1).max(64).default(2),
  MAL_URL: address,
  MAL_CLIENT_ID: z.string().optional(),
  ANILIST_URL: address,
  CATALOG_URL: address,
  /** Requests a minute to each source of the catalogue, in place of its own default. */
  CATALOG_RATE: z.coerce.number().min(1).max(60_000).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined> = process.env): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(`Bad setting. ${describeIssues(parsed.error)}`);
  return parsed.data;
}
