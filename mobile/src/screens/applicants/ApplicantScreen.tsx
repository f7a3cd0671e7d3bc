import { Timeline } from '../../components/applications/Timeline';
import { IconButton } from '../../components/base/IconButton';
import { Notice } from '../../components/base/Notice';
import { Section } from '../../components/base/Section';
import { TextButton } from '../../components/base/TextButton';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useViewedApplicant } from '../../data/applicants';
import type { ScreenProps } from '../../navigation/routes';
import { ApplicantProfileView } from './ApplicantProfileView';
import { StatusActionBar } from './StatusActionBar';
import { useApplicantSequence } from './useApplicantSequence';

export function ApplicantScreen({ navigation, route }: ScreenProps<'Applicant'>): React.JSX.Element {
  const { applicationId } = route.params;
  const { previous, current, next, index, totalCount, listQuery } = useApplicantSequence(route.params);
  const applicantQuery = useViewedApplicant(applicationId, current);
  const openNext = (): void => navigation.setParams({ applicationId: next?.id });

  const header = (
    <BackHeader title={current ? `${index + 1} of ${totalCount}` : 'Applicant'}>
      <IconButton
        icon="chevron-up"
        label="Previous applicant"
        disabled={!previous}
        onPress={() => navigation.setParams({ applicationId: previous?.id })}
      />
      <IconButton
        icon="chevron-down"
        label="Next applicant"
        disabled={!next}
        isBusy={!next && listQuery.isFetchingNextPage}
        onPress={openNext}
      />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent
        key={applicationId}
        query={applicantQuery}
        renderFooter={(applicant) => <StatusActionBar applicant={applicant} onOpenNext={next && openNext} />}
      >
        {(applicant) => (
          <>
            {!next && listQuery.isFetchNextPageError && !listQuery.isFetching && (
              <Notice tone="error" text="Couldn't load the next applicants.">
                <TextButton label="Retry" color="error" onPress={listQuery.fetchNextPage} />
              </Notice>
            )}
            <ApplicantProfileView applicant={applicant} />
            {applicant.history.length > 0 && (
              <Section title="History">
                <Timeline history={applicant.history} />
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
