import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { currentUid, useSession } from '@/utils/session.util';

const useStore = create(
  persist((): Record<string, unknown> => ({}), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const keyOf = (uid: string | undefined, name: string): string => `${uid}:${name}`;

/** A choice that this device remembers for the account. One that no longer fits its schema is forgotten. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): [Value, (value: Value) => void] {
  const key = keyOf(
    useSession(({ session }) => session?.uid),
    name,
  );
  const stored = useStore((all) => all[key]);
  return [schema.safeParse(stored).data ?? fallback, (value) => useStore.setState({ [key]: value })];
}

/** As `usePreference`, outside a screen. */
export async function readPreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): Promise<Value> {
  if (!useStore.persist.hasHydrated()) await useStore.persist.rehydrate();
  return schema.safeParse(useStore.getState()[keyOf(currentUid(), name)]).data ?? fallback;
}
