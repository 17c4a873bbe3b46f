import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { IssuedLink } from '@/model/auth/link.model';
import { hostingApi } from '@/model/hosting/hosting.endpoints';
import type { AccountList, GrantsChange, Hosting, RulesChange } from '@/model/hosting/hosting.model';
import { call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { onlineWrite } from './use-online-write';
import { profileKey } from './use-profile';
import { usageKey } from './use-usage';

const hostingKey = ['hosting'] as const;

/** The owner's own plan and flag may be among what changed. */
const refresh = (): Promise<unknown> =>
  Promise.all(
    [hostingKey, profileKey, usageKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );

const feedback = { onError: (error: Error) => showToast(messageOf(error)), onSettled: refresh };

const rulesWrite = onlineWrite('hosting-rules', (body: RulesChange) =>
  call(hostingApi.change, { body }).finally(refresh),
);
export const useChangeRules = rulesWrite.useSave;

export function useHosting(): UseQueryResult<Hosting> {
  const changes = rulesWrite.usePending();
  return useQuery({
    queryKey: [...hostingKey, 'overview'],
    queryFn: ({ signal }) => call(hostingApi.read, { signal }),
    staleTime: 0,
    select: (saved): Hosting => Object.assign({}, saved, ...changes),
  });
}

export function useInvite(): UseMutationResult<IssuedLink, Error, void> {
  return useMutation({ mutationFn: () => call(hostingApi.invite), ...feedback });
}

export function useCancelInvitations(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => call(hostingApi.cancelInvitations), ...feedback });
}

const grantsWrite = onlineWrite('grants', ({ uid, ...body }: GrantsChange & { uid: string }) =>
  call(hostingApi.grant, { params: { uid }, body }).finally(refresh),
);
export const useGrant = grantsWrite.useSave;

export function useAccounts(name: string): UseQueryResult<AccountList> {
  const changes = grantsWrite.usePending();
  return useQuery({
    queryKey: [...hostingKey, 'accounts', name],
    queryFn: ({ signal }) => call(hostingApi.accounts, { query: { name }, signal }),
    staleTime: 0,
    placeholderData: (previous) => previous,
    select: ({ accounts, more }): AccountList => ({
      accounts: accounts.map((account) =>
        Object.assign({}, account, ...changes.filter(({ uid }) => uid === account.uid)),
      ),
      more,
    }),
  });
}

export function useLinkAccount(uid: string): UseMutationResult<IssuedLink, Error, void> {
  return useMutation({ mutationFn: () => call(hostingApi.linkAccount, { params: { uid } }), ...feedback });
}

export function useRemoveAccount(uid: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => call(hostingApi.removeAccount, { params: { uid } }), ...feedback });
}
