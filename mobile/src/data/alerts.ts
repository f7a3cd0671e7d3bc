import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Alert, AlertList, SaveAlertRequest } from '../api/generated';
import { useApi } from '../context/SessionContext';
import { updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery } from './client/useApiQuery';

export function useAlerts(): UseQueryResult<AlertList> {
  return useApiQuery({ queryKey: queryKeys.alerts, path: '/alerts', meta: { subject: 'your alerts' } });
}

/** Creates an alert when `id` is undefined. */
export function useSaveAlert(): UseMutationResult<Alert, Error, SaveAlertRequest & { id?: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, ...fields }) =>
      (await (id ? api.patch<Alert>(`/alerts/${id}`, fields) : api.post<Alert>('/alerts', fields))).data,
    onSuccess: (savedAlert) =>
      updateCachedAlerts(queryClient, (alerts) =>
        alerts.some(({ id }) => id === savedAlert.id)
          ? alerts.map((alert) => (alert.id === savedAlert.id ? savedAlert : alert))
          : [...alerts, savedAlert],
      ),
    meta: { isErrorHandled: true },
  });
}

export function useDeleteAlert(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alertId) => api.delete(`/alerts/${alertId}`),
    onSuccess: (_response, alertId) =>
      updateCachedAlerts(queryClient, (alerts) => alerts.filter(({ id }) => id !== alertId)),
  });
}

function updateCachedAlerts(queryClient: QueryClient, updateAlerts: (alerts: Alert[]) => Alert[]): void {
  updateQueries<AlertList>(queryClient, queryKeys.alerts, (list) => ({ ...list, items: updateAlerts(list.items) }));
}
