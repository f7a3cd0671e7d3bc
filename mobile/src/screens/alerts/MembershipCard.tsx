import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { TextButton } from '../../components/base/TextButton';
import { type MembershipState, useMembership } from '../../data/membership';
import { formatDate } from '../../lib/dates';
import { createStylesHook, spacing, type Tone } from '../../theme';
import { MembershipActions } from './MembershipActions';

export function MembershipCard(): React.JSX.Element {
  const styles = useStyles();
  const membershipQuery = useMembership();
  const membership = membershipQuery.data;
  const description = membership && describeMembership(membership);

  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="flash" color="warning" />
        <AppText variant="title" color="warning" role="heading" isFlexible>
          Early Applicant
        </AppText>
        {description && <Tag {...description.tag} isPill />}
      </Row>
      {membership && description ? (
        <>
          <AppText variant="header">{description.headline}</AppText>
          <AppText variant="label" weight="regular" style={styles.detail}>
            {description.detail}
          </AppText>
          <MembershipActions membership={membership} />
        </>
      ) : (
        <Row>
          <AppText variant="label" weight="regular" isFlexible>
            {membershipQuery.isFetching ? 'Checking your membership…' : "Couldn't check your membership."}
          </AppText>
          {membershipQuery.isError && <TextButton label="Retry" onPress={membershipQuery.refetch} />}
        </Row>
      )}
    </Card>
  );
}

interface MembershipDescription {
  tag: { label: string; tone?: Tone };
  headline: string;
  detail: string;
}

function describeMembership({ status, expiresAt, hasPendingReceipt }: MembershipState): MembershipDescription {
  if (hasPendingReceipt) {
    return {
      tag: { label: 'Activating', tone: 'info' },
      headline: 'Your payment went through.',
      detail: 'Your 30 days are added as soon as we can confirm it. You will not be charged again.',
    };
  }

  const expiryDate = expiresAt && formatDate(expiresAt);
  switch (status) {
    case 'none':
      return {
        tag: { label: 'Not a member' },
        headline: 'Hear about a job in minutes, not the next morning.',
        detail: 'Members get each matching job as it is posted. Free alerts arrive once a day at 9:00\u00A0am.',
      };
    case 'active':
      return {
        tag: { label: 'Active', tone: 'success' },
        headline: 'You hear about jobs first.',
        detail: `Each matching job reaches you as it is posted, until ${expiryDate}.`,
      };
    case 'cancelled':
      return {
        tag: { label: 'Cancelled' },
        headline: `Instant alerts until ${expiryDate}.`,
        detail: 'After that, your alerts arrive once a day at 9:00\u00A0am.',
      };
    case 'expired':
      return {
        tag: { label: 'Expired' },
        headline: `Your membership ended on ${expiryDate}.`,
        detail: 'Your alerts now arrive once a day at 9:00\u00A0am. Join again to hear first.',
      };
  }
}

const useStyles = createStylesHook(({ fills }) => ({
  card: { backgroundColor: fills.warning, borderColor: fills.warning },
  detail: { marginBottom: spacing.xs },
}));
