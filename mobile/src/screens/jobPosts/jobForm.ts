import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Domain } from '../../api/generated';
import type { Job } from '../../api/job';
import { salaryInputSchema } from '../../lib/salaryInput';
import { mergeTypedSkills } from '../../lib/skillInput';

/** Reads the typed fields. What a job needs to be published is checked by the server. */
export const jobFormSchema = z
  .object({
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
  })
  .transform(({ experience, skills, skillText, ...fields }) => ({
    ...fields,
    ...experience,
    skills: mergeTypedSkills(skills, skillText),
  }));

type JobValues = z.input<typeof jobFormSchema>;

export type JobForm = UseFormReturn<JobValues, unknown, z.output<typeof jobFormSchema>>;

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
