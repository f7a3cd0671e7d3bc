import { createResumeFile, type ResumeFile } from '../../src/profiles/resume-files.js';
import { createPdf } from '../create-pdf.js';
import type { DemoResume, DemoSeeker } from './accounts.data.js';
import { formatList } from './generate-jobs.js';

export async function createResume(
  seeker: DemoSeeker,
  { latinName, extraSkills = [], highlights }: DemoResume,
): Promise<ResumeFile> {
  const background = seeker.isFresher
    ? ['EDUCATION', seeker.degree, seeker.college]
    : ['EXPERIENCE', seeker.currentRole, seeker.currentCompany];
  const sections = [
    `${latinName ?? seeker.name}\n${seeker.currentCity} · ${seeker.email}`,
    formatList(background.join('\n'), highlights),
    `SKILLS\n${[...seeker.skills, ...extraSkills].join(', ')}`,
  ];
  const text = sections.join('\n\n');
  return createResumeFile(seeker.name.replaceAll(' ', '_'), await createPdf(text, { size: 'A4' }), text);
}
