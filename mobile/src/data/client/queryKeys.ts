import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The prefix of each resource's keys. A query appends its id or parameters. */
export const queryKeys = {
  adminCompanies: ['admin', 'companies'],
  adminCompany: ['admin', 'company'],
  adminJobs: ['admin', 'jobs'],
  adminJob: ['admin', 'job'],
  alerts: ['alerts'],
  applicant: ['applicant'],
  applicants: ['applicants'],
  application: ['application'],
  applications: ['applications'],
  company: ['company'],
  companyJobs: ['companyJobs'],
  insights: ['insights'],
  job: ['job'],
  jobLists: ['jobLists'],
  digestJobs: ['jobLists', 'digest'],
  feed: ['jobLists', 'feed'],
  savedJobs: ['jobLists', 'saved'],
  search: ['jobLists', 'search'],
  jobPost: ['jobPost'],
  membership: ['membership'],
  membershipPrice: ['membershipPrice'],
  notifications: ['notifications'],
  notificationSettings: ['notificationSettings'],
  ownedCompany: ['ownedCompany'],
  profile: ['profile'],
  pushPermission: ['pushPermission'],
  pushRegistration: ['pushRegistration'],
  recentSearches: ['recentSearches'],
  skills: ['skills'],
};

export function invalidateQueries(queryClient: QueryClient, ...keyPrefixes: QueryKey[]): void {
  for (const queryKey of keyPrefixes) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
