import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Domain } from '../../api/generated';
import type { Job } from '../../api/job';
import { salaryInputSchema } from '../../lib/salaryInput';
import { mergeTypedSkills } from '../../lib/skillInput';

const jobValuesSchema = z.object({
  title: z.string().trim().min(1, 'Enter the job title.'),
  domain: z.enum(Domain).nullable().pipe(z.enum(Domain, 'Choose a job role.')),
  skills: z.array(z.string()),
  skillText: z.string(),
  cities: z.array(z.string()),
  remote: z.boolean(),
  experience: z.object({ minExpYears: z.number(), maxExpYears: z.number() }),
  salaryMinLpa: salaryInputSchema,
  salaryMaxLpa: salaryInputSchema,
  description: z.string(),
});

type ParsedJobValues = z.output<typeof jobValuesSchema>;
type JobFormOutput = Omit<ParsedJobValues, 'experience' | 'skillText'> & ParsedJobValues['experience'];

/** Zod otherwise skips an object's refinements while one of its fields is invalid. */
const UNCONDITIONAL = { when: () => true };

export const draftJobSchema = jobValuesSchema.transform(toJobFormOutput);

/** Repeats the server's required fields, so that one attempt names all that are missing. */
export const publishedJobSchema = jobValuesSchema
  .refine(({ skills, skillText }) => mergeTypedSkills(skills, skillText).length > 0, {
    ...UNCONDITIONAL,
    path: ['skills'],
    error: 'Add at least one skill.',
  })
  .refine(({ cities, remote }) => cities.length > 0 || remote, {
    ...UNCONDITIONAL,
    path: ['cities'],
    error: 'Choose at least one city, or work from home.',
  })
  .refine(({ description }) => description.trim() !== '', {
    ...UNCONDITIONAL,
    path: ['description'],
    error: 'Describe the role.',
  })
  .transform(toJobFormOutput);

type JobValues = z.input<typeof jobValuesSchema>;

export type JobForm = UseFormReturn<JobValues, unknown, JobFormOutput>;

export function toJobValues(job: Job | undefined): JobValues {
  return {
    title: job?.title ?? '',
    domain: job?.domain ?? null,
    skills: job?.skills ?? [],
    skillText: '',
    cities: job?.cities ?? [],
    remote: job?.remote ?? false,
    experience: { minExpYears: job?.minExpYears ?? 0, maxExpYears: job?.maxExpYears ?? 2 },
    salaryMinLpa: String(job?.salaryMinLpa ?? ''),
    salaryMaxLpa: String(job?.salaryMaxLpa ?? ''),
    description: job?.description ?? '',
  };
}

function toJobFormOutput({ experience, skills, skillText, ...fields }: ParsedJobValues): JobFormOutput {
  return { ...fields, ...experience, skills: mergeTypedSkills(skills, skillText) };
}
