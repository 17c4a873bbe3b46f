import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { authApi } from '@/model/auth/auth.endpoints';
import type { Session, SignIn, SignInMethods } from '@/model/auth/session.model';
import { call, messageOf } from '@/utils/api.util';
import { endSession, useSession } from '@/utils/session.util';
import { showToast } from '@/utils/toast.util';
import { deviceWhereabouts } from '@/utils/whereabouts.util';
import { discardQueue } from '@/utils/write-queue.util';

import { setProfile } from './use-profile';

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  return useQuery({ queryKey: ['sign-in-methods'], queryFn: () => call(authApi.methods) });
}

export function useSignIn(): UseMutationResult<Session, Error, SignIn> {
  return useMutation({
    mutationFn: (credential: SignIn) =>
      call(authApi.signIn, { body: { ...deviceWhereabouts(), ...credential } }),
    onSuccess({ token, profile }) {
      useSession.setState({ session: { token, uid: profile.uid } });
      setProfile(profile);
    },
  });
}

/** The device forgets the token even if the server cannot be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => call(authApi.signOut, { timeout: 3000 }),
    onSettled: endSession,
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => call(authApi.deleteAccount),
    onSuccess: () => discardQueue().then(endSession),
    onError: (error) => showToast(`Your account was not deleted. ${messageOf(error)}`),
  });
}
