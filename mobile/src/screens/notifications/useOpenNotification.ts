import { StackActions, useNavigation } from '@react-navigation/native';
import { useMarkNotificationsRead } from '../../data/notifications';
import type { PushData } from '../../services/pushGateway';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: PushData) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead({ isSilent: true });

  return ({ notificationId, applicationId, jobId }) => {
    markRead({ notificationIds: [notificationId] });
    if (applicationId) {
      navigation.dispatch(StackActions.push('Application', { applicationId }));
    } else if (jobId) {
      navigation.dispatch(StackActions.push('Job', { jobId }));
    } else {
      navigation.dispatch(StackActions.push('Digest', { notificationId }));
    }
  };
}
