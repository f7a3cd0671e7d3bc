import { z } from 'zod';
import { createCityListSchema, domainSchema, skillListSchema } from '../catalog/catalog.schemas.js';
import {
  createMultilineTextSchema,
  createNameSchema,
  createTextSchema,
  experienceYearsSchema,
  salaryLpaSchema,
  timestampSchema,
} from '../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { jobSchema, jobStatusSchema } from './jobs.schemas.js';

const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 100;
const MAX_CITY_COUNT = 15;
const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_IDEMPOTENCY_KEY_LENGTH = 100;

const jobFieldsSchema = z.object({
  title: createNameSchema('The job title', MAX_TITLE_LENGTH).min(
    MIN_TITLE_LENGTH,
    `The job title needs at least ${MIN_TITLE_LENGTH} characters.`,
  ),
  domain: domainSchema,
  skills: skillListSchema,
  cities: createCityListSchema(MAX_CITY_COUNT),
  remote: z.boolean(),
  minExpYears: experienceYearsSchema,
  maxExpYears: experienceYearsSchema,
  salaryMinLpa: salaryLpaSchema.nullable(),
  salaryMaxLpa: salaryLpaSchema.nullable(),
  description: createMultilineTextSchema('The description', MAX_DESCRIPTION_LENGTH),
  status: jobStatusSchema,
});
export type JobFields = z.output<typeof jobFieldsSchema>;

const { shape } = jobFieldsSchema;
export const createJobRequestSchema = jobFieldsSchema
  .extend({
    skills: shape.skills.default([]),
    cities: shape.cities.default([]),
    remote: shape.remote.default(false),
    salaryMinLpa: shape.salaryMinLpa.default(null),
    salaryMaxLpa: shape.salaryMaxLpa.default(null),
    description: shape.description.default(''),
    status: shape.status.default('open'),
    idempotencyKey: createTextSchema('The idempotency key', MAX_IDEMPOTENCY_KEY_LENGTH)
      .optional()
      .describe('A request that repeats a key updates the job that the first one created.'),
  })
  .meta({ id: 'CreateJobRequest' });
export type CreateJobRequest = z.output<typeof createJobRequestSchema>;

export const updateJobRequestSchema = jobFieldsSchema.partial().meta({ id: 'UpdateJobRequest' });

/** A job as its recruiter and the admins see it. */
export const jobPostSchema = jobSchema
  .extend({ createdAt: timestampSchema, removed: z.boolean(), removalReason: z.string().nullable() })
  .meta({ id: 'JobPost' });
export type JobPost = z.input<typeof jobPostSchema>;

export const companyJobsQuerySchema = pageQuerySchema.extend({ status: jobStatusSchema.optional() });
export type CompanyJobsQuery = z.output<typeof companyJobsQuerySchema>;

const companyJobSchema = jobPostSchema
  .extend({ newCount: z.int(), shortlistedCount: z.int() })
  .meta({ id: 'CompanyJob' });

export const companyJobPageSchema = createPageSchema(companyJobSchema)
  .extend({ statusCounts: z.object({ open: z.int(), draft: z.int(), closed: z.int() }) })
  .meta({ id: 'CompanyJobPage' });
export type CompanyJobPage = z.input<typeof companyJobPageSchema>;
