import { useEffect } from 'react';

import { queryClient } from '@/utils/query-client.util';
import { deviceWhereabouts } from '@/utils/whereabouts.util';

import { useOnline } from './use-online';
import { patchProfile, useProfile } from './use-profile';

/** Follows the device's time zone, checked each time that the profile is read. Mounted once. */
export function useTimeZoneSync(): void {
  const online = useOnline();
  const { data: profile, dataUpdatedAt } = useProfile();
  const known = profile?.timeZone;
  useEffect(() => {
    const { timeZone } = deviceWhereabouts();
    if (!online || !known || !timeZone || timeZone === known) return;
    patchProfile({ timeZone }).then(
      () => queryClient.invalidateQueries(),
      // The next read of the profile tries again.
      () => undefined,
    );
  }, [online, known, dataUpdatedAt]);
}
