import { useState } from 'react';
import { isResourceUnavailable } from '../../api/apiError';
import { IconButton } from '../../components/base/IconButton';
import { Notice } from '../../components/base/Notice';
import { TextButton } from '../../components/base/TextButton';
import { JobOverview } from '../../components/jobs/JobOverview';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useServices } from '../../context/ServicesContext';
import type { CachedJob } from '../../data/jobCache';
import { useJob } from '../../data/jobs';
import { formatShareText } from '../../lib/jobFormats';
import type { ScreenProps } from '../../navigation/routes';
import { ApplyBar } from './ApplyBar';
import { MatchCard } from './MatchCard';
import { ReportSheet } from './ReportSheet';

export function JobScreen({ navigation, route }: ScreenProps<'Job'>): React.JSX.Element {
  const jobQuery = useJob(route.params.jobId);
  const availableJob = isResourceUnavailable(jobQuery.error) ? undefined : jobQuery.data;

  return (
    <Screen header={<BackHeader>{availableJob && <JobHeaderActions job={availableJob} />}</BackHeader>}>
      <QueryContent query={jobQuery} renderFooter={(job) => <ApplyBar job={job} />}>
        {({ applicationId, ...job }) => (
          <JobOverview
            job={job}
            matchedSkills={job.matchedSkills}
            onOpenCompany={() => navigation.navigate('Company', { companyId: job.companyId })}
          >
            {job.status === 'closed' && (
              <Notice tone="neutral" icon="lock-closed-outline" text="This job is no longer taking applications." />
            )}
            {applicationId && (
              <Notice tone="info" icon="paper-plane-outline" text="You applied to this job.">
                <TextButton
                  label="Track it"
                  color="info"
                  onPress={() => navigation.navigate('Application', { applicationId })}
                />
              </Notice>
            )}
            <MatchCard job={job} />
          </JobOverview>
        )}
      </QueryContent>
    </Screen>
  );
}

function JobHeaderActions({ job }: { job: CachedJob }): React.JSX.Element {
  const { sharing, snackbar } = useServices();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const { shareUrl } = job;

  return (
    <>
      {shareUrl && job.status === 'open' && (
        <IconButton
          icon="share-social-outline"
          label="Share job"
          onPress={() => sharing.shareText(formatShareText(job, shareUrl))}
        />
      )}
      <IconButton
        icon={job.isReported ? 'flag' : 'flag-outline'}
        label="Report job"
        offlineMessage="Connect to report this job"
        onPress={() =>
          job.isReported
            ? snackbar.showMessage({ text: 'You have already reported this job.' })
            : setIsReportSheetOpen(true)
        }
      />
      {isReportSheetOpen && <ReportSheet jobId={job.id} onClose={() => setIsReportSheetOpen(false)} />}
    </>
  );
}
