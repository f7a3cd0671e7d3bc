import { isEqual, xor } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useServices } from '../../context/ServicesContext';
import {
  type ApplicantFilter,
  EMPTY_APPLICANT_FILTER,
  useApplicants,
  useExportApplicants,
} from '../../data/applicants';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { MAX_BULK_CHANGE_COUNT } from '../../lib/limits';
import type { ScreenProps } from '../../navigation/routes';
import { ApplicantCard } from './ApplicantCard';
import { ApplicantFilterSheet, countProfileFilters } from './ApplicantFilterSheet';
import { BulkActionBar } from './BulkActionBar';
import { StatusChips } from './StatusChips';

export function ApplicantsScreen({ navigation, route }: ScreenProps<'Applicants'>): React.JSX.Element {
  const { jobId, jobTitle } = route.params;
  const { snackbar } = useServices();
  const [filter, setFilter] = useState(EMPTY_APPLICANT_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const applicantsQuery = useApplicants(jobId, filter);
  const exportApplicants = useExportApplicants(jobId);
  const isSelecting = selectedIds.length > 0;

  const clearSelection = (): void => setSelectedIds([]);
  useAndroidBack(isSelecting ? clearSelection : undefined);

  // A selection does not outlive its list, so that an action never reaches an applicant who is not shown.
  const applyFilter = (nextFilter: ApplicantFilter): void => {
    setFilter(nextFilter);
    setIsFilterSheetOpen(false);
    clearSelection();
  };
  const toggleSelection = (applicationId: string): void => {
    const nextIds = xor(selectedIds, [applicationId]);
    if (nextIds.length > MAX_BULK_CHANGE_COUNT) {
      snackbar.showMessage({ text: `You can select up to ${MAX_BULK_CHANGE_COUNT} applicants at a time.` });
      return;
    }
    setSelectedIds(nextIds);
  };

  const header = (
    <BackHeader title={jobTitle}>
      <IconButton
        icon="options-outline"
        label="Filter applicants"
        badgeCount={countProfileFilters(filter)}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      <IconButton
        icon="download-outline"
        label="Export as CSV"
        offlineMessage="Connect to export"
        isBusy={exportApplicants.isPending}
        onPress={() => exportApplicants.mutate(filter)}
      />
    </BackHeader>
  );
  const emptyState = isEqual(filter, EMPTY_APPLICANT_FILTER) ? (
    <EmptyState
      icon="people"
      title="No applicants yet"
      message="They will appear here, best match first. Sharing the job brings them sooner."
    />
  ) : (
    <EmptyState icon="search" title="No applicants match" message="Try another status or fewer filters.">
      <Button label="Show all applicants" onPress={() => applyFilter(EMPTY_APPLICANT_FILTER)} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <StatusChips
        statusCounts={applicantsQuery.data?.pages[0]?.statusCounts}
        value={filter.status}
        onChange={(status) => applyFilter({ ...filter, status })}
      />
      <PagedList
        key={JSON.stringify(filter)}
        query={applicantsQuery}
        skeleton={<ListSkeleton hasDetails />}
        emptyState={emptyState}
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            isSelected={selectedIds.includes(applicant.id)}
            onToggleSelection={() => toggleSelection(applicant.id)}
            onPress={() =>
              isSelecting
                ? toggleSelection(applicant.id)
                : navigation.navigate('Applicant', { applicationId: applicant.id, jobId, filter })
            }
          />
        )}
      />
      {isSelecting && <BulkActionBar applicationIds={selectedIds} onClearSelection={clearSelection} />}
      {isFilterSheetOpen && (
        <ApplicantFilterSheet
          jobId={jobId}
          initialFilter={filter}
          onApply={applyFilter}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
