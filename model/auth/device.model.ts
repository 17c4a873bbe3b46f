import { z } from 'zod';

export const SESSION_IDLE_DAYS = 180;

const deviceSchema = z.object({
  id: z.string(),
  /** Null for a session that is older than such names. */
  name: z.string().nullable(),
  lastUsedAt: z.string(),
  isThis: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({
  devices: z.array(deviceSchema),
  /** Whether a link is this account's only way in. */
  needsLink: z.boolean(),
});
export type DeviceList = z.infer<typeof deviceListSchema>;
