import { useListLoading } from '@/hooks/use-list';
import { useListWatch } from '@/hooks/use-list-watch';
import { useReminderSync } from '@/hooks/use-reminders';
import { useTimeZoneSync } from '@/hooks/use-time-zone-sync';

/** What runs behind every screen while someone is signed in. */
export function AccountSync() {
  useListLoading();
  useListWatch();
  useTimeZoneSync();
  useReminderSync();
  return null;
}
