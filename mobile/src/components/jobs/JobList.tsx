import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { MatchedJob } from '../../api/generated';
import { formatAge } from '../../lib/dates';
import type { Locations } from '../../lib/jobFormats';
import { PagedList, type PagedListProps } from '../states/PagedList';
import { ListSkeleton } from '../states/Skeleton';
import { JobCard } from './JobCard';

interface JobListProps extends Omit<PagedListProps<MatchedJob>, 'renderItem' | 'skeleton'> {
  /** The locations that the list is filtered by. */
  selectedLocations?: Locations;
}

export function JobList({ selectedLocations, ...listProps }: JobListProps): React.JSX.Element {
  const navigation = useNavigation();
  const openJob = useCallback((jobId: string) => navigation.navigate('Job', { jobId }), [navigation]);

  return (
    <PagedList
      {...listProps}
      skeleton={<ListSkeleton hasDetails />}
      renderItem={(job) => (
        <JobCard
          job={job}
          postedAge={job.postedAt && formatAge(job.postedAt)}
          selectedLocations={selectedLocations}
          onOpen={openJob}
        />
      )}
    />
  );
}
