export const TIMESTAMP = '2027-01-04T03:42:00.000Z';

export function createPage(items = [], fields = {}) {
  return { items, nextCursor: null, ...fields };
}

export function createUser(fields = {}) {
  return { id: 'user-1', email: 'asha@example.com', role: 'seeker', createdAt: TIMESTAMP, ...fields };
}

export function createProfile(fields = {}) {
  return {
    userId: 'user-1',
    name: 'Asha Kulkarni',
    photoUrl: null,
    currentCity: 'Pune',
    phoneNumber: null,
    portfolioUrl: null,
    isFresher: false,
    experienceMonths: 36,
    currentRole: 'Backend Engineer',
    currentCompany: 'Lotus Labs',
    noticePeriodDays: 60,
    degree: null,
    college: null,
    graduationYear: null,
    skills: ['Java', 'AWS'],
    preferredCities: ['Pune'],
    remoteOk: false,
    domains: ['backend'],
    expectedSalaryLpa: 24,
    resumeFileName: 'Asha.pdf',
    resumeUploadedAt: TIMESTAMP,
    resumeUrl: '/resumes/token',
    onboardingStep: 4,
    onboardingCompletedAt: TIMESTAMP,
    completeness: 60,
    missingParts: ['photo', 'skills'],
    views30d: 0,
    ...fields,
  };
}

export function createCompany(fields = {}) {
  return {
    id: 'company-1',
    name: 'Kestrel Cloud',
    logoUrl: null,
    premium: false,
    website: 'https://kestrel.example.com',
    size: '51-200',
    responseRate: null,
    medianResponseDays: null,
    ownerUserId: 'user-1',
    suspended: false,
    ...fields,
  };
}

/** Has the fields of a job for every role. */
export function createJob(fields = {}) {
  return {
    id: 'job-1',
    companyId: 'company-1',
    company: createCompany(),
    title: 'Platform Engineer',
    domain: 'devOps',
    skills: ['Java', 'Kubernetes'],
    cities: ['Pune'],
    remote: false,
    minExpYears: 2,
    maxExpYears: 5,
    salaryMinLpa: 18,
    salaryMaxLpa: 28,
    description: 'Run the platform.',
    status: 'open',
    postedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    applicantCount: 3,
    shareUrl: 'https://api.mauka.example/share/jobs/job-1',
    matchScore: 65,
    scoreParts: {
      skills: { points: 35, maxPoints: 70 },
      experience: { points: 20, maxPoints: 20 },
      location: { points: 10, maxPoints: 10 },
    },
    matchedSkills: ['Java'],
    missingSkills: ['Kubernetes'],
    scoreWithOneMoreSkill: 100,
    isSaved: false,
    isReported: false,
    applicationId: null,
    removed: false,
    removalReason: null,
    newCount: 2,
    shortlistedCount: 1,
    openReportCount: 0,
    ...fields,
  };
}

export function createApplication(fields = {}) {
  return {
    id: 'application-1',
    jobId: 'job-1',
    seekerId: 'user-1',
    job: createJob({ applicationId: 'application-1' }),
    status: 'applied',
    allowedStatuses: ['withdrawn'],
    matchScore: 65,
    history: [{ status: 'applied', at: TIMESTAMP, message: null }],
    createdAt: TIMESTAMP,
    statusChangedAt: TIMESTAMP,
    note: null,
    isStale: false,
    ...fields,
  };
}

export function createApplicationPage(applications = []) {
  return createPage(applications, {
    stageCounts: { all: applications.length, active: applications.length, offers: 0, closed: 0 },
  });
}
