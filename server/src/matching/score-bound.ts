import { or, type SQL, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../database/tables/index.js';
import {
  buildExperiencePoints,
  buildSkillPoints,
  countSharedSkills,
  MAX_EXPERIENCE_POINTS,
  MAX_LOCATION_POINTS,
  MAX_SKILL_POINTS,
  type SeekerOperands,
} from './match-score.js';

const SAMPLE_INDEX_ROW_COUNT = 1_000;
const SAMPLE_JOB_COUNT = 250;
const MIN_BOUNDED_SKILL_COUNT = 4;

/**
 * True for every open job that scores at least `minScore`, and for few others. Undefined when a job could reach
 * `minScore` without a shared skill, because the index cannot find such a job.
 *
 * `JobIndexService` numbers each job's skills, and stores with each one the points of a seeker who has that skill and
 * every later one. That is an upper bound for any seeker whose first shared skill it is, so a job that reaches
 * `minScore` always has a row for one of the seeker's skills that passes the three conditions below. The first selects
 * a range of the index, and the second spares most rows the array intersection of the third.
 */
export function canReachScore(seeker: SeekerOperands, minScore: number): SQL | undefined {
  const minIndexedPoints = minScore - MAX_LOCATION_POINTS;
  const minSkillPoints = minIndexedPoints - MAX_EXPERIENCE_POINTS;
  if (minSkillPoints <= 0) {
    return undefined;
  }

  return sql`${jobs.id} = any(array(
    select ${jobSkills.jobId} from ${jobSkills}
    where ${jobSkills.skillId} = any(${seeker.skillIds})
      and ${jobSkills.maxSkillPoints} >= ${minSkillPoints}
      and ${jobSkills.maxSkillPoints} + ${buildExperiencePoints(seeker, jobSkills)} >= ${minIndexedPoints}
      and ${buildIndexedPoints(seeker)} >= ${minIndexedPoints}))`;
}

/**
 * Like `canReachScore`, for the score after learning one more skill. For a job with four or more skills, that adds at
 * most a quarter of the skill points. Jobs with fewer skills are rare, and are all included.
 */
export function canReachScoreWithOneMoreSkill(seeker: SeekerOperands, minScore: number): SQL | undefined {
  const scoreBound = canReachScore(seeker, minScore - Math.ceil(MAX_SKILL_POINTS / MIN_BOUNDED_SKILL_COUNT));
  return scoreBound && or(scoreBound, sql`cardinality(${jobs.skillIds}) < ${MIN_BOUNDED_SKILL_COUNT}`);
}

/**
 * Selects a fixed number of jobs that probably score high, but not above `maxScore`. The choice of jobs affects only
 * the speed of the feed, never its result.
 */
export function isInScoreSample(seeker: SeekerOperands, maxScore: number): SQL {
  return sql`${jobs.id} = any(array(
    select sample.job_id
    from unnest(${seeker.skillIds}) as seeker_skill_id, lateral (
      select ${jobSkills.jobId}, ${buildIndexedPoints(seeker)} as points from ${jobSkills}
      where ${jobSkills.skillId} = seeker_skill_id
      order by ${jobSkills.maxSkillPoints} desc
      limit ${SAMPLE_INDEX_ROW_COUNT} / greatest(cardinality(${seeker.skillIds}), 1)
    ) as sample
    where sample.points <= ${maxScore}
    order by sample.points desc
    limit ${SAMPLE_JOB_COUNT}))`;
}

/** The skill and experience points of the job of a `job_skills` row. */
function buildIndexedPoints(seeker: SeekerOperands): SQL {
  const skillPoints = buildSkillPoints(countSharedSkills(seeker, jobSkills.jobSkillIds), jobSkills.jobSkillIds);
  return sql`(${skillPoints} + ${buildExperiencePoints(seeker, jobSkills)})`;
}
