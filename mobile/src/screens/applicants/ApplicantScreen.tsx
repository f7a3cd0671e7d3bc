import { useEffect } from 'react';
import { getItems } from '../../api/pages';
import { IconButton } from '../../components/base/IconButton';
import { Section } from '../../components/base/Section';
import { Tag } from '../../components/base/Tag';
import { Timeline } from '../../components/jobs/Timeline';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useApplicants, useViewedApplicant } from '../../data/applicants';
import type { ScreenProps } from '../../navigation/routes';
import { APPLICANT_STATUS_TAGS } from './applicantLabels';
import { ApplicantProfileView } from './ApplicantProfileView';
import { StatusActionBar } from './StatusActionBar';

export function ApplicantScreen({ navigation, route }: ScreenProps<'Applicant'>): React.JSX.Element {
  const { applicationId } = route.params;
  const applicantQuery = useViewedApplicant(applicationId);
  const { previousId, nextId } = useAdjacentApplicants(route.params);

  const header = (
    <BackHeader title="Applicant">
      <IconButton
        icon="chevron-up"
        label="Previous applicant"
        disabled={!previousId}
        onPress={() => navigation.setParams({ applicationId: previousId })}
      />
      <IconButton
        icon="chevron-down"
        label="Next applicant"
        disabled={!nextId}
        onPress={() => navigation.setParams({ applicationId: nextId })}
      />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent
        key={applicationId}
        query={applicantQuery}
        renderFooter={(applicant) => <StatusActionBar applicant={applicant} />}
      >
        {(applicant) => (
          <>
            <ApplicantProfileView applicant={applicant} />
            <Section title="History" accessory={<Tag {...APPLICANT_STATUS_TAGS[applicant.status]} isPill />}>
              <Timeline history={applicant.history} />
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

/** Follows the order of the list that opened the screen, and loads its next page at the end. */
function useAdjacentApplicants({ applicationId, jobId, filter }: ScreenProps<'Applicant'>['route']['params']): {
  previousId?: string;
  nextId?: string;
} {
  const { data, hasNextPage, fetchNextPage } = useApplicants(jobId, filter);
  const applicationIds = getItems(data).map(({ id }) => id);
  const index = applicationIds.indexOf(applicationId);
  const isLastLoaded = index === applicationIds.length - 1;

  useEffect(() => {
    if (isLastLoaded && hasNextPage) {
      void fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isLastLoaded]);

  return { previousId: applicationIds[index - 1], nextId: applicationIds[index + 1] };
}
