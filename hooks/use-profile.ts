import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { profileApi } from '@/model/profile/profile.endpoints';
import type { Profile, ProfileChange } from '@/model/profile/profile.model';
import { call, messageOf } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

export const profileKey = ['profile'] as const;

const profileQuery = queryOptions({
  queryKey: profileKey,
  queryFn: ({ signal }) => call(profileApi.read, { signal }),
  meta: keepOffline,
});

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(profileQuery);
}

export function setProfile(profile: Profile): void {
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(profileQuery));
  queryClient.setQueryData(profileKey, profile);
}

export async function patchProfile(change: ProfileChange): Promise<Profile> {
  return await call(profileApi.change, { body: change });
}

const refreshTheRest = (): void =>
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== profileKey[0] });

const patchCopy = (change: Partial<Profile>): unknown =>
  queryClient.setQueryData(profileQuery.queryKey, (profile) => profile && { ...profile, ...change });

/** These change what every other reply holds: the feed, links and days. */
const FAR_REACHING: (keyof ProfileChange)[] = ['region', 'timeZone', 'ownedServices', 'favourites'];

/** The change shows at once. If it fails, it is taken back and a toast says why. */
export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileChange, Profile | undefined> {
  return useMutation({
    mutationKey: profileKey,
    scope: { id: 'profile' },
    mutationFn: patchProfile,
    async onMutate(change) {
      const before = queryClient.getQueryData(profileQuery.queryKey);
      if (before) await queryClient.cancelQueries({ queryKey: profileKey });
      patchCopy(change);
      return before;
    },
    onError(error, _change, before) {
      if (before) patchCopy(before);
      showToast(`Not saved. ${messageOf(error)}`);
      void queryClient.invalidateQueries({ queryKey: profileKey });
    },
    onSuccess(profile, change) {
      // While later changes are under way, this reply would take them off the screen.
      if (queryClient.isMutating({ mutationKey: profileKey }) === 1) patchCopy(profile);
      if (FAR_REACHING.some((field) => field in change)) refreshTheRest();
    },
  });
}

/** Waits for the server, so that Discover opens on the tastes just picked. */
export function useFinishOnboarding(): UseMutationResult<Profile, Error, ProfileChange> {
  return useMutation({
    mutationFn: (change: ProfileChange) => patchProfile({ ...change, onboarded: true }),
    onSuccess(profile) {
      refreshTheRest();
      setProfile(profile);
    },
  });
}
