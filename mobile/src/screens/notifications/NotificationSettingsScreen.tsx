import type { NotificationSettings } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import type { IconName } from '../../components/base/Icon';
import { Menu, MenuRow } from '../../components/base/Menu';
import { Toggle } from '../../components/forms/Toggle';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useSubmit } from '../../data/client/useSubmit';
import { useNotificationSettings, useUpdateNotificationSettings } from '../../data/notifications';

interface Setting {
  name: keyof NotificationSettings;
  icon: IconName;
  title: string;
  subtitle: string;
}

const SETTINGS: Setting[] = [
  {
    name: 'statusPushes',
    icon: 'briefcase',
    title: 'Application pushes',
    subtitle: 'When a company responds',
  },
  { name: 'alertPushes', icon: 'flash', title: 'Alert pushes', subtitle: 'New jobs that match your alerts' },
  { name: 'alertEmails', icon: 'mail', title: 'Alert e-mails', subtitle: 'The same jobs, in your mailbox' },
];

export function NotificationSettingsScreen(): React.JSX.Element {
  const settingsQuery = useNotificationSettings();
  return (
    <Screen header={<BackHeader title="Notifications" />}>
      <QueryContent query={settingsQuery} skeleton={<ListSkeleton />}>
        {(settings) => (
          <>
            <PushPermissionNotice />
            <Menu>
              {SETTINGS.map((setting) => (
                <SettingRow key={setting.name} {...setting} isEnabled={settings[setting.name]} />
              ))}
            </Menu>
            <Caption>Whatever you choose, everything still reaches the inbox behind the bell on Home.</Caption>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function SettingRow({ name, isEnabled, ...rowProps }: Setting & { isEnabled: boolean }): React.JSX.Element {
  const updateSettings = useUpdateNotificationSettings();
  const setEnabled = useSubmit((value: boolean) => updateSettings.mutateAsync({ [name]: value }));
  const pendingValue = updateSettings.isPending ? updateSettings.variables[name] : undefined;
  return (
    <MenuRow {...rowProps}>
      <Toggle
        label={rowProps.title}
        value={pendingValue ?? isEnabled}
        offlineMessage="Connect to change this setting"
        onChange={setEnabled}
      />
    </MenuRow>
  );
}
