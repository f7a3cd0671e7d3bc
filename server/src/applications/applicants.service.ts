import { Injectable, NotFoundException } from '@nestjs/common';
import { and, count, desc, eq, gte, inArray, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { SkillsService } from '../catalog/skills.service.js';
import { createPage, type Cursor, isNewerThanCursor } from '../common/pagination.js';
import { assertNotSuspended } from '../companies/company-rows.js';
import { Database } from '../database/database.js';
import { bindValue, getSingleRow } from '../database/query-helpers.js';
import {
  type ApplicationRow,
  applications,
  companies,
  type JobRow,
  jobs,
  type ProfileRow,
  profiles,
  type UserRow,
  users,
} from '../database/tables/index.js';
import { getImageUrl } from '../files/images.js';
import { compareSkills, JOB_NOT_FOUND_MESSAGE } from '../jobs/job-rows.js';
import { assertExperienceRange } from '../matching/job-filter.schemas.js';
import { IS_PROFILE_SHARED } from '../profiles/profile-rows.js';
import { ProfileViewsService } from '../profiles/profile-views.service.js';
import { ResumeLinksService } from '../profiles/resume-links.service.js';
import type {
  Applicant,
  ApplicantDetail,
  ApplicantFilter,
  ApplicantPage,
  ApplicantsQuery,
} from './applicants.schemas.js';
import { ApplicationStatusService } from './application-status.service.js';
import { getAllowedStatuses } from './status-transitions.js';

type JobSkills = Pick<JobRow, 'skills' | 'skillIds'>;
type ApplicantRow = ApplicationRow & Applicant & { profile: ProfileRow | null };

/** The applications to a recruiter's jobs. */
@Injectable()
export class ApplicantsService {
  constructor(
    private readonly applicationStatusService: ApplicationStatusService,
    private readonly database: Database,
    private readonly profileViewsService: ProfileViewsService,
    private readonly resumeLinksService: ResumeLinksService,
    private readonly skillsService: SkillsService,
  ) {}

  async listApplicants(
    recruiterId: string,
    jobId: string,
    { status, cursor, limit, ...filter }: ApplicantsQuery,
  ): Promise<ApplicantPage> {
    const job = await this.getOwnedJobSkills(recruiterId, jobId);
    const condition = await this.buildCondition(jobId, filter);

    const pageCondition = and(condition, status && eq(applications.status, status), cursor && isAfterApplicant(cursor));
    const rows = await this.findApplicants(job, pageCondition, limit + 1);
    const statusCounts = await this.database
      .select({ status: applications.status, count: count() })
      .from(applications)
      .leftJoin(profiles, IS_PROFILE_SHARED)
      .where(condition)
      .groupBy(applications.status)
      .orderBy(applications.status);

    return {
      ...createPage(rows, limit, (row) => ({ rank: row.matchScore, time: row.createdAt, id: row.id })),
      statusCounts,
    };
  }

  async listAllApplicants(
    recruiterId: string,
    jobId: string,
    { status, ...filter }: ApplicantFilter,
  ): Promise<Applicant[]> {
    const job = await this.getOwnedJobSkills(recruiterId, jobId);
    const condition = await this.buildCondition(jobId, filter);
    return this.findApplicants(job, and(condition, status && eq(applications.status, status)));
  }

  /** Records the profile view, and sets `viewed` if the application is still `applied`. */
  async viewApplicant(recruiter: UserRow, applicationId: string): Promise<ApplicantDetail> {
    const { jobId } = await this.database.transaction(async (transaction) => {
      const rows = await this.applicationStatusService.lockOwnedApplications(transaction, recruiter, [applicationId]);
      await this.applicationStatusService.recordAllowedChanges(transaction, rows, 'recruiter', { status: 'viewed' });

      const application = getSingleRow(rows);
      if (application.seekerId && application.status !== 'withdrawn') {
        await this.profileViewsService.recordView(transaction, application.seekerId, application.companyId);
      }
      return application;
    });

    const job = await this.getOwnedJobSkills(recruiter.id, jobId);
    const { profile, ...application } = getSingleRow(
      await this.findApplicants(job, eq(applications.id, applicationId)),
    );
    return {
      ...getSingleRow(await this.applicationStatusService.addState([application], 'recruiter')),
      profile: profile && {
        ...profile,
        resumeUrl: await this.resumeLinksService.createResumeUrl(profile, recruiter.id),
      },
    };
  }

  private async getOwnedJobSkills(recruiterId: string, jobId: string): Promise<JobSkills> {
    const [job] = await this.database
      .select({ skills: jobs.skills, skillIds: jobs.skillIds, company: companies })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(and(eq(jobs.id, jobId), eq(companies.ownerUserId, recruiterId)));
    if (!job) {
      throw new NotFoundException(JOB_NOT_FOUND_MESSAGE);
    }
    assertNotSuspended(job.company);
    return job;
  }

  /** A hidden profile joins as nulls, so it matches no filter and the result reveals nothing about it. */
  private async buildCondition(jobId: string, filter: Omit<ApplicantFilter, 'status'>): Promise<SQL | undefined> {
    assertExperienceRange(filter);
    const { skills, cities, minExpYears, maxExpYears, maxNoticePeriodDays } = filter;
    const skillIds = skills && (await this.skillsService.findSkillIds(this.database, skills));

    return and(
      eq(applications.jobId, jobId),
      skillIds && sql`${profiles.skillIds} && ${bindValue(skillIds, 'integer[]')}`,
      cities && inArray(profiles.currentCity, cities),
      minExpYears === undefined ? undefined : gte(profiles.experienceMonths, minExpYears * 12),
      maxExpYears === undefined ? undefined : lte(profiles.experienceMonths, maxExpYears * 12),
      maxNoticePeriodDays === undefined ? undefined : hasNoticePeriodAtMost(maxNoticePeriodDays),
    );
  }

  /** Among equal scores, the earliest applicant comes first. */
  private async findApplicants(job: JobSkills, condition: SQL | undefined, limit?: number): Promise<ApplicantRow[]> {
    const query = this.database
      .select({ application: applications, profile: profiles, email: sql<string>`${users.email}` })
      .from(applications)
      .leftJoin(profiles, IS_PROFILE_SHARED)
      .leftJoin(users, eq(users.id, profiles.userId))
      .where(condition)
      .orderBy(desc(applications.matchScore), applications.createdAt, applications.id);
    const rows = await (limit === undefined ? query : query.limit(limit));

    return rows.map(({ application, profile, email }) => ({
      ...application,
      allowedStatuses: getAllowedStatuses(application, 'recruiter'),
      profile: profile && {
        ...profile,
        ...compareSkills(job, profile.skillIds),
        email,
        photoUrl: getImageUrl(profile.photoKey),
      },
    }));
  }
}

/** A fresher has no notice period to serve. */
function hasNoticePeriodAtMost(maxDays: number): SQL | undefined {
  return or(eq(profiles.isFresher, true), lte(profiles.noticePeriodDays, maxDays));
}

function isAfterApplicant(cursor: Cursor): SQL | undefined {
  const isNewer = isNewerThanCursor({ time: applications.createdAt, id: applications.id }, cursor);
  return and(lte(applications.matchScore, cursor.rank), or(lt(applications.matchScore, cursor.rank), isNewer));
}
