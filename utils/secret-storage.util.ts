import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secretStorage: StateStorage = {
  getItem: SecureStore.getItem,
  setItem: SecureStore.setItem,
  removeItem: SecureStore.deleteItemAsync,
};
