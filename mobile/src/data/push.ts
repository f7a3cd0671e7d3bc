import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import type { RegisterDeviceRequest } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import type { PushData, PushPermission, ReceivedPush } from '../services/pushGateway';
import { invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';

/** Read again whenever the app returns to the foreground, because the user can change it in Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Shows the system prompt, unless the user has already answered it. */
export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const permission = await pushGateway.getPermission();
      return permission === 'undetermined' ? pushGateway.requestPermission() : permission;
    },
    onSuccess: (permission) => updateQueries(queryClient, queryKeys.pushPermission, () => permission),
  });
}

/** A query rather than a mutation, so that a failed registration runs again on reconnecting or returning to the app. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  const [changedToken, setChangedToken] = useState<string>();

  useEffect(() => pushGateway.onTokenChange(setChangedToken), [pushGateway]);

  useQuery({
    queryKey: [...queryKeys.pushRegistration, changedToken],
    async queryFn() {
      const device: RegisterDeviceRequest = {
        pushToken: changedToken ?? (await pushGateway.register()),
        platform: Platform.OS,
      };
      await api.put('/devices', device);
      return device;
    },
    enabled: permission === 'granted',
    staleTime: Infinity,
  });
}

/** Refreshes what each push has changed, and passes a tapped push to `onTap`. */
export function usePushListener(onTap: (data: PushData) => void): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  const handlePush = useEffectEvent(({ data, wasTapped }: ReceivedPush) => {
    invalidateQueries(queryClient, queryKeys.notifications);
    if (data.kind === 'status') {
      invalidateQueries(queryClient, queryKeys.applications, queryKeys.application, queryKeys.insights);
    }
    if (wasTapped) {
      onTap(data);
    }
  });

  useEffect(() => pushGateway.onReceive((push) => handlePush(push)), [pushGateway]);
}
