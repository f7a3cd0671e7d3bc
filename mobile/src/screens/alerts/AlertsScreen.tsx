import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AlertList } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Menu, MenuButton } from '../../components/base/Menu';
import { Section } from '../../components/base/Section';
import { TextButton } from '../../components/base/TextButton';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useAlerts, useSaveAlert } from '../../data/alerts';
import { usePushPermission } from '../../data/push';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';
import { AlertCard } from './AlertCard';
import { MembershipCard } from './MembershipCard';

export function AlertsScreen(): React.JSX.Element {
  const alertsQuery = useAlerts();
  useEmailFallback(alertsQuery.data);

  return (
    <Screen header={<TabHeader icon="flash" title="Alerts" />}>
      <QueryContent query={alertsQuery} skeleton={<ListSkeleton hasDetails />}>
        {(alertList) => (
          <>
            <MembershipCard />
            <AlertsSection alertList={alertList} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

/** While pushes are denied, moves the alerts to e-mail one after another, so that none goes unheard. */
function useEmailFallback(alertList: AlertList | undefined): void {
  const isPushDenied = usePushPermission() === 'denied';
  const isOnline = useIsOnline();
  const { mutate: saveAlert } = useSaveAlert();
  const pushAlertId = alertList?.items.find(({ channel }) => channel !== 'email')?.id;

  useEffect(() => {
    if (isPushDenied && isOnline && pushAlertId) {
      saveAlert({ id: pushAlertId, channel: 'email' });
    }
  }, [isOnline, isPushDenied, pushAlertId, saveAlert]);
}

function AlertsSection({ alertList: { items: alerts, maxCount } }: { alertList: AlertList }): React.JSX.Element {
  const navigation = useNavigation();
  const createAlert = (): void => navigation.navigate('AlertEditor', {});
  const isFull = alerts.length >= maxCount;

  return (
    <Section
      title="Your alerts"
      accessory={!isFull && <TextButton icon="add" label="New alert" onPress={createAlert} />}
    >
      <PushPermissionNotice />
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {alerts.length === 0 ? (
        <Menu>
          <MenuButton
            icon="add-circle"
            title="Create your first alert"
            subtitle="Choose a skill, role or city, and new jobs will come to you."
            onPress={createAlert}
          />
        </Menu>
      ) : (
        <Caption
          isCentered
        >{`${alerts.length} of ${maxCount} alerts${isFull ? '. Delete one to add another.' : ''}`}</Caption>
      )}
    </Section>
  );
}
