import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ApplicationInsight } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { Menu, MenuButton } from '../../components/base/Menu';
import { Section } from '../../components/base/Section';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useInsights } from '../../data/insights';
import { ComparisonCard } from './ComparisonCard';
import { MissingPartsMenu } from './MissingPartsMenu';
import { SkillRecommendationsCard } from './SkillRecommendationsCard';
import { CompletenessStatCard, ViewsStatCard } from './StatCards';

const COMPARISON_BATCH_SIZE = 20;

export function InsightsScreen(): React.JSX.Element {
  const insightsQuery = useInsights();
  return (
    <Screen header={<TabHeader icon="stats-chart" title="Insights" />}>
      <QueryContent query={insightsQuery} skeleton={<ListSkeleton hasDetails />}>
        {(insights) => (
          <>
            <Row gap="md" align="stretch">
              <CompletenessStatCard insights={insights} />
              <ViewsStatCard insights={insights} />
            </Row>
            <MissingPartsMenu completeness={insights.completeness} missingParts={insights.missingParts} />
            <SkillRecommendationsCard recommendations={insights.skillRecommendations} />
            <Comparisons applications={insights.applications} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function Comparisons({ applications }: { applications: ApplicationInsight[] }): React.JSX.Element {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(COMPARISON_BATCH_SIZE);

  return (
    <Section title="How you compare">
      {applications.slice(0, visibleCount).map((application) => (
        <ComparisonCard
          key={application.applicationId}
          application={application}
          onPress={() => navigation.navigate('Application', { applicationId: application.applicationId })}
        />
      ))}
      {applications.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + COMPARISON_BATCH_SIZE)}
        />
      )}
      {applications.length === 0 && (
        <Menu>
          <MenuButton
            icon="podium"
            tone="highlight"
            title="Apply to your first job"
            subtitle="Then see where you stand among its applicants, and which skills you lack."
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </Menu>
      )}
    </Section>
  );
}
