import { useState } from 'react';
import type { StatusChangeRequest } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { ActionBar } from '../../components/screen/ActionBar';
import { useServices } from '../../context/ServicesContext';
import { useChangeApplicantStatuses } from '../../data/applicants';
import { formatCount } from '../../lib/text';
import { APPLICANT_STATUS_TAGS, REJECT_ACTION, SHORTLIST_ACTION, type StatusAction } from './applicantLabels';
import { StatusChangeSheet } from './StatusChangeSheet';

interface BulkActionBarProps {
  applicationIds: string[];
  onClearSelection: () => void;
}

export function BulkActionBar({ applicationIds, onClearSelection }: BulkActionBarProps): React.JSX.Element {
  const { snackbar } = useServices();
  const changeStatuses = useChangeApplicantStatuses();
  const [action, setAction] = useState<StatusAction | null>(null);

  const submitChange = (change: StatusChangeRequest): void =>
    changeStatuses.mutate(
      { ...change, applicationIds },
      {
        onSuccess({ changedCount, unchangedCount }) {
          const outcome = `${formatCount(changedCount, 'applicant')} ${APPLICANT_STATUS_TAGS[change.status].label.toLowerCase()}.`;
          const remainder = unchangedCount > 0 ? ` ${unchangedCount} could not be, having already moved on.` : '';
          snackbar.showMessage({ text: outcome + remainder });
          onClearSelection();
        },
      },
    );

  return (
    <ActionBar>
      <Row isFlexible>
        <TextButton
          icon="close"
          color="textPrimary"
          label={`${applicationIds.length} selected`}
          accessibilityHint="Clears the selection"
          onPress={onClearSelection}
        />
      </Row>
      <Button variant="destructive" label="Reject" offlineLabel="Reject" onPress={() => setAction(REJECT_ACTION)} />
      <Button label="Shortlist" offlineLabel="Connect first" onPress={() => setAction(SHORTLIST_ACTION)} />
      {action && (
        <StatusChangeSheet
          action={action}
          recipient={formatCount(applicationIds.length, 'applicant')}
          mutation={changeStatuses}
          onSubmit={submitChange}
          onClose={() => setAction(null)}
        />
      )}
    </ActionBar>
  );
}
