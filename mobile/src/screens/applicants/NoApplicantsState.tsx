import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { useShareJob } from '../../data/jobPosts';

export function NoApplicantsState({ jobId, isJobClosed }: { jobId: string; isJobClosed: boolean }): React.JSX.Element {
  const shareJob = useShareJob(jobId);
  if (isJobClosed) {
    return (
      <EmptyState
        icon="people"
        tone="neutral"
        title="No applicants"
        message="Nobody applied while this job was open."
      />
    );
  }

  return (
    <EmptyState
      icon="people"
      title="No applicants yet"
      message="They will appear here, best match first. Sharing the job brings them sooner."
    >
      <Button
        icon="share-social-outline"
        label="Share this job"
        offlineLabel="Connect to share"
        isBusy={shareJob.isPending}
        onPress={shareJob.mutate}
      />
    </EmptyState>
  );
}
