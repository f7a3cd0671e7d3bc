import { z } from 'zod';
import { allowBlank, createMultilineTextSchema, idSchema, timestampSchema } from '../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { applicationStatusEnum } from '../database/tables/index.js';
import { matchedJobSchema } from '../jobs/jobs.schemas.js';

const MAX_MESSAGE_LENGTH = 1_000;
const MAX_BULK_CHANGE_COUNT = 100;

export const applicationStatusSchema = z.enum(applicationStatusEnum.enumValues).meta({ id: 'ApplicationStatus' });

const historyEntrySchema = z
  .object({ status: applicationStatusSchema, at: timestampSchema, message: z.string().nullable() })
  .meta({ id: 'HistoryEntry' });

/** The part of an application that both the seeker and the recruiter see. */
export const applicationStateSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    status: applicationStatusSchema,
    allowedStatuses: z.array(applicationStatusSchema).describe('The statuses that the caller may set next.'),
    matchScore: z.int().describe('The score at the time of applying.'),
    history: z.array(historyEntrySchema),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
  })
  .meta({ id: 'ApplicationState' });
export type ApplicationState = z.input<typeof applicationStateSchema>;

export const applicationSchema = applicationStateSchema
  .extend({
    seekerId: z.string(),
    job: matchedJobSchema,
    note: z.string().nullable(),
    isStale: z.boolean().describe('True when an active application has not changed for 14 days.'),
  })
  .meta({ id: 'Application' });
export type Application = z.input<typeof applicationSchema>;

export const applicationsQuerySchema = pageQuerySchema.extend({
  stage: z.enum(['active', 'offers', 'closed']).optional(),
});
export type ApplicationsQuery = z.output<typeof applicationsQuerySchema>;

export const applicationPageSchema = createPageSchema(applicationSchema)
  .extend({ stageCounts: z.object({ all: z.int(), active: z.int(), offers: z.int(), closed: z.int() }) })
  .meta({ id: 'ApplicationPage' });
export type ApplicationPage = z.input<typeof applicationPageSchema>;

export const saveNoteRequestSchema = z
  .object({ note: allowBlank(createMultilineTextSchema('The note', MAX_MESSAGE_LENGTH)) })
  .meta({ id: 'SaveNoteRequest' });
export type SaveNoteRequest = z.output<typeof saveNoteRequestSchema>;

export const statusChangeRequestSchema = z
  .object({
    status: applicationStatusSchema,
    message: allowBlank(createMultilineTextSchema('The message', MAX_MESSAGE_LENGTH)).optional(),
  })
  .meta({ id: 'StatusChangeRequest' });
export type StatusChangeRequest = z.output<typeof statusChangeRequestSchema>;

export const bulkStatusChangeRequestSchema = statusChangeRequestSchema
  .extend({
    applicationIds: z
      .array(idSchema, `Select 1 to ${MAX_BULK_CHANGE_COUNT} applicants at a time.`)
      .min(1)
      .max(MAX_BULK_CHANGE_COUNT),
  })
  .meta({ id: 'BulkStatusChangeRequest' });
export type BulkStatusChangeRequest = z.output<typeof bulkStatusChangeRequestSchema>;

export const bulkStatusChangeResultSchema = z
  .object({ changedCount: z.int(), unchangedCount: z.int() })
  .meta({ id: 'BulkStatusChangeResult' });
export type BulkStatusChangeResult = z.input<typeof bulkStatusChangeResultSchema>;
