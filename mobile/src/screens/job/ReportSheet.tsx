import { useState } from 'react';
import { ReportReason } from '../../api/generated';
import { Column } from '../../components/base/Layout';
import { FieldError } from '../../components/forms/Field';
import { MessageSheet } from '../../components/forms/MessageSheet';
import { OptionRow } from '../../components/forms/OptionRow';
import { useServices } from '../../context/ServicesContext';
import { useReportJob } from '../../data/jobs';
import { REPORT_REASON_LABELS } from '../../lib/labels';

export function ReportSheet({ jobId, onClose }: { jobId: string; onClose: () => void }): React.JSX.Element {
  const { snackbar } = useServices();
  const reportJob = useReportJob(jobId);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const confirmReport = (): void => {
    snackbar.showMessage({ text: 'Thank you. We will review this job.' });
    onClose();
  };
  const sendReport = async (details: string): Promise<void> => {
    setIsSubmitted(true);
    if (selectedReason) {
      await reportJob.mutateAsync({ reason: selectedReason, details }, { onSuccess: confirmReport });
    }
  };

  return (
    <MessageSheet
      title="Report this job"
      description="The company will not know who reported it."
      label="Details"
      placeholder="Anything that helps us check"
      submitLabel="Send report"
      mutation={reportJob}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="Reason">
        {Object.values(ReportReason).map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            label={REPORT_REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
      {isSubmitted && !selectedReason && <FieldError message="Choose a reason." />}
    </MessageSheet>
  );
}
