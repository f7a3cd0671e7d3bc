import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { AlertList } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Row } from '../../components/base/Layout';
import { Menu, MenuButton } from '../../components/base/Menu';
import { TextButton } from '../../components/base/TextButton';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { QueryFallback } from '../../components/states/QueryFallback';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useAlerts, useSaveAlert } from '../../data/alerts';
import { useSubmit } from '../../data/client/useSubmit';
import { useMembership } from '../../data/membership';
import { usePushPermission } from '../../data/push';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { AlertCard } from './AlertCard';
import { DisabledChannelNotice } from './DisabledChannelNotice';
import { MembershipCard } from './MembershipCard';

export function AlertsScreen(): React.JSX.Element {
  const alertsQuery = useAlerts();
  const membershipQuery = useMembership();
  const refreshControl = useRefreshControl({
    isStale: alertsQuery.isStale,
    refetch(options) {
      void membershipQuery.refetch(options);
      return alertsQuery.refetch(options);
    },
  });
  useEmailFallback(alertsQuery.data);

  return (
    <Screen header={<TabHeader icon="flash" title="Alerts" />}>
      <ScrollContent refreshControl={refreshControl}>
        <MembershipCard />
        {alertsQuery.data ? (
          <AlertsSection alertList={alertsQuery.data} />
        ) : (
          <QueryFallback query={alertsQuery} skeleton={<ListSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** While pushes are denied, moves the alerts to e-mail one after another, so that none goes unheard. */
function useEmailFallback(alertList: AlertList | undefined): void {
  const isPushDenied = usePushPermission() === 'denied';
  const isOnline = useIsOnline();
  const saveAlert = useSubmit(useSaveAlert().mutateAsync);
  const moveToEmail = useEffectEvent((id: string) => saveAlert({ id, channel: 'email' }));
  const pushAlertId = alertList?.items.find(({ channel }) => channel !== 'email')?.id;

  useEffect(() => {
    if (isPushDenied && isOnline && pushAlertId) {
      moveToEmail(pushAlertId);
    }
  }, [isOnline, isPushDenied, pushAlertId]);
}

function AlertsSection({ alertList: { items: alerts, maxCount } }: { alertList: AlertList }): React.JSX.Element {
  const navigation = useNavigation();
  const createAlert = (): void => navigation.navigate('AlertEditor', {});
  const isFull = alerts.length >= maxCount;

  return (
    <>
      <Row style={styles.heading}>
        <Row isFlexible wraps>
          <AppText variant="title" role="heading">
            Your alerts
          </AppText>
          {alerts.length > 0 && <Caption>{`${alerts.length} of ${maxCount}`}</Caption>}
        </Row>
        {!isFull && <TextButton icon="add" label="New alert" onPress={createAlert} />}
      </Row>
      {isFull && <Caption>Delete an alert to add another.</Caption>}
      <PushPermissionNotice />
      <DisabledChannelNotice alerts={alerts} />
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {alerts.length === 0 && (
        <Menu>
          <MenuButton
            icon="add-circle"
            title="Create your first alert"
            subtitle="Choose a skill, role or city, and new jobs will come to you."
            onPress={createAlert}
          />
        </Menu>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
