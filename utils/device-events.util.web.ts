import { onlineManager } from '@tanstack/react-query';

/** In a browser react-query follows connection and focus itself, but assumes that it starts online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
  // Browsers offer this on https and localhost only. Elsewhere the page needs a connection to open.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}

export function onOtherTab(listener: (change: { key: string | null; isNew: boolean }) => void): void {
  window.addEventListener('storage', ({ key, oldValue }) => listener({ key, isNew: oldValue === null }));
}
