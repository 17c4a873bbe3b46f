import { Redirect, useFocusEffect, useNavigation } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useSession } from '@/utils/session.util';

/** Clears the history too, so that Back never returns to the last account's screens. */
function ResetToSignIn() {
  const navigation = useNavigation();
  useFocusEffect(() => navigation.reset({ routes: [{ name: 'sign-in' as never }] }));
  return null;
}

/** Wraps every route of the root stack, so a new route is private without being listed. */
export function SessionGate({ route, children }: { route: string; children: ReactNode }) {
  const uid = useSession(({ session }) => session?.uid);
  if (route === 'sign-in') return uid ? <Redirect href="/" /> : children;
  return uid ? <Fragment key={uid}>{children}</Fragment> : <ResetToSignIn />;
}
