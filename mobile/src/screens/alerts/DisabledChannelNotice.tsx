import { useNavigation } from '@react-navigation/native';
import type { Alert } from '../../api/generated';
import { Notice } from '../../components/base/Notice';
import { TextButton } from '../../components/base/TextButton';
import { useNotificationSettings } from '../../data/notifications';

/** Warns when a notification setting, which an e-mail's unsubscribe link also changes, blocks an active alert. */
export function DisabledChannelNotice({ alerts }: { alerts: Alert[] }): React.JSX.Element | null {
  const navigation = useNavigation();
  const settings = useNotificationSettings().data;
  const channels = alerts.filter(({ active }) => active).map(({ channel }) => channel);
  const disabledLabels = [
    settings?.alertPushes === false && channels.some((channel) => channel !== 'email') && 'pushes',
    settings?.alertEmails === false && channels.some((channel) => channel !== 'push') && 'e-mails',
  ].filter(Boolean);
  if (disabledLabels.length === 0) {
    return null;
  }

  return (
    <Notice tone="warning" text={`Alert ${disabledLabels.join(' and ')} are turned off`}>
      <TextButton label="Change" color="warning" onPress={() => navigation.navigate('NotificationSettings')} />
    </Notice>
  );
}
