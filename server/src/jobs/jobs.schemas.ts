import { z } from 'zod';
import { domainSchema } from '../catalog/catalog.schemas.js';
import { timestampSchema } from '../common/field-schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { companySchema, companySummarySchema } from '../companies/companies.schemas.js';
import { jobStatusEnum } from '../database/tables/index.js';

export const jobStatusSchema = z.enum(jobStatusEnum.enumValues).meta({ id: 'JobStatus' });

export const jobSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    company: companySummarySchema,
    title: z.string(),
    domain: domainSchema,
    skills: z.array(z.string()),
    cities: z.array(z.string()),
    remote: z.boolean(),
    minExpYears: z.int(),
    maxExpYears: z.int(),
    salaryMinLpa: z.number().nullable(),
    salaryMaxLpa: z.number().nullable(),
    description: z.string(),
    status: jobStatusSchema,
    postedAt: timestampSchema.nullable(),
    applicantCount: z.int(),
  })
  .meta({ id: 'Job' });

const scorePartSchema = z.object({ points: z.int(), maxPoints: z.int() }).meta({ id: 'ScorePart' });

/** A job as one seeker sees it. A removed job, or one of a suspended company, has the status `closed`. */
export const matchedJobSchema = jobSchema
  .extend({
    matchScore: z.int(),
    scoreParts: z.object({ skills: scorePartSchema, experience: scorePartSchema, location: scorePartSchema }),
    matchedSkills: z.array(z.string()),
    missingSkills: z.array(z.string()),
    scoreWithOneMoreSkill: z.int().nullable().describe('Null when no skill is missing.'),
    isSaved: z.boolean(),
    applicationId: z.string().nullable(),
  })
  .meta({ id: 'MatchedJob' });
export type MatchedJob = z.input<typeof matchedJobSchema>;

export const matchedJobPageSchema = createPageSchema(matchedJobSchema).meta({ id: 'MatchedJobPage' });
export type MatchedJobPage = z.input<typeof matchedJobPageSchema>;

export const savedJobPageSchema = matchedJobPageSchema.extend({ totalCount: z.int() }).meta({ id: 'SavedJobPage' });
export type SavedJobPage = z.input<typeof savedJobPageSchema>;

const detailFields = { company: companySchema, shareUrl: z.string() };

export const jobDetailResponseSchema = z.union([
  matchedJobSchema.extend({ ...detailFields, isReported: z.boolean() }).meta({ id: 'MatchedJobDetail' }),
  jobSchema
    .extend({ ...detailFields, removed: z.boolean(), removalReason: z.string().nullable() })
    .meta({ id: 'JobDetail' }),
]);
export type JobDetailResponse = z.input<typeof jobDetailResponseSchema>;
