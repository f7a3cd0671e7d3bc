import { DELETED_SEEKER_EMAIL, DEMO_EMAILS } from './accounts.data.js';
import type { JobTemplate } from './demo-job.js';

export const RECRUITER_COMPANY_NAME = 'Kestrel Cloud';

const RECRUITER_JOBS: Omit<JobTemplate, 'companyName'>[] = [
  {
    roleTitle: 'Platform Engineer',
    skills: ['Java', 'AWS', 'Docker', 'Kubernetes'],
    cities: [],
    remote: true,
    minExpYears: 3,
    salaryMinLpa: 22,
    salaryMaxLpa: 34,
    ageDays: 6,
    applicantCount: 38,
    applications: [
      { email: DEMO_EMAILS.seeker, status: 'shortlisted', ageDays: 4.2, statusAgeDays: 1 },
      { email: 'rohan@example.com', status: 'applied', ageDays: 0.2 },
      { email: 'priya@example.com', status: 'applied', ageDays: 0.6 },
      { email: 'ishaan@example.com', status: 'rejected', ageDays: 5, statusAgeDays: 3 },
      { email: 'farah@example.com', status: 'offered', ageDays: 5.9, statusAgeDays: 0.1 },
      { email: 'tenzin@example.com', status: 'interview', ageDays: 5.5, statusAgeDays: 1.2 },
      { email: DELETED_SEEKER_EMAIL, status: 'viewed', ageDays: 5, statusAgeDays: 4 },
    ],
  },
  {
    roleTitle: 'Data Analyst',
    skills: ['SQL', 'Excel', 'Power BI', 'Python'],
    cities: ['Hyderabad'],
    remote: false,
    minExpYears: 1,
    ageDays: 9,
    applicantCount: 412,
  },
  {
    roleTitle: 'QA Automation Engineer',
    cities: ['Chennai'],
    remote: false,
    minExpYears: 2,
    ageDays: 13,
    applicantCount: 57,
  },
  { roleTitle: 'Product Designer', status: 'draft', minExpYears: 3, ageDays: 1, applicantCount: 0 },
  { roleTitle: 'Go Developer', status: 'closed', minExpYears: 5, ageDays: 41, applicantCount: 24 },
  { roleTitle: 'Site Reliability Engineer', status: 'closed', minExpYears: 3, ageDays: 55, applicantCount: 31 },
  { roleTitle: 'Frontend Engineer', status: 'closed', minExpYears: 2, ageDays: 72, applicantCount: 46 },
];

const SEEKER_JOBS: JobTemplate[] = [
  // The newest of all jobs, so that it ranks first among the demo seeker's 100-point matches.
  {
    companyName: 'Tessellate Pay',
    roleTitle: 'Java Backend Engineer',
    title: 'Senior Backend Engineer',
    skills: ['Java', 'AWS', 'Spring Boot'],
    cities: ['Pune'],
    remote: false,
    minExpYears: 2,
    salaryMinLpa: 18,
    salaryMaxLpa: 28,
    ageDays: 0.09,
    applicantCount: 4,
  },
  {
    companyName: 'Tessellate Pay',
    roleTitle: 'Backend Engineer, Payments',
    skills: ['Java', 'Spring Boot', 'AWS', 'SQL', 'Kafka'],
    minExpYears: 3,
    salaryMinLpa: 20,
    salaryMaxLpa: 30,
    ageDays: 10,
    applicantCount: 64,
    applications: [
      {
        email: DEMO_EMAILS.seeker,
        status: 'interview',
        ageDays: 5,
        statusAgeDays: 0.05,
        message: 'System design round on Tuesday at 3 pm. The invite is in your inbox.',
        note: 'Revise idempotency keys. Ask about on-call.',
      },
    ],
  },
  {
    companyName: 'Monsoon Health',
    roleTitle: 'Java Full Stack Developer',
    title: 'Full-stack Developer',
    skills: ['Java', 'SQL', 'React', 'TypeScript'],
    cities: ['Bengaluru', 'Pune'],
    minExpYears: 2,
    salaryMinLpa: null,
    salaryMaxLpa: null,
    ageDays: 26,
    applicantCount: 112,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'offered', ageDays: 24, statusAgeDays: 5 }],
  },
  {
    companyName: 'Saffron Retail',
    roleTitle: 'Java Developer',
    minExpYears: 2,
    ageDays: 19,
    applicantCount: 41,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'applied', ageDays: 16 }],
  },
  {
    companyName: 'Kharif Labs',
    roleTitle: 'Software Engineer',
    minExpYears: 3,
    ageDays: 1.5,
    applicantCount: 3,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'applied', ageDays: 0.8 }],
  },
  {
    companyName: 'Tamarind Credit',
    roleTitle: 'Java Backend Engineer',
    minExpYears: 3,
    ageDays: 8,
    applicantCount: 27,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'viewed', ageDays: 3.4, statusAgeDays: 2.1 }],
  },
  {
    companyName: 'Deodar Wealth',
    roleTitle: 'DevOps Engineer',
    minExpYears: 5,
    ageDays: 29,
    applicantCount: 33,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'rejected', ageDays: 27, statusAgeDays: 21 }],
  },
  {
    companyName: 'Wagtail Trips',
    roleTitle: 'Java Developer',
    minExpYears: 2,
    ageDays: 23,
    applicantCount: 18,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'withdrawn', ageDays: 20, statusAgeDays: 17 }],
  },
  {
    companyName: 'Gulmohar Cover',
    roleTitle: 'Java Backend Engineer',
    status: 'closed',
    minExpYears: 2,
    ageDays: 32,
    applicantCount: 22,
    applications: [{ email: DEMO_EMAILS.seeker, status: 'viewed', ageDays: 13, statusAgeDays: 11 }],
  },
  {
    companyName: 'Pangolin Shield',
    roleTitle: 'Java Backend Engineer',
    minExpYears: 3,
    ageDays: 1.3,
    applicantCount: 9,
    isSaved: true,
  },
  {
    companyName: 'Mynah Voice',
    roleTitle: 'DevOps Engineer',
    minExpYears: 2,
    ageDays: 7,
    applicantCount: 16,
    isSaved: true,
  },
  {
    companyName: 'Tiffinwheel',
    roleTitle: 'Java Developer',
    status: 'closed',
    minExpYears: 3,
    ageDays: 28,
    applicantCount: 20,
    isSaved: true,
  },
];

