import type { profiles } from '../../src/database/tables/index.js';

export const DEMO_EMAILS = {
  seeker: 'seeker@mauka.example',
  fresher: 'fresher@mauka.example',
  recruiter: 'recruiter@mauka.example',
  admin: 'admin@mauka.example',
};

/** This account is deleted after it has applied, which anonymises its application. */
export const DELETED_SEEKER_EMAIL = 'deleted@example.com';

export interface DemoSeeker extends Omit<typeof profiles.$inferInsert, 'userId'> {
  email: string;
  name: string;
  currentCity: string;
  experienceMonths: number;
  skills: string[];
  /** Null for a seeker without a résumé. */
  resume: DemoResume | null;
}

export interface DemoResume {
  /** Replaces a name in another script, because the PDF's standard font has only Latin glyphs. */
  latinName?: string;
  /** Named in the résumé but not in the profile. */
  extraSkills?: string[];
  highlights: readonly string[];
}

/** These seekers have only the applications that `FEATURED_JOBS` lists. */
export const FEATURED_SEEKERS: readonly DemoSeeker[] = [
  {
    email: DEMO_EMAILS.seeker,
    name: 'Asha Kulkarni',
    currentCity: 'Pune',
    experienceMonths: 36,
    currentRole: 'Backend Engineer',
    currentCompany: 'Lotus Labs',
    noticePeriodDays: 60,
    skills: ['Java', 'AWS', 'Spring Boot', 'Docker', 'SQL'],
    preferredCities: ['Pune', 'Bengaluru'],
    remoteOk: true,
    domains: ['backend', 'fullStack', 'devOps'],
    expectedSalaryLpa: 24,
    resume: {
      extraSkills: ['Kafka', 'PostgreSQL', 'Redis', 'Git'],
      highlights: [
        'Built the invoicing service that issues 4 lakh invoices a month.',
        'Cut the slowest checkout call from 900 ms to 180 ms.',
        'Mentored two graduates through their first releases.',
      ],
    },
  },
  {
    email: DEMO_EMAILS.fresher,
    name: 'Kabir Sethi',
    currentCity: 'Noida',
    isFresher: true,
    experienceMonths: 0,
    currentRole: 'Final-year student',
    degree: 'B.Tech, Computer Science',
    college: 'Yamuna Ridge University, Delhi',
    skills: ['React', 'JavaScript', 'CSS', 'Node.js', 'Git'],
    preferredCities: ['Noida', 'Gurugram', 'Bengaluru'],
    remoteOk: true,
    domains: ['frontend', 'fullStack'],
    resume: null,
  },
  {
    email: 'rohan@example.com',
    name: 'Rohan Nair',
    currentCity: 'Kochi',
    experienceMonths: 60,
    currentRole: 'SRE',
    currentCompany: 'Banyan Systems',
    noticePeriodDays: 30,
    skills: ['Java', 'AWS', 'Docker', 'Kubernetes', 'Linux'],
    remoteOk: true,
    domains: ['devOps'],
    expectedSalaryLpa: 32,
    resume: { highlights: ['Moved 60 services to Kubernetes without downtime.'] },
  },
  {
    email: 'farah@example.com',
    name: 'Farah Siddiqui',
    currentCity: 'Noida',
    experienceMonths: 48,
    currentRole: 'DevOps Engineer',
    currentCompany: 'Neem Data',
    noticePeriodDays: 0,
    skills: ['AWS', 'Docker', 'Terraform', 'Jenkins'],
    remoteOk: true,
    domains: ['devOps'],
    expectedSalaryLpa: 26,
    resume: { highlights: ['Shortened the release pipeline from 40 minutes to 9.'] },
  },
  {
    email: 'tenzin@example.com',
    name: 'Tenzin Sherpa',
    currentCity: 'Kolkata',
    experienceMonths: 24,
    currentRole: 'Cloud Engineer',
    currentCompany: 'Peak Freight',
    noticePeriodDays: 90,
    skills: ['AWS', 'Docker', 'Python'],
    remoteOk: true,
    domains: ['devOps'],
    expectedSalaryLpa: 16,
    resume: { highlights: ['Lowered the monthly AWS bill by a quarter.'] },
  },
  {
    email: 'priya@example.com',
    name: 'प्रिया देशपांडे',
    currentCity: 'Nagpur',
    experienceMonths: 54,
    currentRole: 'Platform Engineer',
    currentCompany: 'Hoopoe Digital',
    noticePeriodDays: 30,
    skills: ['AWS', 'Docker', 'Kubernetes', 'Go'],
    remoteOk: true,
    domains: ['devOps'],
    expectedSalaryLpa: 28,
    resume: { latinName: 'Priya Deshpande', highlights: ['Built preview environments for 14 product teams.'] },
  },
  {
    email: 'ishaan@example.com',
    name: 'Ishaan Bose',
    currentCity: 'Indore',
    isFresher: true,
    experienceMonths: 0,
    degree: 'MCA',
    college: 'Malwa Plateau University, Indore',
    skills: ['Java', 'Docker', 'Linux'],
    remoteOk: true,
    domains: ['devOps', 'backend'],
    resume: { highlights: ['Ran the servers of the college coding contest for 1,200 entrants.'] },
  },
  {
    email: DELETED_SEEKER_EMAIL,
    name: 'Dev Malhotra',
    currentCity: 'Delhi',
    experienceMonths: 40,
    skills: ['Java', 'AWS'],
    remoteOk: true,
    resume: null,
  },
];
