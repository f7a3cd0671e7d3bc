import { z } from 'zod';
import { profileSchema } from '../profiles/profiles.schemas.js';

const skillRecommendationSchema = z
  .object({ skill: z.string(), jobCount: z.int().describe('The open jobs that this skill would make strong matches.') })
  .meta({ id: 'SkillRecommendation' });
export type SkillRecommendation = z.input<typeof skillRecommendationSchema>;

const applicationInsightSchema = z
  .object({
    applicationId: z.string(),
    jobTitle: z.string(),
    companyName: z.string(),
    applicantCount: z.int(),
    matchScore: z.int(),
    percentile: z.int().nullable().describe('Null when the job has too few applicants.'),
    missingSkills: z.array(z.string()),
  })
  .meta({ id: 'ApplicationInsight' });
export type ApplicationInsight = z.input<typeof applicationInsightSchema>;

export const insightsSchema = profileSchema
  .pick({ completeness: true, missingParts: true, views30d: true })
  .extend({
    viewsByDay: z.array(z.object({ date: z.string().meta({ format: 'date' }), viewCount: z.int() })),
    skillRecommendations: z.array(skillRecommendationSchema),
    applications: z.array(applicationInsightSchema),
  })
  .meta({ id: 'Insights' });
export type Insights = z.input<typeof insightsSchema>;
