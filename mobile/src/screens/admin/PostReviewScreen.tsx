import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobReview } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Notice } from '../../components/base/Notice';
import { MessageSheet } from '../../components/forms/MessageSheet';
import { JobOverview } from '../../components/jobs/JobOverview';
import { JobStatusTag } from '../../components/jobs/JobStatusTag';
import { RemovalNotice } from '../../components/jobs/RemovalNotice';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useSubmit } from '../../data/client/useSubmit';
import { useDismissReports, useJobReview, useModerateJob } from '../../data/moderation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';
import { spacing } from '../../theme';
import { ModerationHistory } from './ModerationHistory';

const DISMISS_CONFIRMATION: Confirmation = {
  title: 'Dismiss these reports?',
  message: 'The post stays up, and its reports are marked as resolved.',
  confirmLabel: 'Dismiss',
};

const RESTORE_CONFIRMATION: Confirmation = {
  title: 'Restore this post?',
  message: 'It goes back to how it was before the removal, and its recruiter can edit it again.',
  confirmLabel: 'Restore',
};

export function PostReviewScreen({ navigation, route }: ScreenProps<'PostReview'>): React.JSX.Element {
  const reviewQuery = useJobReview(route.params.jobId);
  const header = (
    <BackHeader title="Review post">
      <View style={styles.status}>{reviewQuery.data && <JobStatusTag job={reviewQuery.data} />}</View>
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={reviewQuery} renderFooter={(job) => <PostDecisionBar job={job} />}>
        {(job) => (
          <JobOverview
            job={job}
            onOpenCompany={() => navigation.navigate('CompanyReview', { companyId: job.companyId })}
          >
            {job.company.suspended && (
              <Notice tone="error" icon="ban-outline" text="The company is suspended, so this post is hidden." />
            )}
            <RemovalNotice job={job} />
            <ModerationHistory reports={job.reports} actions={job.actions} />
          </JobOverview>
        )}
      </QueryContent>
    </Screen>
  );
}

function PostDecisionBar({ job }: { job: JobReview }): React.JSX.Element {
  const moderateJob = useModerateJob(job.id);
  const dismissReports = useDismissReports(job.id);
  const confirmAction = useConfirmedAction();
  const [isRemovalSheetOpen, setIsRemovalSheetOpen] = useState(false);
  const areReportsLoaded = job.reports.length > 0;
  const closeRemovalSheet = (): void => setIsRemovalSheetOpen(false);
  const restorePost = useSubmit(() => moderateJob.mutateAsync({ removed: false }));

  return (
    <ActionBar>
      {job.openReportCount > 0 && (
        <Button
          variant="secondary"
          label="Dismiss reports"
          offlineLabel="Dismiss reports"
          isBusy={dismissReports.isPending}
          isDisabled={!areReportsLoaded}
          isFlexible
          onPress={() => confirmAction(DISMISS_CONFIRMATION, dismissReports.mutate)}
        />
      )}
      {job.removed ? (
        <Button
          label="Restore post"
          offlineLabel="Connect to restore"
          isBusy={moderateJob.isPending}
          isFlexible
          onPress={() => confirmAction(RESTORE_CONFIRMATION, restorePost)}
        />
      ) : (
        <Button
          variant="destructive"
          label="Remove"
          offlineLabel="Connect to decide"
          isFlexible
          onPress={() => setIsRemovalSheetOpen(true)}
        />
      )}
      {isRemovalSheetOpen && (
        <MessageSheet
          title="Remove this post?"
          description="It leaves the feed, search and its public page. The recruiter sees your reason and cannot reopen it."
          label="Reason"
          placeholder="What the post did wrong"
          requiredMessage="Give the recruiter a reason."
          submitLabel="Remove post"
          submitVariant="destructive"
          mutation={moderateJob}
          onSubmit={(reason) => moderateJob.mutateAsync({ removed: true, reason }, { onSuccess: closeRemovalSheet })}
          onClose={closeRemovalSheet}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: spacing.md } });
