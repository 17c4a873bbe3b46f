import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

let waiting: string | undefined;

/** Keeps a link that was opened while signed out. */
export function keepLink(href: string): void {
  if (href !== '/') waiting = href;
}

/** Opens the kept link, once, when the viewer is in and past Onboarding. */
export function useWaitingLink(isReady: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isReady || !waiting) return;
      router.navigate(waiting as Href);
      waiting = undefined;
    }, [isReady]),
  );
}
