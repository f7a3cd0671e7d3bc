import { useNavigation } from '@react-navigation/native';
import type { Profile } from '../../api/generated';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon, type IconName } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Menu, MenuButton } from '../../components/base/Menu';
import { ProgressBar } from '../../components/base/Progress';
import { TextButton } from '../../components/base/TextButton';
import { PersonHeading } from '../../components/profile/PersonHeading';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useProfile } from '../../data/profile';
import { formatDate } from '../../lib/dates';
import { formatExpectedSalary, formatExperience, formatPreferredLocations } from '../../lib/profileFormats';
import { formatList, joinFacts } from '../../lib/text';
import type { ProfileSectionName } from '../../navigation/routes';
import { PROFILE_PART_PROMPTS, useOpenProfilePart } from './profileParts';
import { PROFILE_SECTIONS } from './profileSections';

const MAX_LISTED_ITEM_COUNT = 3;

export function ProfileScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const profileQuery = useProfile();

  return (
    <Screen header={<TabHeader icon="person" title="Profile" />}>
      <QueryContent query={profileQuery}>
        {(profile) => (
          <>
            <PersonHeading profile={profile} />
            <CompletenessCard profile={profile} />
            <SectionMenu profile={profile} />
            <Menu>
              <MenuButton
                icon="notifications"
                title="Notifications"
                subtitle="Pushes and e-mails"
                onPress={() => navigation.navigate('NotificationSettings')}
              />
              <MenuButton
                icon="shield-checkmark"
                title="Privacy and account"
                subtitle="Export, sign out, delete my account"
                onPress={() => navigation.navigate('Privacy')}
              />
            </Menu>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function CompletenessCard({ profile }: { profile: Profile }): React.JSX.Element {
  const openProfilePart = useOpenProfilePart();
  const [missingPart] = profile.missingParts;
  return (
    <Card>
      <Row>
        <AppText isFlexible>{`Profile ${profile.completeness}% complete`}</AppText>
        {missingPart ? (
          <TextButton label={PROFILE_PART_PROMPTS[missingPart]} onPress={() => openProfilePart(missingPart)} />
        ) : (
          <Icon name="checkmark-circle" color="success" />
        )}
      </Row>
      <ProgressBar fraction={profile.completeness / 100} color={missingPart ? 'primary' : 'success'} />
    </Card>
  );
}

function SectionMenu({ profile }: { profile: Profile }): React.JSX.Element {
  const navigation = useNavigation();
  const { resumeFileName, resumeUploadedAt } = profile;
  const preferences = joinFacts(
    formatPreferredLocations(profile, MAX_LISTED_ITEM_COUNT),
    formatExpectedSalary(profile),
  );
  const rows: { section: ProfileSectionName; icon: IconName; subtitle: string }[] = [
    { section: 'basics', icon: 'person', subtitle: 'Name, photo, city and contact' },
    {
      section: 'experience',
      icon: 'briefcase',
      subtitle: joinFacts(formatExperience(profile.experienceMonths), profile.currentRole),
    },
    { section: 'skills', icon: 'code-slash', subtitle: formatList(profile.skills, MAX_LISTED_ITEM_COUNT) },
    { section: 'preferences', icon: 'options', subtitle: preferences || 'Locations, roles and salary' },
  ];

  return (
    <Menu>
      {rows.map(({ section, ...rowProps }) => (
        <MenuButton
          key={section}
          {...rowProps}
          title={PROFILE_SECTIONS[section].title}
          onPress={() => navigation.navigate('ProfileEditor', { section })}
        />
      ))}
      <MenuButton
        icon="document-text"
        title="Résumé"
        subtitle={joinFacts(resumeFileName, resumeUploadedAt && formatDate(resumeUploadedAt)) || 'Needed to apply'}
        onPress={() => navigation.navigate('Resume')}
      />
    </Menu>
  );
}
