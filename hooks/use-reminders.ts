import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reminder, ReminderChange, ReminderList } from '@/model/reminders/reminder.model';
import { confirmReminder } from '@/model/reminders/reminder.util';
import { remindersApi } from '@/model/reminders/reminders.endpoints';
import { call } from '@/utils/api.util';
import { mayPush, scheduleOnly, usePushPermission } from '@/utils/push-schedule.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { onListChanged } from './use-list';
import { onlineWrite } from './use-online-write';
import { useProfile } from './use-profile';

export const remindersKey = ['reminders'] as const;

const remindersQuery = queryOptions({
  queryKey: remindersKey,
  queryFn: ({ signal }) => call(remindersApi.list, { signal }),
  meta: keepOffline,
});

onListChanged(() => {
  const isFollowingList = queryClient.getQueryData(remindersQuery.queryKey)?.allWatching;
  if (isFollowingList) void queryClient.invalidateQueries({ queryKey: remindersKey });
});

/** The ids of the titles that have a reminder. */
export function useRemindedIds(): Set<string> {
  return new Set(useQuery(remindersQuery).data?.reminders.map(({ title }) => title.id));
}

export function useHasReminder(titleId: string): boolean {
  const select = ({ reminders }: ReminderList): boolean =>
    reminders.some(({ title }) => title.id === titleId);
  return useQuery({ ...remindersQuery, select }).data ?? false;
}

async function saveReminder(change: ReminderChange): Promise<Reminder> {
  const dormant = change.enabled && !(await mayPush());
  const saved = await call(remindersApi.set, { body: { ...change, dormant } });
  queryClient.setQueryData(remindersQuery.queryKey, (list = { reminders: [], allWatching: false }) => {
    const others = list.reminders.filter(({ title }) => title.id !== change.titleId);
    return { ...list, reminders: saved.enabled ? [...others, saved] : others };
  });
  void queryClient.invalidateQueries({ queryKey: remindersKey });
  return saved;
}

const reminderWrite = onlineWrite('reminders', saveReminder);

export function useReminder(titleId: string): { isOn: boolean; toggle: () => void } {
  const isSaved = useHasReminder(titleId);
  const isMuted = useProfile().data?.mutedReminders;
  const { mutate } = reminderWrite.useSave();
  const isOn =
    reminderWrite.usePending().findLast((change) => change.titleId === titleId)?.enabled ?? isSaved;
  const onSuccess = (saved: Reminder): void => {
    if (saved.enabled && !saved.dormant && !isMuted) showToast(confirmReminder(saved));
  };
  return { isOn, toggle: () => mutate({ titleId, enabled: !isOn }, { onSuccess }) };
}

const allWatchingWrite = onlineWrite('watching-reminders', async (enabled: boolean) => {
  const dormant = enabled && !(await mayPush());
  const list = await call(remindersApi.setAllWatching, { body: { enabled, dormant } });
  await queryClient.cancelQueries({ queryKey: remindersKey });
  queryClient.setQueryData(remindersQuery.queryKey, list);
});

/** The one switch for every title that is being watched. */
export function useAllWatching(): { isOn: boolean; toggle: () => void } {
  const isSaved = useQuery(remindersQuery).data?.allWatching;
  const { mutate } = allWatchingWrite.useSave();
  const isOn = allWatchingWrite.usePending().at(-1) ?? isSaved ?? false;
  return { isOn, toggle: () => mutate(!isOn) };
}

export type Obstacle = 'denied' | 'muted';

/** Why saved reminders will not fire; null if they will. */
export function useReminderObstacle(): Obstacle | null {
  const permission = usePushPermission();
  const isMuted = useProfile().data?.mutedReminders;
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
  const { data, dataUpdatedAt } = useQuery(remindersQuery);
  const reminders = data?.reminders;
  const isMuted = useProfile().data?.mutedReminders;
  useEffect(() => {
    // The next read of the reminders tries again.
    if (reminders && isMuted !== undefined) followReminders(reminders, isMuted).catch(() => undefined);
  }, [reminders, isMuted, dataUpdatedAt]);
  useEffect(() => () => void scheduleOnly([]), []);
}
