import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { config } from 'zod';

import { prefetchSignInMethods } from '@/hooks/use-account';
import { prefetchFeed } from '@/hooks/use-feed-pages';
import { openList } from '@/hooks/use-list';
import { heldProfile } from '@/hooks/use-profile';
import { currentUid } from '@/utils/session.util';

import { loadLaterScreens, screens } from './screens.web';

/** A device without copies would wait for the network. */
const MOST_WAIT_MS = 250;

/** With these at hand the first screen is drawn once, and not again as each of them comes. */
function readCopies(): Promise<unknown> {
  if (location.pathname === '/') void prefetchFeed();
  const copies = Promise.allSettled([heldProfile(), openList()]);
  return Promise.race([copies, new Promise((resolve) => setTimeout(resolve, MOST_WAIT_MS))]);
}

function openSignIn(): void {
  prefetchSignInMethods();
  // The router would draw Discover's frame first, only to turn away from it.
  if (location.href === `${location.origin}/`) history.replaceState(null, '', '/sign-in');
}

/** Asks for what the first screen needs before drawing, so that the wait for it passes meanwhile. */
export async function openApp(): Promise<void> {
  // The page's policy forbids the `eval` that zod would try.
  config({ jitless: true });
  // A screen whose code has not come says so itself, and asks again.
  const loading = loadLaterScreens().catch(() => undefined);
  if (currentUid()) await Promise.all([loading, readCopies()]);
  else openSignIn();
  registerRootComponent(() => <ExpoRoot context={screens} />);
}
