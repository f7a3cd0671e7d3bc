import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type {
  MarkReadRequest,
  NotificationPage,
  NotificationSettings,
  UpdateNotificationSettingsRequest,
} from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery({ queryKey: queryKeys.notifications, path: '/notifications', meta: { subject: 'your inbox' } });
}

export function useUnreadCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

/** With `isSilent`, a failure only leaves the notifications unread. */
export function useMarkNotificationsRead({ isSilent = false } = {}): UseMutationResult<
  unknown,
  Error,
  MarkReadRequest
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => api.post('/notifications/read', request),
    onSuccess: () => invalidateQueries(queryClient, queryKeys.notifications),
    meta: { isErrorHandled: isSilent },
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useApiQuery({
    queryKey: queryKeys.notificationSettings,
    path: '/account/notification-settings',
    meta: { subject: 'your settings' },
  });
}

export function useUpdateNotificationSettings(): UseMutationResult<unknown, Error, UpdateNotificationSettingsRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.put('/account/notification-settings', changes),
    onSuccess: (_response, changes) =>
      updateQueries<NotificationSettings>(queryClient, queryKeys.notificationSettings, (settings) => ({
        ...settings,
        ...changes,
      })),
    meta: { isErrorHandled: true },
  });
}
