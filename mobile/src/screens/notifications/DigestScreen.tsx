import { Button } from '../../components/base/Button';
import { JobList } from '../../components/jobs/JobList';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useDigestJobs } from '../../data/jobs';
import type { ScreenProps } from '../../navigation/routes';

export function DigestScreen({ navigation, route }: ScreenProps<'Digest'>): React.JSX.Element {
  const jobsQuery = useDigestJobs(route.params.notificationId);
  return (
    <Screen header={<BackHeader title="Daily digest" />}>
      <JobList
        query={jobsQuery}
        emptyState={
          <EmptyState
            icon="newspaper"
            title="These jobs have closed"
            message="Your feed has the ones that are open now."
          >
            <Button label="See jobs for you" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
