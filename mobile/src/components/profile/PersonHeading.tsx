import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ApplicantProfile, Profile } from '../../api/generated';
import { formatExperience, formatHeadline, formatNoticePeriod } from '../../lib/profileFormats';
import { joinFacts } from '../../lib/text';
import { AppText, Caption } from '../base/AppText';
import { Avatar } from '../base/Avatar';
import { Column, Row } from '../base/Layout';

// Beyond either limit, the details go below the photo and take the whole width.
const MIN_SINGLE_ROW_WIDTH = 360;
const MAX_SINGLE_ROW_HEADLINE_LENGTH = 60;

/** The top of a seeker's profile. `children` go at the end of the row. */
export function PersonHeading({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile | ApplicantProfile }>): React.JSX.Element {
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / fontScale < MIN_SINGLE_ROW_WIDTH || formatHeadline(profile).length > MAX_SINGLE_ROW_HEADLINE_LENGTH;

  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar kind="person" name={profile.name} imageUrl={profile.photoUrl} size={isStacked ? 52 : 64} />
        <Column isFlexible>
          <AppText variant="header" role="heading">
            {profile.name}
          </AppText>
          {!isStacked && <PersonDetails profile={profile} />}
        </Column>
        {children}
      </Row>
      {isStacked && <PersonDetails profile={profile} />}
    </Column>
  );
}

function PersonDetails({ profile }: { profile: Profile | ApplicantProfile }): React.JSX.Element {
  const headline = formatHeadline(profile);
  return (
    <Column>
      {headline !== '' && (
        <AppText variant="label" weight="regular" color="textSecondary">
          {headline}
        </AppText>
      )}
      <Caption>
        {joinFacts(
          profile.currentCity,
          formatExperience(profile.experienceMonths),
          formatNoticePeriod(profile.noticePeriodDays),
        )}
      </Caption>
    </Column>
  );
}