const FRESHER_JOBS: JobTemplate[] = [
  {
    companyName: 'Slatepencil Learning',
    roleTitle: 'React Developer',
    skills: ['React', 'JavaScript', 'CSS', 'Git', 'TypeScript'],
    minExpYears: 0,
    ageDays: 0.7,
    applicantCount: 19,
  },
];

const REPORTED_JOBS: JobTemplate[] = [
  {
    companyName: 'Aangan Living',
    roleTitle: 'QA Analyst',
    title: 'Trainee Software Tester',
    minExpYears: 0,
    ageDays: 3,
    applicantCount: 6,
    description:
      'Immediate joining for freshers from any stream. No interview is needed.\n\n' +
      'Pay a refundable registration fee of ₹4,999 to confirm your seat and receive your offer letter.',
    reports: [
      { reason: 'asksForMoney', details: 'They asked me to send ₹4,999 by UPI before any interview.' },
      { reason: 'asksForMoney' },
      { reason: 'fake', details: 'This opening is not on the company’s careers page.' },
    ],
  },
  {
    companyName: 'Ikat Bazaar',
    roleTitle: 'Laravel Developer',
    minExpYears: 2,
    ageDays: 34,
    applicantCount: 12,
    reports: [
      { reason: 'alreadyFilled', details: 'HR told me that someone joined last month.' },
      { reason: 'alreadyFilled' },
    ],
  },
  {
    companyName: 'Musterbook',
    roleTitle: 'Business Analyst',
    remote: true,
    minExpYears: 3,
    ageDays: 11,
    applicantCount: 14,
    reports: [{ reason: 'other', details: 'Listed as work from home, but they want five days in the office.' }],
  },
  {
    companyName: 'Peshi Legal',
    roleTitle: 'Data Analyst',
    title: 'Online Data Entry Associate',
    skills: ['Excel'],
    minExpYears: 0,
    ageDays: 15,
    applicantCount: 0,
    description: 'Earn ₹3,000 a day from home. Send your Aadhaar and bank details on chat to start today.',
    reports: [{ reason: 'fake', details: 'They only wanted my bank details.' }],
    removalReason: 'The post asks applicants for identity and bank details.',
  },
];

/** The jobs that the demo accounts' screens are built around. */
export const FEATURED_JOBS: readonly JobTemplate[] = [
  ...RECRUITER_JOBS.map((job) => ({ ...job, companyName: RECRUITER_COMPANY_NAME })),
  ...SEEKER_JOBS,
  ...FRESHER_JOBS,
  ...REPORTED_JOBS,
];
