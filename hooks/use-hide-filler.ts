import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useStore = create(
  persist(() => ({ hideFiller: false }), {
    name: 'hide-filler',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Whether episode lists leave filler out. The device remembers it, for every title. */
export function useHideFiller(): [boolean, (hideFiller: boolean) => void] {
  return [useStore(({ hideFiller }) => hideFiller), (hideFiller) => useStore.setState({ hideFiller })];
}
