import { gte, type SQL, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../database/tables/index.js';
import {
  buildMatchScore,
  buildSkillPoints,
  countSharedSkills,
  MAX_EXPERIENCE_POINTS,
  MAX_LOCATION_POINTS,
  type SeekerOperands,
} from './match-score.js';

/**
 * Equivalent to `score >= minScore` for open jobs and `minScore` above 30, but reads few rows.
 *
 * Such a job needs at least `minScore - 30` skill points. `JobIndexService` numbers each job's skills, and stores with
 * each one the points of a seeker who has that skill and every later one. That is an upper bound for any seeker whose
 * first shared skill it is, so the job always has a row for one of the seeker's skills that passes the bound.
 */
export function hasScoreAtLeast(seeker: SeekerOperands, minScore: number): SQL {
  const minSkillPoints = minScore - MAX_EXPERIENCE_POINTS - MAX_LOCATION_POINTS;
  const skillPoints = buildSkillPoints(countSharedSkills(seeker, jobSkills.jobSkillIds), jobSkills.jobSkillIds);

  const candidateJobIds = sql`array(
    select ${jobSkills.jobId} from ${jobSkills}
    where ${jobSkills.skillId} = any(${seeker.skillIds})
      and ${gte(jobSkills.maxSkillPoints, minSkillPoints)}
      and ${gte(skillPoints, minSkillPoints)})`;
  return sql`(${jobs.id} = any(${candidateJobIds}) and ${gte(buildMatchScore(seeker), minScore)})`;
}
