import { randomUUID } from 'node:crypto';
import type { NewFile } from '../../src/files/files.service.js';
import { createPdf } from '../create-pdf.js';
import type { DemoResume, DemoSeeker } from './accounts.data.js';
import { formatList } from './generate-jobs.js';

export async function createResume(
  seeker: DemoSeeker,
  { latinName, extraSkills = [], highlights }: DemoResume,
): Promise<NewFile> {
  const background = seeker.isFresher
    ? ['EDUCATION', seeker.degree, seeker.college]
    : ['EXPERIENCE', seeker.currentRole, seeker.currentCompany];
  const sections = [
    `${latinName ?? seeker.name}\n${seeker.currentCity} · ${seeker.email}`,
    formatList(background.join('\n'), highlights),
    `SKILLS\n${[...seeker.skills, ...extraSkills].join(', ')}`,
  ];
  return { key: `resumes/${randomUUID()}.pdf`, bytes: await createPdf(sections.join('\n\n'), { size: 'A4' }) };
}
