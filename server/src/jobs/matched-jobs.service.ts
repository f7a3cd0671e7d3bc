import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { addLogoUrl } from '../companies/company-rows.js';
import { Database } from '../database/database.js';
import { applications, companies, jobs, type ProfileRow, savedJobs } from '../database/tables/index.js';
import { IS_JOB_LISTED } from '../matching/job-filter.js';
import {
  bindSeeker,
  buildExperiencePoints,
  buildLocationPoints,
  buildMatchScore,
  MAX_EXPERIENCE_POINTS,
  MAX_LOCATION_POINTS,
  MAX_SKILL_POINTS,
} from '../matching/match-score.js';
import { compareSkills, JOB_COLUMNS } from './job-rows.js';
import type { MatchedJob } from './jobs.schemas.js';

/** Every list of a seeker's jobs first selects ids, then loads them here, so that a job looks the same in each. */
@Injectable()
export class MatchedJobsService {
  constructor(private readonly database: Database) {}

  /** Returns the jobs in the order of `jobIds`. */
  async loadMatchedJobs(profile: ProfileRow, jobIds: string[]): Promise<MatchedJob[]> {
    if (jobIds.length === 0) {
      return [];
    }

    const seeker = bindSeeker(profile);
    const rows = await this.database
      .select({
        job: JOB_COLUMNS,
        company: companies,
        isListed: IS_JOB_LISTED,
        matchScore: buildMatchScore(seeker),
        scoreWithOneMoreSkill: buildMatchScore(seeker, 1),
        experiencePoints: buildExperiencePoints(seeker),
        locationPoints: buildLocationPoints(seeker),
        savedAt: savedJobs.savedAt,
        applicationId: applications.id,
      })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .leftJoin(savedJobs, and(eq(savedJobs.seekerId, profile.userId), eq(savedJobs.jobId, jobs.id)))
      .leftJoin(applications, and(eq(applications.seekerId, profile.userId), eq(applications.jobId, jobs.id)))
      .where(inArray(jobs.id, jobIds));

    const matchedJobs = rows.map(({ job, matchScore, experiencePoints, locationPoints, ...row }): MatchedJob => {
      const { matchedSkills, missingSkills } = compareSkills(job, profile.skillIds);
      return {
        ...job,
        status: row.isListed ? 'open' : 'closed',
        company: addLogoUrl(row.company),
        matchScore,
        scoreParts: {
          skills: { points: matchScore - experiencePoints - locationPoints, maxPoints: MAX_SKILL_POINTS },
          experience: { points: experiencePoints, maxPoints: MAX_EXPERIENCE_POINTS },
          location: { points: locationPoints, maxPoints: MAX_LOCATION_POINTS },
        },
        matchedSkills,
        missingSkills,
        scoreWithOneMoreSkill: missingSkills.length > 0 ? row.scoreWithOneMoreSkill : null,
        isSaved: row.savedAt !== null,
        applicationId: row.applicationId,
      };
    });
    return sortBy(matchedJobs, [({ id }) => jobIds.indexOf(id)]);
  }
}
