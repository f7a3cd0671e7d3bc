import { z } from 'zod';
import { allowBlank, createMultilineTextSchema, idSchema, timestampSchema } from '../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { companySummarySchema, ownedCompanySchema } from '../companies/companies.schemas.js';
import { moderationActionKindEnum, reportReasonEnum } from '../database/tables/index.js';
import { jobPostSchema } from '../jobs/job-posts.schemas.js';
import { keywordSchema } from '../matching/job-filter.schemas.js';

const MAX_EXPLANATION_LENGTH = 1_000;

const reportReasonSchema = z.enum(reportReasonEnum.enumValues, 'Choose a reason.').meta({ id: 'ReportReason' });

export const reportJobRequestSchema = z
  .object({
    reason: reportReasonSchema,
    details: allowBlank(createMultilineTextSchema('The details', MAX_EXPLANATION_LENGTH)).optional(),
  })
  .meta({ id: 'ReportJobRequest' });
export type ReportJobRequest = z.output<typeof reportJobRequestSchema>;

export const adminCompaniesQuerySchema = pageQuerySchema.extend({ query: keywordSchema.default('') });
export type AdminCompaniesQuery = z.output<typeof adminCompaniesQuerySchema>;

export const adminJobsQuerySchema = adminCompaniesQuerySchema.extend({ companyId: idSchema.optional() });
export type AdminJobsQuery = z.output<typeof adminJobsQuerySchema>;

export const moderateCompanyRequestSchema = z
  .object({ premium: z.boolean(), suspended: z.boolean() })
  .partial()
  .meta({ id: 'ModerateCompanyRequest' });
export type ModerateCompanyRequest = z.output<typeof moderateCompanyRequestSchema>;

export const moderateJobRequestSchema = z
  .object({
    removed: z.boolean(),
    reason: allowBlank(createMultilineTextSchema('The reason', MAX_EXPLANATION_LENGTH)).optional(),
  })
  .meta({ id: 'ModerateJobRequest' });
export type ModerateJobRequest = z.output<typeof moderateJobRequestSchema>;

const jobReportSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    jobTitle: z.string(),
    reason: reportReasonSchema,
    details: z.string().nullable(),
    createdAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'JobReport' });

const moderationActionSchema = z
  .object({
    id: z.int(),
    kind: z.enum(moderationActionKindEnum.enumValues).meta({ id: 'ModerationActionKind' }),
    adminEmail: z.string(),
    jobTitle: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationAction' });

const moderationHistorySchema = z.object({
  reports: z.array(jobReportSchema),
  actions: z.array(moderationActionSchema),
});
export type ModerationHistory = z.input<typeof moderationHistorySchema>;

const adminCompanySchema = ownedCompanySchema
  .omit({ responseRate: true, medianResponseDays: true })
  .extend({
    ownerEmail: z.string().nullable(),
    createdAt: timestampSchema,
    openJobCount: z.int(),
    openReportCount: z.int(),
  })
  .meta({ id: 'AdminCompany' });
export type AdminCompany = z.input<typeof adminCompanySchema>;

export const adminCompanyPageSchema = createPageSchema(adminCompanySchema).meta({ id: 'AdminCompanyPage' });

export const companyReviewSchema = adminCompanySchema
  .extend(moderationHistorySchema.shape)
  .meta({ id: 'CompanyReview' });
export type CompanyReview = z.input<typeof companyReviewSchema>;

const adminJobSchema = jobPostSchema
  .extend({ company: companySummarySchema.extend({ suspended: z.boolean() }), openReportCount: z.int() })
  .meta({ id: 'AdminJob' });
export type AdminJob = z.input<typeof adminJobSchema>;

export const adminJobPageSchema = createPageSchema(adminJobSchema).meta({ id: 'AdminJobPage' });

export const jobReviewSchema = adminJobSchema.extend(moderationHistorySchema.shape).meta({ id: 'JobReview' });
export type JobReview = z.input<typeof jobReviewSchema>;
