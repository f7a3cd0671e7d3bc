import type { CompanyReview } from '../../api/generated';
import { Menu, MenuButton, MenuRow } from '../../components/base/Menu';
import { Notice } from '../../components/base/Notice';
import { Section } from '../../components/base/Section';
import { CompanyOverview } from '../../components/companies/CompanyOverview';
import { Toggle } from '../../components/forms/Toggle';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { DetailFallback } from '../../components/states/QueryContent';
import { useSubmit } from '../../data/client/useSubmit';
import { useAdminJobs, useCompanyReview, useModerateCompany } from '../../data/moderation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';
import { ModerationHistory } from './ModerationHistory';
import { PostCard } from './PostCard';

const OFFLINE_MESSAGE = 'Connect to change this company';

const SUSPEND_CONFIRMATION: Confirmation = {
  title: 'Suspend this company?',
  message: 'Its jobs will be hidden and it will lose access to applicants, until you restore it.',
  confirmLabel: 'Suspend',
  isDestructive: true,
};

const REVOKE_CONFIRMATION: Confirmation = {
  title: 'Revoke premium?',
  message: 'The company and all its jobs will lose the badge.',
  confirmLabel: 'Revoke',
  isDestructive: true,
};

export function CompanyReviewScreen({ navigation, route }: ScreenProps<'CompanyReview'>): React.JSX.Element {
  const { companyId } = route.params;
  const reviewQuery = useCompanyReview(companyId);
  const jobsQuery = useAdminJobs({ companyId });
  const company = reviewQuery.data;
  const refetchScreen: typeof jobsQuery.refetch = (options) => {
    void reviewQuery.refetch(options);
    return jobsQuery.refetch(options);
  };

  return (
    <Screen header={<BackHeader title="Review company" />}>
      {company ? (
        <PagedList
          query={{ ...jobsQuery, refetch: refetchScreen }}
          renderItem={(job) => <PostCard job={job} />}
          emptyState={
            <EmptyState icon="briefcase" title="No posts yet" message="This company has not published a job." />
          }
          header={
            <>
              {company.suspended && (
                <Notice
                  tone="error"
                  icon="ban-outline"
                  text="Suspended: its jobs are hidden and it cannot see applicants."
                />
              )}
              <CompanyOverview company={company} />
              <CompanyDecisions company={company} />
              <ModerationHistory
                reports={company.reports}
                actions={company.actions}
                onOpenPost={(jobId) => navigation.navigate('PostReview', { jobId })}
              />
              <Section title="Posts" />
            </>
          }
        />
      ) : (
        <DetailFallback query={reviewQuery} />
      )}
    </Screen>
  );
}

function CompanyDecisions({ company }: { company: CompanyReview }): React.JSX.Element {
  const { mutateAsync, isPending, variables } = useModerateCompany(company.id);
  const moderateCompany = useSubmit(mutateAsync);
  const confirmAction = useConfirmedAction();
  const openUrl = useOpenUrl();
  const { ownerEmail } = company;
  const pendingChanges = isPending ? variables : {};
  const suspensionProps = { offlineMessage: OFFLINE_MESSAGE, isBusy: pendingChanges.suspended !== undefined };

  const changePremium = (premium: boolean): void => {
    if (premium) {
      moderateCompany({ premium });
    } else {
      confirmAction(REVOKE_CONFIRMATION, () => moderateCompany({ premium }));
    }
  };

  return (
    <Menu>
      {ownerEmail ? (
        <MenuButton icon="mail" title="Owner" subtitle={ownerEmail} onPress={() => openUrl(`mailto:${ownerEmail}`)} />
      ) : (
        <MenuRow icon="mail" tone="neutral" title="No owner" subtitle="The recruiter deleted the account" />
      )}
      <MenuRow icon="star" tone="warning" title="Premium employer" subtitle="Puts the badge on all its jobs">
        <Toggle
          label="Premium employer"
          value={pendingChanges.premium ?? company.premium}
          offlineMessage={OFFLINE_MESSAGE}
          onChange={changePremium}
        />
      </MenuRow>
      {company.suspended ? (
        <MenuButton
          {...suspensionProps}
          icon="refresh"
          tone="success"
          title="Restore company"
          onPress={() => moderateCompany({ suspended: false })}
        />
      ) : (
        <MenuButton
          {...suspensionProps}
          icon="ban"
          tone="error"
          title="Suspend company"
          onPress={() => confirmAction(SUSPEND_CONFIRMATION, () => moderateCompany({ suspended: true }))}
        />
      )}
    </Menu>
  );
}
