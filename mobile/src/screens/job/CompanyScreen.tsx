import { Caption } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Section } from '../../components/base/Section';
import { CompanyOverview } from '../../components/companies/CompanyOverview';
import { JobList } from '../../components/jobs/JobList';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { DetailFallback } from '../../components/states/QueryContent';
import { useCompany } from '../../data/companies';
import { useJobSearch } from '../../data/jobs';
import { EMPTY_JOB_FILTER } from '../../lib/jobFilter';
import { formatJobCount } from '../../lib/jobFormats';
import type { ScreenProps } from '../../navigation/routes';

export function CompanyScreen({ navigation, route }: ScreenProps<'Company'>): React.JSX.Element {
  const { companyId } = route.params;
  const companyQuery = useCompany(companyId);
  const jobsQuery = useJobSearch({ companyId });
  const company = companyQuery.data;
  const firstPage = jobsQuery.data?.pages[0];

  return (
    <Screen header={<BackHeader title="Company" />}>
      {company ? (
        <JobList
          query={jobsQuery}
          header={
            <>
              <CompanyOverview company={company} />
              <Section title="Open jobs" accessory={firstPage && <Caption>{formatJobCount(firstPage)}</Caption>} />
            </>
          }
          emptyState={
            <EmptyState
              icon="briefcase"
              title="No open jobs right now"
              message={`An alert tells you when ${company.name} posts one.`}
            >
              <Button
                label="Create an alert"
                onPress={() =>
                  navigation.navigate('AlertEditor', { filter: { ...EMPTY_JOB_FILTER, companyName: company.name } })
                }
              />
            </EmptyState>
          }
        />
      ) : (
        <DetailFallback query={companyQuery} />
      )}
    </Screen>
  );
}
