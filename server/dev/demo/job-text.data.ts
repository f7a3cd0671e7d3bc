export interface SeniorityLevel {
  titlePrefix: string;
  minExpYears: number;
  maxExpYears: number;
  /** The typical lower end of the salary range. */
  baseSalaryLpa: number;
  expectation: string;
}

export const SENIORITY_LEVELS: readonly SeniorityLevel[] = [
  {
    titlePrefix: 'Associate ',
    minExpYears: 0,
    maxExpYears: 1,
    baseSalaryLpa: 4.5,
    expectation: 'A project or internship that you can walk us through. Freshers are welcome, and get a mentor.',
  },
  {
    titlePrefix: '',
    minExpYears: 1,
    maxExpYears: 3,
    baseSalaryLpa: 8,
    expectation: 'At least a year in a similar role, and the habit of asking questions early.',
  },
  {
    titlePrefix: '',
    minExpYears: 2,
    maxExpYears: 5,
    baseSalaryLpa: 13,
    expectation: 'Two or more years of work on a product that customers rely on.',
  },
  {
    titlePrefix: '',
    minExpYears: 3,
    maxExpYears: 6,
    baseSalaryLpa: 17,
    expectation: 'Three or more years of experience, with a project that you owned from start to finish.',
  },
  {
    titlePrefix: 'Senior ',
    minExpYears: 5,
    maxExpYears: 9,
    baseSalaryLpa: 26,
    expectation: 'Five or more years of experience, including mentoring newer colleagues.',
  },
  {
    titlePrefix: 'Lead ',
    minExpYears: 8,
    maxExpYears: 13,
    baseSalaryLpa: 38,
    expectation: 'Eight or more years of experience, two of them setting the direction for a team.',
  },
];

export const JOB_BENEFITS: readonly string[] = [
  'Health insurance for you, your partner, children and parents.',
  'A yearly budget of ₹50,000 for courses, books and conferences.',
  'Stock options that vest over four years.',
  'Flexible hours, with no meetings on Wednesdays.',
  '26 weeks of paid leave for every new parent.',
  '24 days of paid leave, and festival holidays that you choose.',
  'A laptop of your choice and a monthly broadband allowance.',
  'Salary reviews twice a year.',
];

export const HIRING_PROCESSES: readonly string[] = [
  'Hiring takes about two weeks: an introductory call, a practical round and a conversation with your future manager.',
  'There is no take-home assignment. You will discuss your past work and solve one real problem with the team.',
  'We start with a two-hour exercise that you do in your own time, followed by two interviews on the same day.',
  'All three interview rounds are online, and we can schedule them outside your working hours.',
];
