import { View } from 'react-native';
import type { Applicant } from '../../api/generated';
import { Avatar } from '../../components/base/Avatar';
import { Card } from '../../components/base/Card';
import { cardFooterStyles } from '../../components/base/cardFooterStyles';
import { CardHeading } from '../../components/base/CardHeading';
import { CompactFact, CompactFacts } from '../../components/base/Fact';
import { IconButton } from '../../components/base/IconButton';
import { ScoreRing } from '../../components/base/Progress';
import { SkillTags } from '../../components/base/SkillTags';
import { formatExperience, formatHeadline, formatNoticePeriod } from '../../lib/profileFormats';
import { describeHiddenApplicant } from './applicantLabels';
import { ApplicantStatusLine } from './ApplicantStatusLine';

interface ApplicantCardProps {
  applicant: Applicant;
  isSelected: boolean;
  onPress: () => void;
  /** Undefined for an applicant who cannot be selected. */
  onToggleSelection?: () => void;
}

export function ApplicantCard({
  applicant,
  isSelected,
  onPress,
  onToggleSelection,
}: ApplicantCardProps): React.JSX.Element {
  const { profile } = applicant;
  const title = profile?.name ?? describeHiddenApplicant(applicant);

  return (
    <View>
      <Card isSelected={isSelected} onPress={onPress} onLongPress={onToggleSelection}>
        <CardHeading
          avatar={<Avatar kind="person" name={profile?.name ?? ''} imageUrl={profile?.photoUrl ?? null} />}
          title={title}
          subtitle={profile ? formatHeadline(profile) : 'Profile no longer shared'}
        >
          <ScoreRing score={applicant.matchScore} />
        </CardHeading>
        {profile && (
          <>
            <CompactFacts>
              <CompactFact icon="location-outline" text={profile.currentCity} />
              <CompactFact icon="briefcase-outline" text={formatExperience(profile.experienceMonths)} />
              <CompactFact icon="calendar-outline" text={formatNoticePeriod(profile.noticePeriodDays)} />
            </CompactFacts>
            <SkillTags matchedSkills={profile.matchedSkills} otherSkills={profile.missingSkills} isSingleLine />
          </>
        )}
        <ApplicantStatusLine applicant={applicant} style={cardFooterStyles.footer} />
      </Card>
      {onToggleSelection && (
        <IconButton
          role="checkbox"
          aria-checked={isSelected}
          icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'textSecondary'}
          label={`Select ${title}`}
          onPress={onToggleSelection}
          style={cardFooterStyles.cornerButton}
        />
      )}
    </View>
  );
}
