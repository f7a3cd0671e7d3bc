import { countBy } from 'es-toolkit';
import { createPage, createProfile, TIMESTAMP } from './fixtures';
import { api } from './testApp';

const FORWARD_STATUSES = ['applied', 'viewed', 'shortlisted', 'interview', 'offered'];

export function createApplicant(number, status = 'applied', profileFields = {}) {
  const statusIndex = FORWARD_STATUSES.indexOf(status);
  const profile = createProfile({
    name: `Candidate ${number}`,
    email: `candidate${number}@example.com`,
    matchedSkills: ['Java'],
    missingSkills: ['Kubernetes'],
    ...profileFields,
  });

  return {
    id: `application-${number}`,
    jobId: 'job-1',
    status,
    allowedStatuses: statusIndex === -1 ? [] : [...FORWARD_STATUSES.slice(statusIndex + 1), 'rejected'],
    matchScore: 65,
    history: [{ status, at: TIMESTAMP, message: null }],
    createdAt: TIMESTAMP,
    statusChangedAt: TIMESTAMP,
    profile: status === 'withdrawn' ? null : profile,
  };
}

export function createApplicantPage(applicants, fields = {}) {
  const counts = countBy(applicants, ({ status }) => status);
  const statusCounts = Object.entries(counts).map(([status, count]) => ({ status, count }));
  return createPage(applicants, { statusCounts, ...fields });
}

export function mockCompanyJobs(jobs) {
  const statusCounts = { open: 0, draft: 0, closed: 0, ...countBy(jobs, ({ status }) => status) };
  api.onGet('/company/jobs').reply(({ params }) => {
    const items = jobs.filter(({ status }) => status === params.status);
    return [200, createPage(items, { statusCounts })];
  });
  for (const job of jobs) {
    api.onGet(`/jobs/${job.id}`).reply(200, job);
  }
}

/** A reply that never arrives. */
export function createPendingReply() {
  return new Promise(() => {});
}
