import { useIsFocused } from '@react-navigation/native';
import type { Application } from '../../api/generated';
import { Timeline } from '../../components/applications/Timeline';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { Icon } from '../../components/base/Icon';
import { Notice } from '../../components/base/Notice';
import { Section } from '../../components/base/Section';
import { Tag } from '../../components/base/Tag';
import { CompanyAvatar } from '../../components/companies/CompanyAvatar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useApplication, useWithdrawApplication } from '../../data/applications';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatLocations } from '../../lib/jobFormats';
import { APPLICATION_STATUS_TAGS, APPLICATION_STEPS } from '../../lib/labels';
import { joinFacts } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';
import { formatStaleness } from './ApplicationCard';
import { NoteCard } from './NoteCard';

const WITHDRAW_CONFIRMATION: Confirmation = {
  title: 'Withdraw this application?',
  message: 'The company will no longer see your profile for this job, and you cannot apply to it again.',
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

export function ApplicationScreen({ navigation, route }: ScreenProps<'Application'>): React.JSX.Element {
  const applicationQuery = useApplication(route.params.applicationId, { isPolling: useIsFocused() });
  return (
    <Screen header={<BackHeader title="Application" />}>
      <QueryContent query={applicationQuery}>
        {(application) => (
          <ApplicationDetails
            application={application}
            onOpenJob={() => navigation.navigate('Job', { jobId: application.jobId })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function ApplicationDetails({
  application,
  onOpenJob,
}: {
  application: Application;
  onOpenJob: () => void;
}): React.JSX.Element {
  const { job, status } = application;
  const withdrawApplication = useWithdrawApplication(application.id);
  const confirmAction = useConfirmedAction();
  const isInProgress = application.allowedStatuses.includes('withdrawn');

  return (
    <>
      <Card onPress={onOpenJob}>
        <CardHeading
          avatar={<CompanyAvatar company={job.company} />}
          title={job.title}
          subtitle={joinFacts(job.company.name, formatLocations(job, 1))}
        >
          <Icon name="chevron-forward" size={18} />
        </CardHeading>
      </Card>
      {job.status === 'closed' && <Notice tone="neutral" icon="lock-closed-outline" text="This job is closed." />}
      {application.isStale && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          text={`${formatStaleness(application)}. It is worth applying elsewhere while you wait.`}
        />
      )}
      <Section title="Timeline" accessory={<Tag {...APPLICATION_STATUS_TAGS[status]} isPill />}>
        <Timeline
          history={application.history}
          upcomingStatuses={isInProgress ? APPLICATION_STEPS.slice(APPLICATION_STEPS.indexOf(status) + 1) : []}
        />
      </Section>
      <NoteCard application={application} />
      {isInProgress && (
        <Button
          variant="destructive"
          label="Withdraw application"
          offlineLabel="Connect to withdraw"
          isBusy={withdrawApplication.isPending}
          onPress={() => confirmAction(WITHDRAW_CONFIRMATION, withdrawApplication.mutate)}
        />
      )}
    </>
  );
}
