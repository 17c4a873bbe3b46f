import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onOtherTab } from './device-events.util';

const KEY = 'refused-writes';
/** The newest are kept. */
const MOST_KEPT = 100;

interface RefusedWrite {
  id: string;
  uid: string;
  message: string;
}

/** Writes that the server refused for good. The device keeps them until their viewer dismisses them. */
export const useRefusals = create(
  persist((): { refusals: RefusedWrite[] } => ({ refusals: [] }), {
    name: KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onOtherTab(({ key }) => {
  if (key === KEY) void useRefusals.persist.rehydrate();
});

export function keepRefusal(refusal: RefusedWrite): void {
  useRefusals.setState(({ refusals }) => ({
    refusals: [...refusals.filter(({ id }) => id !== refusal.id), refusal].slice(-MOST_KEPT),
  }));
}

export function dismissRefusals(matches: (refusal: RefusedWrite) => boolean): void {
  useRefusals.setState(({ refusals }) => ({ refusals: refusals.filter((refusal) => !matches(refusal)) }));
}
