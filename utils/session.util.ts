import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onOtherTab } from './device-events.util';
import { secretStorage } from './secret-storage.util';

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

/** Calls back whenever one account gives way to another, or to none. */
export function onAccountChange(
  listener: (uid: string | undefined, previous: string | undefined) => void,
): void {
  useSession.subscribe(({ session }, { session: previous }) => {
    if (session?.uid !== previous?.uid) listener(session?.uid, previous?.uid);
  });
}
