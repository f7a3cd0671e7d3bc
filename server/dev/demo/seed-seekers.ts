import { randomUUID } from 'node:crypto';
import { profiles, users } from '../../src/database/tables/index.js';
import { ONBOARDING_STEP_COUNT } from '../../src/profiles/profiles.schemas.js';
import type { DemoSeeker } from './accounts.data.js';
import { createResume } from './create-resume.js';
import { getPastDate, type SeedContext } from './seed-context.js';
import { addSkillIds } from './skill-ids.js';

/** Greater than the age of every job, so that no application precedes its account. */
const MIN_ACCOUNT_AGE_DAYS = 75;
const MAX_ACCOUNT_AGE_DAYS = 150;

export interface SeededSeeker extends DemoSeeker {
  userId: string;
  role: 'seeker';
  createdAt: Date;
}

export async function seedSeekers(context: SeedContext, demoSeekers: readonly DemoSeeker[]): Promise<SeededSeeker[]> {
  const seekers = await Promise.all(demoSeekers.map((seeker) => buildSeeker(context, seeker)));
  await context.transaction.insert(users).values(seekers.map((seeker) => ({ ...seeker, id: seeker.userId })));
  await context.transaction.insert(profiles).values(await addSkillIds(context, seekers));
  return seekers;
}

async function buildSeeker(context: SeedContext, demoSeeker: DemoSeeker): Promise<SeededSeeker> {
  const createdAt = getPastDate(context, context.random.getFloat(MIN_ACCOUNT_AGE_DAYS, MAX_ACCOUNT_AGE_DAYS));
  const seeker: SeededSeeker = {
    ...demoSeeker,
    userId: randomUUID(),
    role: 'seeker',
    createdAt,
    graduationYear: demoSeeker.isFresher ? context.now.getFullYear() : null,
    onboardingStep: ONBOARDING_STEP_COUNT,
    onboardingCompletedAt: createdAt,
  };
  if (!seeker.resume) {
    return seeker;
  }

  const file = await createResume(seeker, seeker.resume);
  context.files.push(file);
  return {
    ...seeker,
    resumeKey: file.key,
    resumeFileName: file.fileName,
    resumeSkills: file.skills,
    resumeUploadedAt: createdAt,
  };
}
