import type { MatchedJob, ScorePart } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { ProgressBar, ScoreRing } from '../../components/base/Progress';
import { useProfile } from '../../data/profile';
import { REMOTE_LABEL } from '../../lib/jobFormats';
import { getMatchLevel } from '../../lib/labels';
import { formatExperience } from '../../lib/profileFormats';
import type { ForegroundColor } from '../../theme';

type ScoredJob = Omit<MatchedJob, 'applicationId'>;

/** Explains the match score part by part. */
export function MatchCard({ job }: { job: ScoredJob }): React.JSX.Element {
  const { data: profile } = useProfile();
  const { label, color } = getMatchLevel(job.matchScore);
  const { skills, experience, location } = job.scoreParts;
  const preferredCity = job.cities.find((city) => profile?.preferredCities.includes(city));

  return (
    <Card gap="md">
      <Row gap="md">
        <ScoreRing score={job.matchScore} size={52} />
        <Column isFlexible>
          <AppText variant="title">{label}</AppText>
          <Caption>{suggestImprovement(job)}</Caption>
        </Column>
      </Row>
      <ScorePartRow
        label="Skills"
        detail={`${job.matchedSkills.length} of ${job.skills.length}`}
        part={skills}
        color={color}
      />
      <ScorePartRow
        label="Experience"
        detail={`${formatExperience(profile?.experienceMonths ?? 0)} is ${describeExperienceFit(experience)}`}
        part={experience}
        color={color}
      />
      <ScorePartRow
        label="Location"
        detail={location.points > 0 ? (preferredCity ?? REMOTE_LABEL) : 'Not one you chose'}
        part={location}
        color={color}
      />
    </Card>
  );
}

function suggestImprovement({ missingSkills: [missingSkill], scoreWithOneMoreSkill }: ScoredJob): string {
  return missingSkill
    ? `${missingSkill} would take you to ${scoreWithOneMoreSkill}`
    : 'You have every skill this job asks for';
}

function describeExperienceFit({ points, maxPoints }: ScorePart): string {
  if (points === maxPoints) {
    return 'in range';
  }
  return points > 0 ? 'close' : 'out of range';
}

interface ScorePartRowProps {
  label: string;
  detail: string;
  part: ScorePart;
  color: ForegroundColor;
}

function ScorePartRow({ label, detail, part, color }: ScorePartRowProps): React.JSX.Element {
  return (
    <Column accessible gap="xs">
      <Row>
        <AppText variant="label">{label}</AppText>
        <Caption isFlexible>{detail}</Caption>
        <Caption>{`${part.points}/${part.maxPoints}`}</Caption>
      </Row>
      <ProgressBar fraction={part.points / part.maxPoints} color={color} />
    </Column>
  );
}
