import { View } from 'react-native';
import type { InboxNotification } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconTile } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Column, Row } from '../../components/base/Layout';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from '../../data/notifications';
import { formatAge } from '../../lib/dates';
import { FACT_SEPARATOR, joinFacts } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook, radius } from '../../theme';
import { getNotificationIcon } from './notificationIcons';
import { useOpenNotification } from './useOpenNotification';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): React.JSX.Element {
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  const header = (
    <BackHeader title="Inbox">
      {unreadCount > 0 && (
        <IconButton
          icon="checkmark-done"
          label="Mark all as read"
          color="primary"
          offlineMessage="Connect to mark these as read"
          isBusy={markRead.isPending}
          onPress={() => markRead.mutate({})}
        />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification({ ...notification, notificationId: notification.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications"
            title="Nothing here yet"
            message="Answers from companies and jobs that match your alerts arrive here."
          >
            <Button label="Create an alert" onPress={() => navigation.navigate('AlertEditor', {})} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function NotificationCard({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress: () => void;
}): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...getNotificationIcon(notification)} />
        <Column isFlexible>
          <Row align="flex-start">
            <AppText weight={notification.read ? 'regular' : 'semiBold'} isFlexible>
              {notification.title}
            </AppText>
            <Row gap="xs" style={styles.age}>
              {!notification.read && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
              <Caption>{formatAge(notification.sentAt)}</Caption>
            </Row>
          </Row>
          <AppText variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
            {joinFacts(...notification.body.split(FACT_SEPARATOR))}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  age: { paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.primary },
}));
