import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { useServices } from '../../context/ServicesContext';
import {
  hasBenefits,
  type MembershipState,
  useActivateMembership,
  useBuyMembership,
  useCancelMembership,
  useMembershipPrice,
  useRestoreMembership,
} from '../../data/membership';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatDate } from '../../lib/dates';
import { joinFacts } from '../../lib/text';
import { spacing } from '../../theme';

export function MembershipActions({ membership }: { membership: MembershipState }): React.JSX.Element {
  const { billingGateway, snackbar } = useServices();
  const priceQuery = useMembershipPrice();
  const buyMembership = useBuyMembership();
  const activateMembership = useActivateMembership();
  const restoreMembership = useRestoreMembership();
  const cancelMembership = useCancelMembership();
  const confirmAction = useConfirmedAction();
  const isOnSale = priceQuery.data !== null;
  const { status, expiresAt } = membership;

  const activatePurchase = (): void =>
    activateMembership.mutate(undefined, {
      onSuccess: (activated) => hasBenefits(activated) && snackbar.showMessage({ text: 'Your membership is active.' }),
    });
  const restorePurchase = (): void =>
    restoreMembership.mutate(undefined, {
      onSuccess: (restored) =>
        snackbar.showMessage({
          text: hasBenefits(restored) ? 'Your membership is restored.' : 'We found no purchase to restore.',
        }),
    });
  const requestCancellation = async (expiryDate: string): Promise<void> => {
    // An unreachable store must not prevent cancelling.
    const cancelInfo = await billingGateway.cancelInfo().catch(() => '');
    const message = `You keep instant alerts until ${expiryDate}. ${cancelInfo}`.trim();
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

  if (membership.hasPendingReceipt) {
    return (
      <Button
        label="Activate membership"
        offlineLabel="Connect to activate"
        isBusy={activateMembership.isPending}
        onPress={activatePurchase}
      />
    );
  }

  const isCancellable = status === 'active' && expiresAt !== null;
  return (
    <>
      {isOnSale ? (
        <Button
          variant={status === 'active' ? 'secondary' : 'primary'}
          label={joinFacts(hasBenefits(membership) ? 'Add 30 days' : 'Buy 30 days', priceQuery.data)}
          offlineLabel="Connect to buy"
          isBusy={priceQuery.isPending || buyMembership.isPending}
          onPress={() => buyMembership.mutate(undefined, { onSuccess: activatePurchase })}
        />
      ) : (
        <AppText variant="label" color="warning">
          Membership is not on sale yet.
        </AppText>
      )}
      {(isOnSale || isCancellable) && (
        <Row wraps gap="xl" style={styles.links}>
          {isOnSale && (
            <TextButton
              label="Restore purchase"
              offlineMessage="Connect to restore a purchase"
              disabled={restoreMembership.isPending}
              onPress={restorePurchase}
            />
          )}
          {isCancellable && (
            <TextButton
              label="Cancel membership"
              offlineMessage="Connect to cancel"
              disabled={cancelMembership.isPending}
              onPress={() => requestCancellation(formatDate(expiresAt))}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly', paddingTop: spacing.xs },
});
