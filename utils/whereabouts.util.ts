import { getCalendars, getLocales } from 'expo-localization';

import { regionSchema } from '@/model/api/api.model';
import { timeZoneSchema } from '@/model/profile/profile.model';

/** The device's country and time zone, each left out if the device names none that is valid. */
export function deviceWhereabouts(): { region?: string; timeZone?: string } {
  return {
    region: regionSchema.safeParse(getLocales()[0].regionCode).data,
    timeZone: timeZoneSchema.safeParse(getCalendars()[0].timeZone).data,
  };
}
