import type { AlertChannel, ApplicationStatus, CompanySize, JobStatus, ReportReason } from '../api/generated';
import type { ForegroundColor, Tone } from '../theme';

const STRONG_MATCH_SCORE = 75;
const FAIR_MATCH_SCORE = 50;

export const APPLICATION_STATUS_TAGS: Record<ApplicationStatus, { label: string; tone: Tone }> = {
  applied: { label: 'Applied', tone: 'neutral' },
  viewed: { label: 'Viewed', tone: 'info' },
  shortlisted: { label: 'Shortlisted', tone: 'highlight' },
  interview: { label: 'Interview', tone: 'warning' },
  offered: { label: 'Offered', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

/** The steps that progress bars and timelines draw. */
export const APPLICATION_STEPS: ApplicationStatus[] = ['applied', 'viewed', 'shortlisted', 'interview', 'offered'];

export const JOB_STATUS_TAGS: Record<JobStatus | 'removed', { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'success' },
  draft: { label: 'Draft', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'error' },
};

export const ALERT_CHANNEL_LABELS: Record<AlertChannel, string> = {
  both: 'Push and e-mail',
  push: 'Push',
  email: 'E-mail',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  asksForMoney: 'Asks for money',
  fake: 'Fake job or company',
  offensive: 'Offensive or discriminatory',
  alreadyFilled: 'Already filled',
  other: 'Something else',
};

export function formatCompanySize(size: CompanySize): string {
  return `${size.replace('-', '–')} employees`;
}

export function getMatchLevel(score: number): { label: string; color: ForegroundColor } {
  if (score >= STRONG_MATCH_SCORE) {
    return { label: 'Strong match', color: 'success' };
  }
  return score >= FAIR_MATCH_SCORE
    ? { label: 'Fair match', color: 'primary' }
    : { label: 'Low match', color: 'textSecondary' };
}
