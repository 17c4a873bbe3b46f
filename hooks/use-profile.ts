import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { profileApi } from '@/model/profile/profile.endpoints';
import type { Profile, ProfileChange } from '@/model/profile/profile.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onlineWrite } from './use-online-write';

export const profileKey = ['profile'] as const;

const profileQuery = queryOptions({
  queryKey: profileKey,
  queryFn: ({ signal }) => call(profileApi.read, { signal }),
  meta: keepOffline,
});

/** The device's copy, if it has one. */
export const heldProfile = (): Promise<Profile> => queryClient.ensureQueryData(profileQuery);

export function setProfile(profile: Profile): void {
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(profileQuery));
  queryClient.setQueryData(profileKey, profile);
}

export async function patchProfile(change: ProfileChange): Promise<Profile> {
  return await call(profileApi.change, { body: change });
}

const refreshTheRest = (): void =>
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== profileKey[0] });

/** These change what every other reply holds: the feed, links and days. */
const FAR_REACHING: (keyof ProfileChange)[] = [
  'region',
  'timeZone',
  'ownedServices',
  'favourites',
  'excludedGenres',
];

const profileWrite = onlineWrite('profile', async (change: ProfileChange) => {
  const profile = await patchProfile(change);
  await queryClient.cancelQueries({ queryKey: profileKey });
  setProfile(profile);
  if (FAR_REACHING.some((field) => field in change)) refreshTheRest();
  return profile;
});

export const useUpdateProfile = profileWrite.useSave;

export function useProfile(): UseQueryResult<Profile> {
  const changes = profileWrite.usePending();
  return useQuery({ ...profileQuery, select: (saved): Profile => Object.assign({}, saved, ...changes) });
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
