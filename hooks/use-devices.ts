import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { authApi } from '@/model/auth/auth.endpoints';
import type { DeviceList } from '@/model/auth/device.model';
import type { IssuedLink } from '@/model/auth/link.model';
import { call, messageOf } from '@/utils/api.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

const devicesKey = ['devices'] as const;

export function useDevices(): UseQueryResult<DeviceList> {
  return useQuery({
    queryKey: devicesKey,
    queryFn: ({ signal }) => call(authApi.devices, { signal }),
    staleTime: 0,
  });
}

export function useAddDevice(): UseMutationResult<IssuedLink, Error, void> {
  return useMutation({
    mutationFn: () => call(authApi.addDevice),
    onError: (error) => showToast(messageOf(error)),
  });
}

export function useEndDevice(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => call(authApi.endDevice, { params: { id } }),
    onError: (error) => showToast(messageOf(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: devicesKey }),
  });
}
