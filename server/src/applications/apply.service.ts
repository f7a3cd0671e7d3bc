import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { applicationEvents, applications, jobs, type ProfileRow } from '../database/tables/index.js';
import { JOB_NOT_FOUND_MESSAGE } from '../jobs/job-rows.js';
import { IS_JOB_LISTED } from '../matching/job-filter.js';
import { bindSeeker, buildMatchScore } from '../matching/match-score.js';
import { lockProfileRow } from '../profiles/profile-rows.js';

@Injectable()
export class ApplyService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** Returns the id of the new application. */
  async applyToJob(seekerId: string, jobId: string): Promise<string> {
    return this.database.transaction(async (transaction) => {
      const profile = await lockProfileRow(transaction, seekerId);
      const [job] = await transaction
        .select({
          companyId: jobs.companyId,
          applicantCount: jobs.applicantCount,
          isListed: IS_JOB_LISTED,
          matchScore: buildMatchScore(bindSeeker(profile)),
        })
        .from(jobs)
        .where(eq(jobs.id, jobId))
        .for('no key update');
      if (!job) {
        throw new NotFoundException(JOB_NOT_FOUND_MESSAGE);
      }

      // Inserted before the other checks, so that "Already applied" takes precedence over their refusals.
      const { companyId, matchScore } = job;
      const now = this.clock.now();
      const [application] = await transaction
        .insert(applications)
        .values({ jobId, companyId, seekerId, matchScore, status: 'applied', createdAt: now, statusChangedAt: now })
        .onConflictDoNothing()
        .returning();
      if (!application) {
        throw new ConflictException('Already applied');
      }
      assertMayApply(profile, job.isListed);

      await transaction.insert(applicationEvents).values({ applicationId: application.id, status: 'applied', at: now });
      await transaction
        .update(jobs)
        .set({ applicantCount: job.applicantCount + 1 })
        .where(eq(jobs.id, jobId));
      return application.id;
    });
  }
}

function assertMayApply(profile: ProfileRow, isJobListed: boolean): void {
  if (!isJobListed) {
    throw new ConflictException('This job is no longer taking applications.');
  }
  if (!profile.onboardingCompletedAt) {
    throw new ConflictException('Finish your profile to apply.');
  }
  if (!profile.resumeKey) {
    throw new ConflictException('Add your résumé to apply.');
  }
}
