import { useMutation } from '@tanstack/react-query';
import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform as Device } from 'react-native';

import { pathOf } from '@/model/api/endpoint.model';
import { authApi } from '@/model/auth/auth.endpoints';
import { APP_SCHEME, type Platform } from '@/model/auth/session.model';
import { API_URL } from '@/utils/api.util';

import { useSignIn } from './use-account';

// On the web, the sign-in window lands on this app and hands its result to the window that opened it.
maybeCompleteAuthSession();

interface PlatformSignIn {
  start: () => void;
  isReady: boolean;
  isPending: boolean;
  error: Error | null;
}

/** Signs in through the server, which speaks to Apple or Google. Cancelling is no error. */
export function usePlatformSignIn(provider: Platform): PlatformSignIn {
  const signIn = useSignIn();
  const origin = Device.OS === 'web' ? window.location.origin : '';
  const [request, , prompt] = useAuthRequest(
    { clientId: APP_SCHEME, redirectUri: makeRedirectUri({ scheme: APP_SCHEME, path: 'sign-in' }) },
    { authorizationEndpoint: `${origin}${API_URL}${pathOf(authApi.startPlatform, { provider })}` },
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const result = await prompt();
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error('That sign-in could not be confirmed. Try again.');
      }
      if (result.type !== 'success') return;
      const { code = '' } = result.params;
      await signIn.mutateAsync({ provider, code, codeVerifier: request?.codeVerifier ?? '' });
    },
  });
  return { start: () => mutate(), isReady: request !== null, isPending, error };
}
