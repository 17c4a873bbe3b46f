import { useListPolling } from '@/hooks/use-list';
import { useReminderSync } from '@/hooks/use-reminders';
import { useTimeZoneSync } from '@/hooks/use-time-zone-sync';

/** What runs behind every screen while someone is signed in. */
export function AccountSync() {
  useListPolling();
  useTimeZoneSync();
  useReminderSync();
  return null;
}
