import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onOtherTab } from './device-events.util';
import { secretStorage } from './secret-storage.util';
import { showToast } from './toast.util';

const KEY = 'session';

interface SessionState {
  session: { token: string; uid: string } | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: KEY,
    storage: createJSONStorage(() => secretStorage),
  }),
);

onOtherTab(({ key }) => {
  if (key === KEY) void useSession.persist.rehydrate();
});

export const currentToken = (): string | undefined => useSession.getState().session?.token;
export const currentUid = (): string | undefined => useSession.getState().session?.uid;

export function endSession(): void {
  useSession.setState({ session: null });
}

const deleted = new Set<string | undefined>();
const deletionListeners = new Set<() => unknown>();

/** Calls back while the deleted account is still the current one. */
export const onAccountDeleted = (listener: () => unknown): void => void deletionListeners.add(listener);

export const wasDeleted = (uid: string | undefined): boolean => deleted.has(uid);

/** Ends the session of an account that is gone, whichever device deleted it. */
export function endDeletedSession(): void {
  deleted.add(currentUid());
  for (const listener of deletionListeners) listener();
  endSession();
  showToast('Your account has been deleted.');
}

/** Calls back whenever one account gives way to another, or to none. */
export function onAccountChange(
  listener: (uid: string | undefined, previous: string | undefined) => void,
): void {
  useSession.subscribe(({ session }, { session: previous }) => {
    if (session?.uid !== previous?.uid) listener(session?.uid, previous?.uid);
  });
}
