import { upperFirst } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import type { MatchedJob } from '../../api/generated';
import { useSetJobSaved } from '../../data/savedJobs';
import { formatExperienceRange, formatLocationSummary, formatSalaryRange, type Locations } from '../../lib/jobFormats';
import { formatCount, joinFacts } from '../../lib/text';
import { Caption } from '../base/AppText';
import { Card } from '../base/Card';
import { cardFooterStyles } from '../base/cardFooterStyles';
import { CardHeading } from '../base/CardHeading';
import { CompactFact, CompactFacts } from '../base/Fact';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Layout';
import { ScoreRing } from '../base/Progress';
import { SkillTags } from '../base/SkillTags';
import { Tag } from '../base/Tag';
import { CompanyAvatar } from '../companies/CompanyAvatar';
import { PremiumTag } from '../companies/PremiumTag';

interface JobCardProps {
  job: MatchedJob;
  /** A prop, so that the memoized card renders again when time has passed but the job is unchanged. */
  postedAge: string | null;
  selectedLocations?: Locations;
  onOpen: (jobId: string) => void;
}

export const JobCard = memo(function JobCard({
  job,
  postedAge,
  selectedLocations,
  onOpen,
}: JobCardProps): React.JSX.Element {
  const { mutate: setJobSaved } = useSetJobSaved(job.id);

  return (
    <View>
      <Card onPress={() => onOpen(job.id)}>
        <CardHeading
          avatar={<CompanyAvatar company={job.company} />}
          title={job.title}
          subtitle={job.company.name}
          tag={<PremiumTag company={job.company} />}
        >
          <ScoreRing score={job.matchScore} />
        </CardHeading>
        <CompactFacts>
          <CompactFact icon="location-outline" text={formatLocationSummary(job, selectedLocations)} />
          <CompactFact icon="briefcase-outline" text={formatExperienceRange(job)} />
          <CompactFact icon="wallet-outline" text={formatSalaryRange(job)} />
        </CompactFacts>
        <SkillTags matchedSkills={job.matchedSkills} otherSkills={job.missingSkills} isSingleLine />
        <Row wraps style={cardFooterStyles.footer}>
          {job.applicationId && <Tag label="Applied" tone="info" icon="checkmark-circle" isPill />}
          {job.status === 'closed' && <Tag label="Closed" tone="neutral" icon="lock-closed" isPill />}
          <Caption>
            {joinFacts(postedAge && upperFirst(postedAge), formatCount(job.applicantCount, 'applicant'))}
          </Caption>
        </Row>
      </Card>
      <IconButton
        icon={job.isSaved ? 'bookmark' : 'bookmark-outline'}
        color={job.isSaved ? 'primary' : 'textSecondary'}
        label={`${job.isSaved ? 'Unsave' : 'Save'} ${job.title}`}
        offlineMessage="Connect to apply"
        onPress={() => setJobSaved(!job.isSaved)}
        style={cardFooterStyles.cornerButton}
      />
    </View>
  );
});
