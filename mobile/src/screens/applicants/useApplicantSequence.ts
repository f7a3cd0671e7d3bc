import { useQueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { Applicant, ApplicantPage } from '../../api/generated';
import { getItems, type PagedQuery } from '../../api/pages';
import { countApplicants, markListsStale, useApplicants } from '../../data/applicants';
import type { StackParamList } from '../../navigation/routes';

interface ApplicantSequence {
  previous?: Applicant;
  current?: Applicant;
  next?: Applicant;
  index: number;
  totalCount: number;
  listQuery: PagedQuery<ApplicantPage>;
}

/**
 * Follows the list that opened the screen, and loads its next page at the end. The sequence is append-only:
 * a reloaded list omits applicants whose status no longer matches its filter, which would shift every index.
 */
export function useApplicantSequence({ applicationId, jobId, filter }: StackParamList['Applicant']): ApplicantSequence {
  const queryClient = useQueryClient();
  const listQuery = useApplicants(jobId, filter);
  const { data, dataUpdatedAt, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = listQuery;
  const [initialCount] = useState(data?.pages[0] ? countApplicants(data.pages[0], filter.status) : 0);
  const [knownApplicants, setKnownApplicants] = useState(getItems(data));

  const applicants = unionBy(knownApplicants, getItems(data), ({ id }) => id);
  if (applicants.length > knownApplicants.length) {
    setKnownApplicants(applicants);
  }

  const index = applicants.findIndex(({ id }) => id === applicationId);
  const needsNextPage = index === applicants.length - 1 && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [fetchNextPage, needsNextPage]);

  // Any completed fetch marks the whole list as fresh, although its pages may predate the changes made here.
  useEffect(() => markListsStale(queryClient), [dataUpdatedAt, queryClient]);

  return {
    previous: applicants[index - 1],
    current: applicants[index],
    next: index === -1 ? undefined : applicants[index + 1],
    index,
    totalCount: hasNextPage ? Math.max(initialCount, applicants.length) : applicants.length,
    listQuery,
  };
}
