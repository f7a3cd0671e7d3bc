import { View } from 'react-native';
import type { Insights } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Column, layoutStyles } from '../../components/base/Layout';
import { ScoreRing } from '../../components/base/Progress';
import { formatDate } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { createStylesHook, radius } from '../../theme';

const GRAPHIC_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;

export function CompletenessStatCard({
  insights: { completeness, missingParts },
}: {
  insights: Insights;
}): React.JSX.Element {
  return (
    <Card style={layoutStyles.flexible}>
      <ScoreRing score={completeness} unit="%" label="Profile completeness" size={GRAPHIC_HEIGHT} />
      <Column>
        <AppText>Profile complete</AppText>
        <Caption>
          {missingParts.length === 0 ? 'Nothing left to add' : `${formatCount(missingParts.length, 'thing')} to add`}
        </Caption>
      </Column>
    </Card>
  );
}

export function ViewsStatCard({ insights: { views30d, viewsByDay } }: { insights: Insights }): React.JSX.Element {
  const styles = useStyles();
  const maxViewCount = Math.max(1, ...viewsByDay.map(({ viewCount }) => viewCount));
  const dayDescriptions = viewsByDay
    .filter(({ viewCount }) => viewCount > 0)
    .map(({ date, viewCount }) => `${viewCount} on ${formatDate(date)}`);

  return (
    <Card style={layoutStyles.flexible}>
      <View
        accessible
        role="img"
        aria-label={`Profile views by day: ${dayDescriptions.join(', ') || 'none'}`}
        style={styles.chart}
      >
        {viewsByDay.map(({ date, viewCount }) => (
          <View
            key={date}
            style={[
              styles.bar,
              viewCount > 0 && [styles.filledBar, { height: (GRAPHIC_HEIGHT * viewCount) / maxViewCount }],
            ]}
          />
        ))}
      </View>
      <Column>
        <AppText>{formatCount(views30d, 'profile view')}</AppText>
        <Caption>Last 30 days</Caption>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { height: GRAPHIC_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { flex: 1, height: EMPTY_BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.divider },
  filledBar: { backgroundColor: colors.primary },
}));
