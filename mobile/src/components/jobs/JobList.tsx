import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { MatchedJob } from '../../api/generated';
import { PagedList, type PagedListProps } from '../states/PagedList';
import { ListSkeleton } from '../states/Skeleton';
import { JobCard } from './JobCard';

export function JobList(listProps: Omit<PagedListProps<MatchedJob>, 'renderItem' | 'skeleton'>): React.JSX.Element {
  const navigation = useNavigation();
  const openJob = useCallback((jobId: string) => navigation.navigate('Job', { jobId }), [navigation]);

  return (
    <PagedList
      {...listProps}
      skeleton={<ListSkeleton hasDetails />}
      renderItem={(job) => <JobCard job={job} onOpen={openJob} />}
    />
  );
}
