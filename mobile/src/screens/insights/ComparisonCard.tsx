import type { ApplicationInsight } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { CompactFact } from '../../components/base/Fact';
import { Column, Row } from '../../components/base/Layout';
import { ProgressBar, ScoreRing } from '../../components/base/Progress';
import { SkillTags } from '../../components/base/SkillTags';
import { getMatchLevel } from '../../lib/labels';
import { formatCount, joinFacts } from '../../lib/text';

export function ComparisonCard({
  application,
  onPress,
}: {
  application: ApplicationInsight;
  onPress: () => void;
}): React.JSX.Element {
  const { percentile, missingSkills } = application;
  return (
    <Card onPress={onPress}>
      <CardHeading
        title={application.jobTitle}
        subtitle={joinFacts(application.companyName, formatCount(application.applicantCount, 'applicant'))}
      >
        <ScoreRing score={application.matchScore} />
      </CardHeading>
      {percentile === null ? (
        <CompactFact icon="people-outline" text="Too few applicants to compare" />
      ) : (
        <>
          <ProgressBar fraction={percentile / 100} color={getMatchLevel(percentile).color} />
          <AppText variant="label" weight="regular">
            You score higher than <AppText variant="label" weight="semiBold">{`${percentile}%`}</AppText> of other
            applicants
          </AppText>
        </>
      )}
      {missingSkills.length > 0 && (
        <Row align="baseline">
          <Caption>Missing</Caption>
          <Column isFlexible>
            <SkillTags otherSkills={missingSkills} />
          </Column>
        </Row>
      )}
    </Card>
  );
}
