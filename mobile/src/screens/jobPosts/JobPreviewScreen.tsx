import { Notice } from '../../components/base/Notice';
import { JobOverview } from '../../components/jobs/JobOverview';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';

export function JobPreviewScreen({ route }: ScreenProps<'JobPreview'>): React.JSX.Element {
  return (
    <Screen header={<BackHeader title="Preview" />}>
      <ScrollContent>
        <JobOverview job={route.params.job}>
          <Notice tone="info" icon="sparkles-outline" text="Each job seeker sees their own match score here." />
        </JobOverview>
      </ScrollContent>
    </Screen>
  );
}
