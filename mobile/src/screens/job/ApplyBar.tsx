import { useState } from 'react';
import type { MatchedJob } from '../../api/generated';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { ResumeField } from '../../components/profile/ResumeField';
import { ActionBar } from '../../components/screen/ActionBar';
import { Sheet } from '../../components/screen/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useApplyToJob } from '../../data/applications';
import { useProfile } from '../../data/profile';
import { useRequestPushPermission } from '../../data/push';
import { useSetJobSaved } from '../../data/savedJobs';
import { playLightHaptic } from '../../lib/haptics';

export function ApplyBar({ job }: { job: MatchedJob }): React.JSX.Element {
  const { snackbar } = useServices();
  const hasResume = Boolean(useProfile().data?.resumeFileName);
  const applyToJob = useApplyToJob(job.id);
  const { mutate: setJobSaved } = useSetJobSaved(job.id);
  const { mutate: requestPushPermission } = useRequestPushPermission();
  const [isResumeSheetOpen, setIsResumeSheetOpen] = useState(false);

  const confirmApplication = (): void => {
    playLightHaptic();
    snackbar.showMessage({ text: `Application sent to ${job.company.name}.` });
    // Asked now, because the seeker has just started waiting for an answer.
    requestPushPermission();
  };
  const sendApplication = (): void => {
    setIsResumeSheetOpen(false);
    applyToJob.mutate(undefined, { onSuccess: confirmApplication });
  };

  const saveLabel = job.isSaved ? 'Saved' : 'Save';
  const isClosed = job.status === 'closed';
  return (
    <ActionBar>
      <Button
        variant="secondary"
        icon={job.isSaved ? 'bookmark' : 'bookmark-outline'}
        label={saveLabel}
        offlineLabel={saveLabel}
        onPress={() => setJobSaved(!job.isSaved)}
      />
      {job.applicationId ? (
        <Button
          variant="success"
          icon="checkmark-circle"
          label="Applied"
          isFlexible
          onPress={() => snackbar.showMessage({ text: 'Already applied' })}
        />
      ) : (
        <Button
          label={isClosed ? 'Closed' : 'Apply'}
          offlineLabel={isClosed ? undefined : 'Connect to apply'}
          isDisabled={isClosed}
          isBusy={applyToJob.isPending}
          isFlexible
          onPress={hasResume ? sendApplication : () => setIsResumeSheetOpen(true)}
        />
      )}
      {isResumeSheetOpen && (
        <Sheet title="Add your résumé to apply" onClose={() => setIsResumeSheetOpen(false)}>
          <AppText color="textSecondary">{`Your application goes to ${job.company.name} as soon as it uploads. After that, applying is one tap.`}</AppText>
          <ResumeField onUploaded={sendApplication} />
        </Sheet>
      )}
    </ActionBar>
  );
}
