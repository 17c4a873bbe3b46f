import {
  onlineManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { authApi } from '@/model/auth/auth.endpoints';
import type { LocalAccount, Session, SignIn, SignInMethods } from '@/model/auth/session.model';
import { ApiError, call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { currentUid, endDeletedSession, endSession, useSession, wasDeleted } from '@/utils/session.util';
import { showToast } from '@/utils/toast.util';
import { deviceWhereabouts } from '@/utils/whereabouts.util';

import { setProfile } from './use-profile';

const methodsQuery = { queryKey: ['sign-in-methods'], queryFn: () => call(authApi.methods) };

export const prefetchSignInMethods = (): void => void queryClient.prefetchQuery(methodsQuery);

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  return useQuery(methodsQuery);
}

/** The accounts of this machine whose name holds the text. */
export function useLocalAccounts(name: string): UseQueryResult<LocalAccount[]> {
  return useQuery({
    queryKey: ['local-accounts', name],
    queryFn: async ({ signal }) => (await call(authApi.localAccounts, { query: { name }, signal })).accounts,
    placeholderData: (previous) => previous,
  });
}

/** The server names a browser. */
const device = (Platform.OS !== 'web' && (Constants.deviceName?.trim().slice(0, 60) || 'Phone')) || undefined;

async function signIn(credential: SignIn): Promise<Session> {
  const session = await call(authApi.signIn, { body: { ...deviceWhereabouts(), device, ...credential } });
  useSession.setState({ session: { token: session.token, uid: session.profile.uid } });
  setProfile(session.profile);
  return session;
}

/** Opens the account that has or had the name, in any letter case. Only a name that is new makes one. */
export function useSignInByName(): UseMutationResult<Session, Error, string> {
  return useMutation({
    async mutationFn(name: string) {
      const [best] = (await call(authApi.localAccounts, { query: { name } })).accounts;
      return signIn({ provider: 'dev', subject: best?.isMatch ? best.subject : name });
    },
  });
}

export function useSignIn(): UseMutationResult<Session, Error, SignIn> {
  return useMutation({ mutationFn: signIn });
}

/** The device forgets the token even if the server cannot be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => call(authApi.signOut, { timeout: 3000 }),
    onSettled: endSession,
  });
}

/** With no answer, the call may or may not have been carried out. */
const isUnanswered = (error: Error): boolean =>
  error instanceof ApiError && ['offline', 'unreachable'].includes(error.code);

/** A lost answer is asked for again: the server tells a deleted account's token that it is one. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, void, string | undefined> {
  return useMutation({
    onMutate() {
      if (!onlineManager.isOnline()) throw new Error("You're offline");
      return currentUid();
    },
    mutationFn: () => call(authApi.deleteAccount),
    retry: (failures, error) => failures < 1 && isUnanswered(error),
    onSuccess: endDeletedSession,
    onError(error, _nothing, uid) {
      if (wasDeleted(uid)) return;
      showToast(
        isUnanswered(error)
          ? "The server didn't answer, so your account may not be deleted yet. Try again."
          : `Your account was not deleted. ${messageOf(error)}`,
      );
    },
  });
}
