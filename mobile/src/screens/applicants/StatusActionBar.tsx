import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ApplicantDetail, StatusChangeRequest } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { ActionBar } from '../../components/screen/ActionBar';
import { useServices } from '../../context/ServicesContext';
import { useChangeApplicantStatus } from '../../data/applicants';
import { sizes, spacing } from '../../theme';
import { APPLICANT_STATUS_TAGS, FORWARD_ACTIONS, REJECT_ACTION, type StatusAction } from './applicantLabels';
import { StatusChangeSheet } from './StatusChangeSheet';

const OFFLINE_MESSAGE = 'Connect to answer';

interface StatusActionBarProps {
  applicant: ApplicantDetail;
  /** Undefined for the last applicant. */
  onOpenNext?: () => void;
}

/** Offers exactly the statuses that the server allows. Later steps go above the main buttons, so that those never move. */
export function StatusActionBar({ applicant, onOpenNext }: StatusActionBarProps): React.JSX.Element | null {
  const { snackbar } = useServices();
  const changeStatus = useChangeApplicantStatus(applicant.id);
  const [chosenAction, setChosenAction] = useState<StatusAction | null>(null);
  const { allowedStatuses, profile } = applicant;
  if (!profile || allowedStatuses.length === 0) {
    return onOpenNext ? (
      <ActionBar>
        <Button variant="secondary" label="Go to next" isFlexible onPress={onOpenNext} />
      </ActionBar>
    ) : null;
  }

  const [nextAction, ...laterActions] = FORWARD_ACTIONS.filter(({ status }) => allowedStatuses.includes(status));
  const submitChange = (change: StatusChangeRequest): Promise<unknown> =>
    changeStatus.mutateAsync(change, {
      onSuccess({ status }) {
        setChosenAction(null);
        snackbar.showMessage({
          text: `${profile.name} moved to ${APPLICANT_STATUS_TAGS[status].label}.`,
          bottomOffset: sizes.touchTarget,
        });
      },
    });

  return (
    <ActionBar>
      {laterActions.length > 0 && (
        <Row gap="xl" wraps style={styles.laterActions}>
          {laterActions.map((action) => (
            <TextButton
              key={action.status}
              label={action.label}
              offlineMessage={OFFLINE_MESSAGE}
              onPress={() => setChosenAction(action)}
            />
          ))}
        </Row>
      )}
      {allowedStatuses.includes('rejected') && (
        <Button
          variant="destructive"
          label="Reject"
          offlineLabel={nextAction ? 'Reject' : OFFLINE_MESSAGE}
          isFlexible={!nextAction}
          onPress={() => setChosenAction(REJECT_ACTION)}
        />
      )}
      {nextAction && (
        <Button
          label={nextAction.label}
          offlineLabel={OFFLINE_MESSAGE}
          isFlexible
          onPress={() => setChosenAction(nextAction)}
        />
      )}
      {chosenAction && allowedStatuses.includes(chosenAction.status) && (
        <StatusChangeSheet
          action={chosenAction}
          recipient={profile.name}
          mutation={changeStatus}
          onSubmit={submitChange}
          onClose={() => setChosenAction(null)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  laterActions: { width: '100%', justifyContent: 'center', paddingBottom: spacing.xs },
});
