import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { serverNow } from '@/utils/api.util';

const TICK_MS = 10_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

const currentTick = (): number => Math.floor(serverNow() / TICK_MS) * TICK_MS;

/** The server's time in epoch ms, in steps of ten seconds. A clock that is read while rendering stands still. */
export const useNow = (): number => useSyncExternalStore(subscribe, currentTick);
