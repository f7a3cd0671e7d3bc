import { stringify } from 'csv-stringify/sync';
import { formatIndiaDate } from '../common/india-time.js';
import type { Applicant } from './applicants.schemas.js';

const CELL_READERS_BY_HEADING: Record<string, (applicant: Applicant) => string | number | null | undefined> = {
  Name: ({ profile }) => profile?.name,
  Status: ({ status }) => status,
  'Match score': ({ matchScore }) => matchScore,
  'Applied on': ({ createdAt }) => formatIndiaDate(createdAt),
  'E-mail': ({ profile }) => profile?.email,
  Phone: ({ profile }) => profile?.phoneNumber,
  City: ({ profile }) => profile?.currentCity,
  'Experience (months)': ({ profile }) => profile?.experienceMonths,
  'Current role': ({ profile }) => profile?.currentRole,
  'Current company': ({ profile }) => profile?.currentCompany,
  'Notice period (days)': ({ profile }) => profile?.noticePeriodDays,
  'Expected salary (LPA)': ({ profile }) => profile?.expectedSalaryLpa,
  Degree: ({ profile }) => profile?.degree,
  College: ({ profile }) => profile?.college,
  'Graduation year': ({ profile }) => profile?.graduationYear,
  'Matched skills': ({ profile }) => profile?.matchedSkills.join(', '),
  'Missing skills': ({ profile }) => profile?.missingSkills.join(', '),
  'All skills': ({ profile }) => profile?.skills.join(', '),
  Portfolio: ({ profile }) => profile?.portfolioUrl,
};

export function formatApplicantsCsv(applicants: Applicant[]): string {
  const rows = applicants.map((applicant) =>
    Object.values(CELL_READERS_BY_HEADING).map((readCell) => readCell(applicant)),
  );

  // Excel needs the byte order mark to read UTF-8. Quoting keeps a cell whole where the list separator is a semicolon.
  return stringify([Object.keys(CELL_READERS_BY_HEADING), ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
