import { difference } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import type { Company } from '../../api/generated';
import type { Job } from '../../api/job';
import { formatAge } from '../../lib/dates';
import { formatExperienceRange, formatLocations, formatResponseRate, formatSalaryRange } from '../../lib/jobFormats';
import { DOMAIN_LABELS } from '../../lib/options';
import { formatCount, joinFacts } from '../../lib/text';
import { AppText } from '../base/AppText';
import { Fact } from '../base/Fact';
import { Column } from '../base/Layout';
import { Section } from '../base/Section';
import { SkillTags } from '../base/SkillTags';
import { TextButton } from '../base/TextButton';
import { CompanyHeading } from '../companies/CompanyHeading';
import { JobDescription } from './JobDescription';

export type JobContent = Omit<Job, 'id' | 'companyId' | 'status'> & { company: Partial<Company> };

interface JobOverviewProps extends PropsWithChildren {
  job: JobContent;
  matchedSkills?: string[];
  onOpenCompany?: () => void;
}

/** A job post as a seeker reads it. `children` go between its facts and its skills. */
export function JobOverview({ job, matchedSkills = [], onOpenCompany, children }: JobOverviewProps): React.JSX.Element {
  const { company } = job;
  return (
    <>
      <CompanyHeading company={company} title={job.title} logoSize={56}>
        {onOpenCompany ? (
          <TextButton role="link" label={company.name} onPress={onOpenCompany} />
        ) : (
          <AppText variant="label" color="textSecondary">
            {company.name}
          </AppText>
        )}
      </CompanyHeading>
      <Column gap="sm">
        <Fact icon="location-outline" text={formatLocations(job)} />
        <Fact icon="briefcase-outline" text={joinFacts(formatExperienceRange(job), DOMAIN_LABELS[job.domain])} />
        <Fact icon="wallet-outline" text={formatSalaryRange(job)} />
        <Fact
          icon="time-outline"
          text={
            job.postedAt && joinFacts(`Posted ${formatAge(job.postedAt)}`, formatCount(job.applicantCount, 'applicant'))
          }
        />
        <Fact icon="chatbubble-ellipses-outline" text={formatResponseRate(company)} />
      </Column>
      {children}
      {job.skills.length > 0 && (
        <Section title="Skills">
          <SkillTags matchedSkills={matchedSkills} otherSkills={difference(job.skills, matchedSkills)} />
        </Section>
      )}
      {job.description !== '' && (
        <Section title="About the role">
          <JobDescription description={job.description} />
        </Section>
      )}
    </>
  );
}
