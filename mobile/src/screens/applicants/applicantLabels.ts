import type { Applicant, ApplicationStatus } from '../../api/generated';
import { APPLICATION_STATUS_TAGS } from '../../lib/labels';

/** To a recruiter, an application that nobody has opened is new. */
export const APPLICANT_STATUS_TAGS: typeof APPLICATION_STATUS_TAGS = {
  ...APPLICATION_STATUS_TAGS,
  applied: { label: 'New', tone: 'neutral' },
};

export interface StatusAction {
  status: ApplicationStatus;
  label: string;
  messagePlaceholder: string;
}

export const SHORTLIST_ACTION: StatusAction = {
  status: 'shortlisted',
  label: 'Shortlist',
  messagePlaceholder: 'What happens next, and when',
};

export const REJECT_ACTION: StatusAction = {
  status: 'rejected',
  label: 'Reject',
  messagePlaceholder: 'A kind word on why helps them next time',
};

export const FORWARD_ACTIONS: StatusAction[] = [
  SHORTLIST_ACTION,
  { status: 'interview', label: 'Invite to interview', messagePlaceholder: 'When, where and with whom' },
  { status: 'offered', label: 'Make an offer', messagePlaceholder: 'Where the offer letter is, and whom to ask' },
];

export function describeHiddenApplicant({ status }: Pick<Applicant, 'status'>): string {
  return status === 'withdrawn' ? 'Applicant withdrew' : 'Account deleted';
}
