import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { Applicant } from '../../api/generated';
import { getItems } from '../../api/pages';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Notice } from '../../components/base/Notice';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { ListSkeleton } from '../../components/states/Skeleton';
import {
  type ApplicantFilter,
  EMPTY_APPLICANT_FILTER,
  useApplicants,
  useExportApplicants,
} from '../../data/applicants';
import { useOwnedJob } from '../../data/jobPosts';
import type { ScreenProps } from '../../navigation/routes';
import { JobActionsSheet } from '../jobPosts/JobActionsSheet';
import { ApplicantCard } from './ApplicantCard';
import { ApplicantFilterSheet, countProfileFilters } from './ApplicantFilterSheet';
import { BulkActionBar } from './BulkActionBar';
import { NoApplicantsState } from './NoApplicantsState';
import { SelectionHeader } from './SelectionHeader';
import { StatusChips } from './StatusChips';
import { isSelectable, useApplicantSelection } from './useApplicantSelection';

export function ApplicantsScreen({ navigation, route }: ScreenProps<'Applicants'>): React.JSX.Element {
  const { jobId } = route.params;
  const [filter, setFilter] = useState(EMPTY_APPLICANT_FILTER);
  const [activeSheet, setActiveSheet] = useState<'filter' | 'jobActions' | null>(null);
  const { data: job } = useOwnedJob(jobId);
  const applicantsQuery = useApplicants(jobId, filter);
  const exportApplicants = useExportApplicants(jobId);
  const selection = useApplicantSelection(getItems(applicantsQuery.data));
  const { selectedApplicants, toggleApplicant, clearSelection } = selection;
  const isSelecting = selectedApplicants.length > 0;
  const isJobClosed = job?.status === 'closed';
  const title = job?.title ?? 'Applicants';

  const closeSheet = (): void => setActiveSheet(null);
  const applyFilter = (nextFilter: ApplicantFilter): void => {
    setFilter(nextFilter);
    closeSheet();
    clearSelection();
  };
  const handleCardPress = (applicant: Applicant): void => {
    if (!isSelecting) {
      navigation.navigate('Applicant', { applicationId: applicant.id, jobId, filter });
    } else if (isSelectable(applicant)) {
      toggleApplicant(applicant.id);
    }
  };

  const header = isSelecting ? (
    <SelectionHeader title={title} selection={selection} hasNextPage={applicantsQuery.hasNextPage} />
  ) : (
    <BackHeader title={title}>
      <IconButton
        icon="options-outline"
        label="Filter applicants"
        badgeCount={countProfileFilters(filter)}
        onPress={() => setActiveSheet('filter')}
      />
      <IconButton
        icon="download-outline"
        label="Export as CSV"
        offlineMessage="Connect to export"
        isBusy={exportApplicants.isPending}
        onPress={() => exportApplicants.mutate(filter)}
      />
      <IconButton
        icon="ellipsis-vertical"
        label="Manage this job"
        disabled={!job}
        onPress={() => setActiveSheet('jobActions')}
      />
    </BackHeader>
  );
  const emptyState = isEqual(filter, EMPTY_APPLICANT_FILTER) ? (
    <NoApplicantsState jobId={jobId} isJobClosed={isJobClosed} />
  ) : (
    <EmptyState icon="search" title="No applicants match" message="Try another status or fewer filters.">
      <Button label="Show all applicants" onPress={() => applyFilter(EMPTY_APPLICANT_FILTER)} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <StatusChips
        page={applicantsQuery.data?.pages[0]}
        value={filter.status}
        onChange={(status) => applyFilter({ ...filter, status })}
      />
      <PagedList
        key={JSON.stringify(filter)}
        query={applicantsQuery}
        header={
          isJobClosed && (
            <Notice tone="neutral" icon="lock-closed-outline" text="This job is closed to new applications." />
          )
        }
        skeleton={<ListSkeleton hasDetails />}
        emptyState={emptyState}
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            isSelected={selectedApplicants.includes(applicant)}
            onToggleSelection={isSelectable(applicant) ? () => toggleApplicant(applicant.id) : undefined}
            onPress={() => handleCardPress(applicant)}
          />
        )}
      />
      {isSelecting && <BulkActionBar applicants={selectedApplicants} onChanged={clearSelection} />}
      {activeSheet === 'filter' && (
        <ApplicantFilterSheet
          jobSkills={job?.skills ?? []}
          initialFilter={filter}
          onApply={applyFilter}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'jobActions' && job && <JobActionsSheet job={job} onClose={closeSheet} />}
    </Screen>
  );
}
