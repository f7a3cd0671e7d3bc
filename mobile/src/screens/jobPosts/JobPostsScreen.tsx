import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompanyJob, JobStatus } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SuspensionNotice } from '../../components/companies/SuspensionNotice';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useOwnedCompany } from '../../data/companies';
import { useCompanyJobs } from '../../data/jobPosts';
import { joinFacts } from '../../lib/text';
import type { TabParamList } from '../../navigation/routes';
import { spacing } from '../../theme';
import { JobActionsSheet } from './JobActionsSheet';
import { JobPostCard } from './JobPostCard';

const SEGMENTS: { status: JobStatus; label: string }[] = [
  { status: 'open', label: 'Open' },
  { status: 'draft', label: 'Drafts' },
  { status: 'closed', label: 'Closed' },
];

const EMPTY_STATES: Record<JobStatus, React.JSX.Element> = {
  open: (
    <EmptyState
      icon="briefcase"
      title="No open jobs"
      message="Post a job, and matching job seekers see it straight away."
    />
  ),
  draft: (
    <EmptyState icon="document-text" title="No drafts" message="Jobs that you save without publishing wait here." />
  ),
  closed: (
    <EmptyState icon="archive" title="No closed jobs" message="A job that you close stays here with its applicants." />
  ),
};

export function JobPostsScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const selectedStatus = useRoute<BottomTabScreenProps<TabParamList, 'Jobs'>['route']>().params?.status ?? 'open';
  const jobsQuery = useCompanyJobs(selectedStatus);
  const companyQuery = useOwnedCompany();
  const [managedJob, setManagedJob] = useState<CompanyJob | null>(null);
  // Every list carries all three counts. Those of the open jobs cover a segment that is loading or outdated.
  const openJobsQuery = useCompanyJobs('open');
  const latestQuery = jobsQuery.dataUpdatedAt > openJobsQuery.dataUpdatedAt ? jobsQuery : openJobsQuery;
  const statusCounts = latestQuery.data?.pages[0]?.statusCounts;

  const refetchScreen: typeof jobsQuery.refetch = (options) => {
    void companyQuery.refetch(options);
    return jobsQuery.refetch(options);
  };
  const openJob = (job: CompanyJob): void =>
    job.status === 'draft'
      ? navigation.navigate('JobEditor', { job })
      : navigation.navigate('Applicants', { jobId: job.id });

  return (
    <Screen header={<TabHeader icon="briefcase" title="Your jobs" />}>
      <Column gap="md" isFlexible>
        <SegmentedControl
          value={selectedStatus}
          onChange={(status) => navigation.navigate('Tabs', { screen: 'Jobs', params: { status } })}
          options={SEGMENTS.map(({ status, label }) => ({
            value: status,
            label: joinFacts(label, statusCounts?.[status].toString()),
          }))}
        />
        <PagedList
          key={selectedStatus}
          query={{ ...jobsQuery, refetch: refetchScreen }}
          header={companyQuery.data?.suspended && <SuspensionNotice />}
          renderItem={(job) => (
            <JobPostCard job={job} onPress={() => openJob(job)} onManage={() => setManagedJob(job)} />
          )}
          emptyState={EMPTY_STATES[selectedStatus]}
        />
      </Column>
      <View style={styles.floatingButton}>
        <Button icon="add" label="Post a job" onPress={() => navigation.navigate('JobEditor', {})} />
      </View>
      {managedJob && <JobActionsSheet job={managedJob} onClose={() => setManagedJob(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ floatingButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg } });
