import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsRead } from '../../data/notifications';
import type { ScreenProps } from '../../navigation/routes';
import type { PushData } from '../../services/pushGateway';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: PushData) => void {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const { mutate: markRead } = useMarkNotificationsRead({ isSilent: true });

  return ({ notificationId, applicationId, jobId }) => {
    markRead({ notificationIds: [notificationId] });
    if (applicationId) {
      navigation.push('Application', { applicationId });
    } else if (jobId) {
      navigation.push('Job', { jobId });
    } else {
      navigation.push('Digest', { notificationId });
    }
  };
}
