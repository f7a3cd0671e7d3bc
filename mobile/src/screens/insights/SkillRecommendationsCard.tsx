import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { SkillRecommendation } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { ProgressBar } from '../../components/base/Progress';
import { Touchable } from '../../components/base/Touchable';
import { formatCount } from '../../lib/text';
import { spacing } from '../../theme';

export function SkillRecommendationsCard({
  recommendations,
}: {
  recommendations: SkillRecommendation[];
}): React.JSX.Element {
  const navigation = useNavigation();
  const maxJobCount = Math.max(...recommendations.map(({ jobCount }) => jobCount));
  const hasRecommendations = recommendations.length > 0;

  return (
    <Card gap="none" style={hasRecommendations && styles.card}>
      <AppText variant="title" role="heading">
        Skills worth learning
      </AppText>
      <Caption>
        {hasRecommendations
          ? 'More jobs where you would be a strong match'
          : 'No open job is one skill away from a strong match right now.'}
      </Caption>
      {recommendations.map(({ skill, jobCount }) => (
        <Touchable key={skill} onPress={() => navigation.navigate('Search', { filter: { skills: [skill] } })}>
          <Row>
            <AppText variant="label" weight="regular" numberOfLines={2} style={styles.skill}>
              {skill}
            </AppText>
            <Column isFlexible>
              <ProgressBar fraction={jobCount / maxJobCount} />
            </Column>
            <AppText variant="label" style={styles.jobCount}>{`+${formatCount(jobCount, 'job')}`}</AppText>
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  skill: { width: '40%', paddingVertical: spacing.sm },
  jobCount: { minWidth: 64, textAlign: 'right' },
});
