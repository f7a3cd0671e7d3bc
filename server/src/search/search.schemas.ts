import { z } from 'zod';
import { allowNumericString, idSchema, queryBooleanSchema } from '../common/field-schemas.js';
import { pageQuerySchema } from '../common/pagination.js';
import { matchedJobPageSchema } from '../jobs/jobs.schemas.js';
import { jobFilterQuerySchema } from '../matching/job-filter.schemas.js';

const MAX_POSTED_WITHIN_DAYS = 365;

export const feedQuerySchema = jobFilterQuerySchema.extend({
  ...pageQuerySchema.shape,
  excludeApplied: queryBooleanSchema.optional(),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

export const searchQuerySchema = jobFilterQuerySchema.extend({
  ...pageQuerySchema.shape,
  companyId: idSchema.optional(),
  postedWithinDays: allowNumericString(z.int().min(1).max(MAX_POSTED_WITHIN_DAYS)).optional(),
  sortBy: z.enum(['newest', 'match']).default('newest'),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchPageSchema = matchedJobPageSchema
  .extend({
    totalCount: z.int(),
    isTotalCountCapped: z.boolean().describe('True when more than `totalCount` jobs match.'),
    correctedKeyword: z.string().nullable().describe('Set when the results are for a corrected `keyword`.'),
  })
  .meta({ id: 'SearchPage' });
export type SearchPage = z.input<typeof searchPageSchema>;
