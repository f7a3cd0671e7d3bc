import type { PropsWithChildren } from 'react';
import type { ApplicantProfile, Profile } from '../../api/generated';
import { formatExperience, formatHeadline, formatNoticePeriod } from '../../lib/profileFormats';
import { joinFacts } from '../../lib/text';
import { AppText, Caption } from '../base/AppText';
import { Avatar } from '../base/Avatar';
import { Column, Row } from '../base/Layout';

/** The top of a seeker's profile. `children` go at the end of the row. */
export function PersonHeading({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile | ApplicantProfile }>): React.JSX.Element {
  const headline = formatHeadline(profile);
  return (
    <Row gap="md">
      <Avatar kind="person" name={profile.name} imageUrl={profile.photoUrl} size={64} />
      <Column isFlexible>
        <AppText variant="header" role="heading">
          {profile.name}
        </AppText>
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
      {children}
    </Row>
  );
}
