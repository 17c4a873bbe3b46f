import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ReminderKind } from '@/model/reminders/reminder.model';

export type PushPermission = 'granted' | 'denied';

export interface PushReminder {
  /** Scheduling an id again replaces it. */
  id: string;
  titleId: string;
  name: string;
  kind: ReminderKind;
  nextAt: string | null;
}

export interface PushGateway {
  /** Prompts only if the viewer has never answered, so it may be called at any time. */
  requestPermission: () => Promise<PushPermission>;
  schedule: (reminder: PushReminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}

const PERMISSION_KEY = 'push-permission';
const CALLS_KEY = 'push-calls';
const KEPT_CALLS = 100;

const calls: object[] = [];

function record(call: object): Promise<void> {
  calls.push(call);
  calls.splice(0, calls.length - KEPT_CALLS);
  return AsyncStorage.setItem(CALLS_KEY, JSON.stringify(calls));
}

/** The local gateway sends nothing: it records its calls, and grants permission unless storage says `denied`. */
export const pushGateway: PushGateway = {
  requestPermission: async () =>
    (await AsyncStorage.getItem(PERMISSION_KEY)) === 'denied' ? 'denied' : 'granted',
  schedule: (reminder) => record({ schedule: reminder }),
  cancel: (id) => record({ cancel: id }),
};
