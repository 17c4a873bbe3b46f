import { create } from 'zustand';

import type { Reminder } from '@/model/reminders/reminder.model';

import { pushGateway, type PushPermission, type PushReminder } from './push-gateway.util';

/** The gateway's last answer; null until it has been asked. */
export const usePushPermission = create<PushPermission | null>(() => null);

export async function mayPush(): Promise<boolean> {
  const permission = await pushGateway.requestPermission();
  usePushPermission.setState(permission, true);
  return permission === 'granted';
}

const toPush = ({ title, kind, nextAt }: Reminder): PushReminder => ({
  id: `${kind}:${title.id}`,
  titleId: title.id,
  name: title.name,
  kind,
  nextAt,
});

let scheduled = new Map<string, PushReminder>();

/** Tells the gateway what has changed, so that it holds these reminders and no others. */
export async function scheduleOnly(reminders: readonly Reminder[]): Promise<void> {
  const before = scheduled;
  const wanted = reminders.map(toPush);
  scheduled = new Map(wanted.map((push) => [push.id, push]));
  const ended = [...before.keys()].filter((id) => !scheduled.has(id));
  const changed = wanted.filter(({ id, nextAt }) => before.get(id)?.nextAt !== nextAt);
  await Promise.all([...ended.map(pushGateway.cancel), ...changed.map(pushGateway.schedule)]);
}
