import { z } from 'zod';
import { allowNumericString } from '../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { jobFilterQuerySchema } from '../matching/job-filter.schemas.js';
import { noticePeriodDaysSchema, sharedProfileSchema } from '../profiles/profiles.schemas.js';
import { applicationStateSchema, applicationStatusSchema } from './applications.schemas.js';

export const applicantFilterSchema = jobFilterQuerySchema
  .pick({ skills: true, cities: true, minExpYears: true, maxExpYears: true })
  .extend({
    status: applicationStatusSchema.optional(),
    maxNoticePeriodDays: allowNumericString(noticePeriodDaysSchema).optional(),
  });
export type ApplicantFilter = z.output<typeof applicantFilterSchema>;

export const applicantsQuerySchema = applicantFilterSchema.extend(pageQuerySchema.shape);
export type ApplicantsQuery = z.output<typeof applicantsQuerySchema>;

const applicantProfileSchema = sharedProfileSchema
  .extend({ email: z.string(), matchedSkills: z.array(z.string()), missingSkills: z.array(z.string()) })
  .meta({ id: 'ApplicantProfile' });

const applicantSchema = applicationStateSchema
  .omit({ history: true })
  .extend({ profile: applicantProfileSchema.nullable().describe('Null after a withdrawal or an account deletion.') })
  .meta({ id: 'Applicant' });
export type Applicant = z.input<typeof applicantSchema>;

export const applicantDetailSchema = applicationStateSchema
  .extend({ profile: applicantProfileSchema.extend({ resumeUrl: z.string().nullable() }).nullable() })
  .meta({ id: 'ApplicantDetail' });
export type ApplicantDetail = z.input<typeof applicantDetailSchema>;

export const applicantPageSchema = createPageSchema(applicantSchema)
  .extend({
    statusCounts: z
      .array(z.object({ status: applicationStatusSchema, count: z.int() }))
      .describe('The counts under every filter except `status`. Statuses without applicants are left out.'),
  })
  .meta({ id: 'ApplicantPage' });
export type ApplicantPage = z.input<typeof applicantPageSchema>;
