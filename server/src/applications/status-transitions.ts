import type { ApplicationRow, ApplicationStatus } from '../database/tables/index.js';

const FORWARD_STATUSES: readonly ApplicationStatus[] = ['applied', 'viewed', 'shortlisted', 'interview', 'offered'];

/** The seeker's groups of applications. */
export const STATUSES_BY_STAGE: Record<'active' | 'offers' | 'closed', ApplicationStatus[]> = {
  active: ['applied', 'viewed', 'shortlisted', 'interview'],
  offers: ['offered'],
  closed: ['rejected', 'withdrawn'],
};

export type Actor = 'seeker' | 'recruiter';

/** Returns the statuses that `actor` may set next. Rejected, withdrawn and anonymised applications are final. */
export function getAllowedStatuses(
  { status, seekerId }: Pick<ApplicationRow, 'status' | 'seekerId'>,
  actor: Actor,
): ApplicationStatus[] {
  const statusIndex = FORWARD_STATUSES.indexOf(status);
  if (statusIndex === -1 || seekerId === null) {
    return [];
  }
  return actor === 'seeker' ? ['withdrawn'] : [...FORWARD_STATUSES.slice(statusIndex + 1), 'rejected'];
}

/** True for the statuses that count towards a company's response rate. */
export function isCompanyResponse(status: ApplicationStatus): boolean {
  return !['applied', 'viewed', 'withdrawn'].includes(status);
}
