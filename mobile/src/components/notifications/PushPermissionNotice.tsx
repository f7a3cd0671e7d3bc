import { Linking } from 'react-native';
import { usePushPermission, useRequestPushPermission } from '../../data/push';
import { Notice } from '../base/Notice';
import { TextButton } from '../base/TextButton';

/** Shows the way to allow pushes, unless they are allowed. */
export function PushPermissionNotice(): React.JSX.Element | null {
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  if (permission === 'denied') {
    return (
      <Notice tone="warning" icon="notifications-off-outline" text="Notifications off; e-mail only">
        <TextButton label="Settings" color="warning" onPress={() => Linking.openSettings()} />
      </Notice>
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice tone="info" icon="notifications-outline" text="Get notified on this phone">
        <TextButton label="Turn on" color="info" onPress={requestPermission} />
      </Notice>
    );
  }
  return null;
}
