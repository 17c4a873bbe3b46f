import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reminder, ReminderChange } from '@/model/reminders/reminder.model';
import { confirmReminder } from '@/model/reminders/reminder.util';
import { remindersApi } from '@/model/reminders/reminders.endpoints';
import { call } from '@/utils/api.util';
import { mayPush, scheduleOnly, usePushPermission } from '@/utils/push-schedule.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { onlineWrite } from './use-online-write';
import { useProfile } from './use-profile';

export const remindersKey = ['reminders'] as const;

const remindersQuery = queryOptions({
  queryKey: remindersKey,
  queryFn: async ({ signal }) => (await call(remindersApi.list, { signal })).reminders,
  meta: keepOffline,
});

function useIsSaved(titleId: string): boolean {
  const select = (reminders: Reminder[]): boolean => reminders.some(({ title }) => title.id === titleId);
  return useQuery({ ...remindersQuery, select }).data ?? false;
}

async function saveReminder(change: ReminderChange): Promise<Reminder> {
  const dormant = change.enabled && !(await mayPush());
  const saved = await call(remindersApi.set, { body: { ...change, dormant } });
  queryClient.setQueryData(remindersQuery.queryKey, (reminders = []) => [
    ...reminders.filter(({ title }) => title.id !== change.titleId),
    ...(saved.enabled ? [saved] : []),
  ]);
  void queryClient.invalidateQueries({ queryKey: remindersKey });
  return saved;
}

const reminderWrite = onlineWrite('reminders', saveReminder);

export function useReminder(titleId: string): { isOn: boolean; toggle: () => void } {
  const isSaved = useIsSaved(titleId);
  const isMuted = useProfile().data?.mutedReminders;
  const { mutate } = reminderWrite.useSave();
  const isOn =
    reminderWrite.usePending().findLast((change) => change.titleId === titleId)?.enabled ?? isSaved;
  const onSuccess = (saved: Reminder): void => {
    if (saved.enabled && !saved.dormant && !isMuted) showToast(confirmReminder(saved));
  };
  return { isOn, toggle: () => mutate({ titleId, enabled: !isOn }, { onSuccess }) };
}

/** Why a title's saved reminder will not fire; null if it will, or if there is none. */
export function useReminderObstacle(titleId: string): 'denied' | 'muted' | null {
  const isSaved = useIsSaved(titleId);
  const permission = usePushPermission();
  const isMuted = useProfile().data?.mutedReminders;
  if (!isSaved) return null;
  if (permission === 'denied') return 'denied';
  return isMuted ? 'muted' : null;
}

async function followReminders(reminders: Reminder[], isMuted: boolean): Promise<void> {
  const isAllowed = reminders.length > 0 && (await mayPush());
  await scheduleOnly(isAllowed && !isMuted ? reminders : []);
  if (isAllowed && reminders.some(({ dormant }) => dormant)) await call(remindersApi.wake);
}

/** Keeps the push gateway in step with reminders set here, by the assistant or on another device. Mounted once. */
export function useReminderSync(): void {
  const { data: reminders, dataUpdatedAt } = useQuery(remindersQuery);
  const isMuted = useProfile().data?.mutedReminders;
  useEffect(() => {
    // The next read of the reminders tries again.
    if (reminders && isMuted !== undefined) followReminders(reminders, isMuted).catch(() => undefined);
  }, [reminders, isMuted, dataUpdatedAt]);
  useEffect(() => () => void scheduleOnly([]), []);
}
