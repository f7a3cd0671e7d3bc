import type { ApplicantDetail } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Avatar } from '../../components/base/Avatar';
import { Button } from '../../components/base/Button';
import { CardHeading } from '../../components/base/CardHeading';
import { Fact } from '../../components/base/Fact';
import { Column, Row } from '../../components/base/Layout';
import { Menu, MenuButton, MenuRow } from '../../components/base/Menu';
import { ScoreRing } from '../../components/base/Progress';
import { Section } from '../../components/base/Section';
import { SkillTags } from '../../components/base/SkillTags';
import { PersonHeading } from '../../components/profile/PersonHeading';
import { useOpenApplicantResume } from '../../data/applicants';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatExpectedSalary, formatPreferredLocations } from '../../lib/profileFormats';
import { excludeSkills } from '../../lib/skillInput';
import { joinFacts } from '../../lib/text';
import { formatWebAddress } from '../../lib/urls';
import { describeHiddenApplicant } from './applicantLabels';
import { ApplicantStatusLine } from './ApplicantStatusLine';

export function ApplicantProfileView({ applicant }: { applicant: ApplicantDetail }): React.JSX.Element {
  const openUrl = useOpenUrl();
  const openResume = useOpenApplicantResume(applicant.id);
  const { profile } = applicant;
  const scoreRing = <ScoreRing score={applicant.matchScore} size={52} />;

  if (!profile) {
    return (
      <CardHeading
        avatar={<Avatar kind="person" name="" imageUrl={null} size={64} />}
        title={describeHiddenApplicant(applicant)}
        subtitle="Profile no longer shared"
      >
        {scoreRing}
      </CardHeading>
    );
  }

  const { phoneNumber, portfolioUrl, matchedSkills, missingSkills } = profile;
  const otherSkills = excludeSkills(profile.skills, matchedSkills);
  const expectedSalary = formatExpectedSalary(profile);
  const preferredLocations = formatPreferredLocations(profile);

  return (
    <>
      <PersonHeading profile={profile}>{scoreRing}</PersonHeading>
      <ApplicantStatusLine applicant={applicant} />
      <Column gap="sm">
        <Fact icon="wallet-outline" text={expectedSalary && `Expects ${expectedSalary}`} />
        <Fact icon="location-outline" text={preferredLocations && `Prefers ${preferredLocations}`} />
        <Fact
          icon="school-outline"
          text={joinFacts(profile.degree, profile.college, profile.graduationYear?.toString())}
        />
        <Fact icon="at-outline" text={joinFacts(profile.email, phoneNumber)} />
      </Column>
      <Row gap="md">
        <Button
          variant="secondary"
          icon="mail-outline"
          label="E-mail"
          isFlexible
          onPress={() => openUrl(`mailto:${profile.email}`)}
        />
        {phoneNumber && (
          <Button
            variant="secondary"
            icon="call-outline"
            label="Call"
            isFlexible
            onPress={() => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`)}
          />
        )}
      </Row>
      <Menu>
        {profile.resumeFileName ? (
          <MenuButton
            icon="document-text"
            title="Résumé"
            subtitle={profile.resumeFileName}
            offlineMessage="Connect to open the résumé"
            isBusy={openResume.isPending}
            onPress={openResume.mutate}
          />
        ) : (
          <MenuRow icon="document-text" tone="neutral" title="No résumé" subtitle="The applicant has removed it" />
        )}
        {portfolioUrl && (
          <MenuButton
            icon="link"
            title="Portfolio"
            subtitle={formatWebAddress(portfolioUrl)}
            onPress={() => openUrl(portfolioUrl)}
          />
        )}
      </Menu>
      <Section
        title="Skills for this job"
        accessory={<Caption>{`Has ${matchedSkills.length} of ${matchedSkills.length + missingSkills.length}`}</Caption>}
      >
        <SkillTags matchedSkills={matchedSkills} otherSkills={missingSkills} />
        {otherSkills.length > 0 && <Caption>{`Also knows ${otherSkills.join(', ')}`}</Caption>}
      </Section>
    </>
  );
}
