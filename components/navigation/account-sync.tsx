import { useListPolling } from '@/hooks/use-list';
import { useTimeZoneSync } from '@/hooks/use-time-zone-sync';

/** What runs behind every screen while someone is signed in. */
export function AccountSync() {
  useListPolling();
  useTimeZoneSync();
  return null;
}
