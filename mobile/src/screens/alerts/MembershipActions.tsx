import { StyleSheet } from 'react-native';
import type { Membership } from '../../api/generated';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { useServices } from '../../context/ServicesContext';
import {
  hasBenefits,
  useBuyMembership,
  useCancelMembership,
  useMembershipPrice,
  useRestoreMembership,
} from '../../data/membership';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatDate } from '../../lib/dates';
import { joinFacts } from '../../lib/text';
import { spacing } from '../../theme';

export function MembershipActions({ membership }: { membership: Membership }): React.JSX.Element {
  const { billingGateway, snackbar } = useServices();
  const priceQuery = useMembershipPrice();
  const buyMembership = useBuyMembership();
  const restoreMembership = useRestoreMembership();
  const cancelMembership = useCancelMembership();
  const confirmAction = useConfirmedAction();
  const isOnSale = priceQuery.data !== null;
  const { status, expiresAt } = membership;

  const restorePurchase = (): void =>
    restoreMembership.mutate(undefined, {
      onSuccess: (restored) =>
        snackbar.showMessage({
          text: hasBenefits(restored) ? 'Your membership is restored.' : 'We found no purchase to restore.',
        }),
    });
  const requestCancellation = async (expiryDate: string): Promise<void> => {
    const message = `You keep instant alerts until ${expiryDate}. ${await billingGateway.cancelInfo()}`;
    confirmAction(
      {
        title: 'Cancel your membership?',
        message,
        confirmLabel: 'Cancel membership',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      cancelMembership.mutate,
    );
  };

  return (
    <>
      {isOnSale ? (
        <Button
          variant={status === 'active' ? 'secondary' : 'primary'}
          label={joinFacts(hasBenefits(membership) ? 'Add 30 days' : 'Buy 30 days', priceQuery.data)}
          offlineLabel="Connect to buy"
          isBusy={priceQuery.isPending || buyMembership.isPending}
          onPress={buyMembership.mutate}
        />
      ) : (
        <AppText variant="label" color="warning">
          Membership is not on sale yet.
        </AppText>
      )}
      {status === 'active' && expiresAt && (
        <Row style={styles.link}>
          <TextButton
            label="Cancel membership"
            offlineMessage="Connect to cancel"
            disabled={cancelMembership.isPending}
            onPress={() => requestCancellation(formatDate(expiresAt))}
          />
        </Row>
      )}
      {isOnSale && !hasBenefits(membership) && (
        <Row style={styles.link}>
          <TextButton
            label="Restore purchase"
            offlineMessage="Connect to restore a purchase"
            disabled={restoreMembership.isPending}
            onPress={restorePurchase}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center', paddingTop: spacing.xs } });
