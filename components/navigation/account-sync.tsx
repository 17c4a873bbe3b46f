import { useEffect, useState } from 'react';

import { useListLoading } from '@/hooks/use-list';
import { useListWatch } from '@/hooks/use-list-watch';
import { useReminderSync } from '@/hooks/use-reminders';
import { useTimeZoneSync } from '@/hooks/use-time-zone-sync';

const OPENING_MS = 1500;

function Upkeep() {
  useTimeZoneSync();
  useReminderSync();
  return null;
}

/** What runs behind every screen while someone is signed in. What can wait lets the first screen open. */
export function AccountSync() {
  useListLoading();
  useListWatch();
  const [hasOpened, setOpened] = useState(false);
  useEffect(() => {
    const opening = setTimeout(() => setOpened(true), OPENING_MS);
    return () => clearTimeout(opening);
  }, []);
  return hasOpened && <Upkeep />;
}
