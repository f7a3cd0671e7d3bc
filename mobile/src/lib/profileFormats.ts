import type { Profile } from '../api/generated';
import { formatLocations, formatSalaryRange } from './jobFormats';
import { formatCount } from './text';

export function formatExperience(experienceMonths: number): string {
  const years = Math.floor(experienceMonths / 12);
  const months = experienceMonths % 12;
  const parts = [years > 0 && formatCount(years, 'yr'), months > 0 && formatCount(months, 'mo')];
  return parts.filter(Boolean).join(' ') || 'Fresher';
}

export function formatNoticePeriod(noticePeriodDays: number | null): string | null {
  if (noticePeriodDays === null) {
    return null;
  }
  return noticePeriodDays === 0 ? 'Can join now' : `${noticePeriodDays} days' notice`;
}

/** "Backend Engineer at Lotus Labs", or the degree and college of someone without a role. */
export function formatHeadline(
  profile: Pick<Profile, 'currentRole' | 'currentCompany' | 'degree' | 'college'>,
): string {
  const position = [profile.currentRole, profile.currentCompany].filter(Boolean).join(' at ');
  return position || [profile.degree, profile.college].filter(Boolean).join(', ');
}

export function formatExpectedSalary({ expectedSalaryLpa }: Pick<Profile, 'expectedSalaryLpa'>): string | null {
  return formatSalaryRange({ salaryMinLpa: expectedSalaryLpa, salaryMaxLpa: expectedSalaryLpa });
}

export function formatPreferredLocations(
  profile: Pick<Profile, 'preferredCities' | 'remoteOk'>,
  maxCount?: number,
): string {
  return formatLocations({ cities: profile.preferredCities, remote: profile.remoteOk }, maxCount);
}
