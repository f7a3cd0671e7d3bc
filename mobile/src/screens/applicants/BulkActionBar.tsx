import { useState } from 'react';
import type { Applicant, StatusChangeRequest } from '../../api/generated';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { ActionBar } from '../../components/screen/ActionBar';
import { useServices } from '../../context/ServicesContext';
import { useChangeApplicantStatuses } from '../../data/applicants';
import { formatCount } from '../../lib/text';
import { APPLICANT_STATUS_TAGS, REJECT_ACTION, SHORTLIST_ACTION, type StatusAction } from './applicantLabels';
import { StatusChangeSheet } from './StatusChangeSheet';

interface BulkActionBarProps {
  applicants: Applicant[];
  onChanged: () => void;
}

export function BulkActionBar({ applicants, onChanged }: BulkActionBarProps): React.JSX.Element {
  const { snackbar } = useServices();
  const changeStatuses = useChangeApplicantStatuses();
  const [action, setAction] = useState<StatusAction | null>(null);
  const applicationIds = applicants.map(({ id }) => id);
  const canShortlist = applicants.some(({ allowedStatuses }) => allowedStatuses.includes('shortlisted'));

  const submitChange = (change: StatusChangeRequest): Promise<unknown> =>
    changeStatuses.mutateAsync(
      { ...change, applicationIds },
      {
        onSuccess({ changedCount, unchangedCount }) {
          const outcome = `${formatCount(changedCount, 'applicant')} ${APPLICANT_STATUS_TAGS[change.status].label.toLowerCase()}.`;
          const remainder =
            unchangedCount > 0 ? ` ${unchangedCount} could not be changed: already answered or withdrawn.` : '';
          snackbar.showMessage({ text: outcome + remainder });
          onChanged();
        },
      },
    );

  return (
    <ActionBar>
      <AppText variant="label" aria-live="polite" isFlexible>{`${applicants.length} selected`}</AppText>
      <Button variant="destructive" label="Reject" offlineLabel="Reject" onPress={() => setAction(REJECT_ACTION)} />
      <Button
        label="Shortlist"
        offlineLabel="Connect first"
        isDisabled={!canShortlist}
        onPress={() => setAction(SHORTLIST_ACTION)}
      />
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
