import { onlineManager } from '@tanstack/react-query';

/** In a browser react-query follows connection and focus itself, but assumes that it starts online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}

export function onOtherTab(listener: (change: { key: string | null; isNew: boolean }) => void): void {
  window.addEventListener('storage', ({ key, oldValue }) => listener({ key, isNew: oldValue === null }));
}
