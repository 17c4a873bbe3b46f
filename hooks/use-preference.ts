import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSession } from '@/utils/session.util';

const useStore = create(
  persist((): Record<string, unknown> => ({}), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** A choice that this device remembers for the account. One that no longer fits its schema is forgotten. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): [Value, (value: Value) => void] {
  const key = `${useSession(({ session }) => session?.uid)}:${name}`;
  const stored = useStore((all) => all[key]);
  return [schema.safeParse(stored).data ?? fallback, (value) => useStore.setState({ [key]: value })];
}
