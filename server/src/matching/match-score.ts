import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { bindValue } from '../database/query-helpers.js';
import { jobs, type ProfileRow } from '../database/tables/index.js';

export const MAX_SKILL_POINTS = 70;
export const MAX_EXPERIENCE_POINTS = 20;
export const MAX_LOCATION_POINTS = 10;
export const MAX_SCORE = MAX_SKILL_POINTS + MAX_EXPERIENCE_POINTS + MAX_LOCATION_POINTS;
export const STRONG_MATCH_SCORE = 75;
const NEAR_EXPERIENCE_POINTS = 10;
const NEAR_EXPERIENCE_MONTHS = 12;

/** The seeker's side of the score: bound values, or the columns of `profiles`. */
export type SeekerOperands = Record<'skillIds' | 'experienceMonths' | 'preferredCities' | 'remoteOk', SQLWrapper>;

export function bindSeeker(profile: ProfileRow): SeekerOperands {
  return {
    skillIds: bindValue(profile.skillIds, 'integer[]'),
    experienceMonths: bindValue(profile.experienceMonths, 'integer'),
    preferredCities: bindValue(profile.preferredCities, 'text[]'),
    remoteOk: bindValue(profile.remoteOk, 'boolean'),
  };
}

/** The score of a row of `jobs`. `addedSkillCount` gives the score after learning that many of the missing skills. */
export function buildMatchScore(seeker: SeekerOperands, addedSkillCount = 0): SQL<number> {
  const matchedCount = sql`${countSharedSkills(seeker, jobs.skillIds)} + ${addedSkillCount}`;
  const skillPoints = buildSkillPoints(matchedCount, jobs.skillIds);
  return sql`(${skillPoints} + ${buildExperiencePoints(seeker)} + ${buildLocationPoints(seeker)})`;
}

export function countSharedSkills(seeker: SeekerOperands, jobSkillIds: SQLWrapper): SQL<number> {
  return sql`icount(${jobSkillIds} & ${seeker.skillIds})`;
}

/** Adding half the divisor before an integer division rounds half up. Only a draft has no skills. */
export function buildSkillPoints(matchedCount: SQLWrapper, jobSkillIds: SQLWrapper): SQL<number> {
  const requiredCount = sql`greatest(cardinality(${jobSkillIds}), 1)`;
  return sql`((${MAX_SKILL_POINTS} * (${matchedCount}) + ${requiredCount} / 2) / ${requiredCount})`;
}

export function buildExperiencePoints(
  { experienceMonths }: SeekerOperands,
  job: Record<'minExpYears' | 'maxExpYears', SQLWrapper> = jobs,
): SQL<number> {
  const monthsOutsideRange = sql`greatest(
    ${job.minExpYears} * 12 - ${experienceMonths},
    ${experienceMonths} - ${job.maxExpYears} * 12)`;
  return sql`(case
    when ${monthsOutsideRange} <= 0 then ${MAX_EXPERIENCE_POINTS}
    when ${monthsOutsideRange} <= ${NEAR_EXPERIENCE_MONTHS} then ${NEAR_EXPERIENCE_POINTS}
    else 0 end)`;
}

export function buildLocationPoints({ preferredCities, remoteOk }: SeekerOperands): SQL<number> {
  return sql`(case when ${isInLocations(preferredCities, remoteOk)} then ${MAX_LOCATION_POINTS} else 0 end)`;
}

export function isInLocations(cities: SQLWrapper, includesRemote: SQLWrapper): SQL {
  return sql`((${includesRemote} and ${jobs.remote}) or ${jobs.cities} && ${cities})`;
}
