import { Redirect, useFocusEffect, useNavigation, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';

import { keepLink } from '@/hooks/use-waiting-link';
import { useSession } from '@/utils/session.util';

const PUBLIC_ROUTES = new Set(['join', 'privacy']);

/** Clears the history too, so that Back never returns to the last account's screens. */
function ResetToSignIn({ byLink }: { byLink: boolean }) {
  const navigation = useNavigation();
  const [href] = useState(useUnstableGlobalHref());
  useFocusEffect(() => {
    if (byLink) keepLink(href);
    navigation.reset({ routes: [{ name: 'sign-in' as never }] });
  });
  return null;
}

/** Wraps every route of the root stack, so a new route is private without being listed. */
export function SessionGate({ route, children }: { route: string; children: ReactNode }) {
  const uid = useSession(({ session }) => session?.uid);
  const [openedSignedOut] = useState(!uid);
  if (PUBLIC_ROUTES.has(route)) return children;
  if (route === 'sign-in') return uid ? <Redirect href="/" /> : children;
  return uid ? <Fragment key={uid}>{children}</Fragment> : <ResetToSignIn byLink={openedSignedOut} />;
}
