import { Injectable } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';
import { splitWords } from '../catalog/tokenizer.js';
import type { Transaction } from '../database/database.js';
import { bindValue } from '../database/query-helpers.js';
import { type CompanyRow, type JobRow, jobs, jobSkills, searchTerms, skills } from '../database/tables/index.js';
import { buildSkillPoints } from './match-score.js';
import { buildSearchVector, getSummaryText } from './text-search.js';

/** Maintains the rows that are derived from jobs for the feed and for search. */
@Injectable()
export class JobIndexService {
  /** Call it in the transaction that wrote `job`. */
  async indexJob(transaction: Transaction, job: JobRow, companyName: string): Promise<void> {
    await transaction.delete(jobSkills).where(eq(jobSkills.jobId, job.id));
    if (job.status === 'open') {
      await this.insertJobSkills(transaction, eq(jobs.id, job.id));
      await this.insertSearchTerms(transaction, getSummaryText(job, companyName));
    }
  }

  /** The company's name is part of each of its jobs' search vectors. */
  async reindexCompanyName(transaction: Transaction, company: CompanyRow): Promise<void> {
    const companyJobs = await transaction.select().from(jobs).where(eq(jobs.companyId, company.id));
    for (const job of companyJobs) {
      await transaction
        .update(jobs)
        .set({ searchVector: buildSearchVector(job, company.name) })
        .where(eq(jobs.id, job.id));
    }
    await this.insertSearchTerms(transaction, company.name);
  }

  /**
   * Stores the upper bounds that `canReachScore` reads. Any order of a job's skills gives exact results; with the
   * rarest first, the many rows of a common skill have low bounds and are not read.
   */
  async insertJobSkills(transaction: Transaction, jobCondition: SQL): Promise<void> {
    const thisAndLaterSkillCount = sql`row_number() over (
      partition by ${jobs.id} order by ${skills.openJobCount} desc, ${skills.id})`;

    await transaction.insert(jobSkills).select(
      transaction
        .select({
          jobId: jobs.id,
          skillId: skills.id,
          maxSkillPoints: buildSkillPoints(thisAndLaterSkillCount, jobs.skillIds).as('max_skill_points'),
          minExpYears: jobs.minExpYears,
          maxExpYears: jobs.maxExpYears,
          jobSkillIds: jobs.skillIds,
        })
        .from(jobs)
        .innerJoin(skills, sql`${skills.id} = any(${jobs.skillIds})`)
        .where(jobCondition),
    );
  }

  async insertSearchTerms(transaction: Transaction, text: string): Promise<void> {
    // Sorted, so that concurrent transactions lock new terms in the same order.
    const terms = [...new Set(splitWords(text))].toSorted();
    await transaction
      .insert(searchTerms)
      .select(sql`select unnest(${bindValue(terms, 'text[]')})`)
      .onConflictDoNothing();
  }
}
