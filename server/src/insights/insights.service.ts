import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { findCatalogSkill } from '../catalog/catalog.js';
import { IS_CATALOG_SKILL } from '../catalog/skills.service.js';
import { Database } from '../database/database.js';
import { applications, companies, jobs, type ProfileRow, skills } from '../database/tables/index.js';
import { compareSkills } from '../jobs/job-rows.js';
import { IS_JOB_LISTED } from '../matching/job-filter.js';
import { bindSeeker, buildMatchScore, STRONG_MATCH_SCORE } from '../matching/match-score.js';
import { canReachScoreWithOneMoreSkill } from '../matching/score-bound.js';
import { computeCompleteness } from '../profiles/completeness.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { ProfileViewsService } from '../profiles/profile-views.service.js';
import type { ApplicationInsight, Insights, SkillRecommendation } from './insights.schemas.js';

const MIN_APPLICANT_COUNT_FOR_PERCENTILE = 5;
const SKILL_RECOMMENDATION_COUNT = 5;

@Injectable()
export class InsightsService {
  constructor(
    private readonly database: Database,
    private readonly profileViewsService: ProfileViewsService,
  ) {}

  async getInsights(seekerId: string): Promise<Insights> {
    const profile = await getProfileRow(this.database, seekerId);
    return {
      ...computeCompleteness(profile),
      ...(await this.profileViewsService.getRecentViews(seekerId)),
      skillRecommendations: await this.recommendSkills(profile),
      applications: await this.compareApplications(profile),
    };
  }

  /** Any one of a job's missing skills adds the same points, so a job that is one skill short counts for each. */
  private async recommendSkills(profile: ProfileRow): Promise<SkillRecommendation[]> {
    const seeker = bindSeeker(profile);
    const isOneSkillShort = and(
      canReachScoreWithOneMoreSkill(seeker, STRONG_MATCH_SCORE),
      gte(buildMatchScore(seeker, 1), STRONG_MATCH_SCORE),
      lt(buildMatchScore(seeker), STRONG_MATCH_SCORE),
    );
    const missingSkills = this.database
      .select({ skillId: sql`unnest(${jobs.skillIds} - ${seeker.skillIds})`.as('skill_id') })
      .from(jobs)
      .where(and(IS_JOB_LISTED, isOneSkillShort))
      .as('missing_skills');

    const rows = await this.database
      .select({ key: skills.key, jobCount: count() })
      .from(missingSkills)
      .innerJoin(skills, eq(skills.id, missingSkills.skillId))
      .where(IS_CATALOG_SKILL)
      .groupBy(skills.key)
      .orderBy(desc(count()), skills.key)
      .limit(SKILL_RECOMMENDATION_COUNT);
    return rows.map(({ key, jobCount }) => ({ skill: findCatalogSkill(key) ?? key, jobCount }));
  }

  private async compareApplications(profile: ProfileRow): Promise<ApplicationInsight[]> {
    const ownApplications = alias(applications, 'own_applications');
    const rows = await this.database
      .select({
        applicationId: ownApplications.id,
        matchScore: ownApplications.matchScore,
        jobTitle: jobs.title,
        companyName: companies.name,
        applicantCount: jobs.applicantCount,
        jobSkills: { skills: jobs.skills, skillIds: jobs.skillIds },
        lowerScoreCount: this.database.$count(
          applications,
          and(eq(applications.jobId, ownApplications.jobId), lt(applications.matchScore, ownApplications.matchScore)),
        ),
      })
      .from(ownApplications)
      .innerJoin(jobs, eq(jobs.id, ownApplications.jobId))
      .innerJoin(companies, eq(companies.id, ownApplications.companyId))
      .where(eq(ownApplications.seekerId, profile.userId))
      .orderBy(desc(ownApplications.createdAt), desc(ownApplications.id));

    return rows.map(({ jobSkills, lowerScoreCount, ...row }) => ({
      ...row,
      percentile: computePercentile(lowerScoreCount, row.applicantCount),
      missingSkills: compareSkills(jobSkills, profile.skillIds).missingSkills,
    }));
  }
}

function computePercentile(lowerScoreCount: number, applicantCount: number): number | null {
  if (applicantCount < MIN_APPLICANT_COUNT_FOR_PERCENTILE) {
    return null;
  }
  return Math.round((100 * lowerScoreCount) / (applicantCount - 1));
}
