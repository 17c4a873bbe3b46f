import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the phone is connected and when the app is in front. */
export function watchDevice(): void {
  // By default NetInfo keeps calling a Google address; the system's own signal is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** A phone runs one copy of the app, so nothing else changes its storage. */
export function onOtherTab(_listener: (change: { key: string | null; isNew: boolean }) => void): void {}
