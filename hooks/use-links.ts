import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { authApi } from '@/model/auth/auth.endpoints';
import type { LinkPreview } from '@/model/auth/link.model';
import { call } from '@/utils/api.util';

import { setProfile } from './use-profile';

/** Read once a visit, since using the link ends it. */
export function useLinkPreview(code: string): UseQueryResult<LinkPreview> {
  return useQuery({
    queryKey: ['link', code],
    queryFn: ({ signal }) => call(authApi.previewLink, { body: { code }, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useBecomeOwner(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => setProfile(await call(authApi.becomeOwner, { body: { code } })),
  });
}
