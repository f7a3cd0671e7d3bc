import { Injectable } from '@nestjs/common';
import { and, desc, type SQL, sql } from 'drizzle-orm';
import { SkillsService } from '../catalog/skills.service.js';
import { createPage, type Cursor, isAfterCursor, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { jobs } from '../database/tables/index.js';
import { bindFilter, buildFilterCondition, IS_JOB_LISTED } from '../matching/job-filter.js';
import { assertExperienceRange, type JobFilter } from '../matching/job-filter.schemas.js';
import { buildMatchScore, MAX_SCORE, type SeekerOperands } from '../matching/match-score.js';
import { canReachScore, isInScoreSample } from '../matching/score-bound.js';

/** `jobs.postedAt`, typed as not null because every listed job has it. */
const POSTED_AT = sql`${jobs.postedAt}`.mapWith(jobs.postedAt);

/** Selects one page of job ids for the feed or a search. */
@Injectable()
export class JobRankingService {
  constructor(
    private readonly database: Database,
    private readonly skillsService: SkillsService,
  ) {}

  /** Returns the condition for the listed jobs that match `filter`. */
  async buildCondition(filter: JobFilter): Promise<SQL | undefined> {
    assertExperienceRange(filter);
    const skillIds = filter.skills?.length ? await this.skillsService.findSkillIds(this.database, filter.skills) : null;
    return and(IS_JOB_LISTED, buildFilterCondition(bindFilter(filter, skillIds)));
  }

  /** The CTE hides `limit` from the planner, which would otherwise expect early matches from a sequential scan. */
  async findUnorderedIds(condition: SQL | undefined, limit: number): Promise<string[]> {
    const matches = this.database.select({ id: jobs.id }).from(jobs).where(condition);
    const { rows } = await this.database.execute<{ id: string }>(
      sql`with matches as materialized ${matches} select id from matches limit ${limit}`,
    );
    return rows.map(({ id }) => id);
  }

  async findNewest(condition: SQL | undefined, { cursor, limit }: PageQuery): Promise<Page<string>> {
    const sortKey = { time: POSTED_AT, id: jobs.id };
    const rows = await this.database
      .select(sortKey)
      .from(jobs)
      .where(and(condition, isAfterCursor(sortKey, cursor)))
      .orderBy(desc(sortKey.time), desc(sortKey.id))
      .limit(limit + 1);
    return createIdPage(rows, limit);
  }

  /**
   * Returns the same page as `scanByScore`, without scoring every job. If a sample of the jobs fills the page, the
   * true page cannot end on a lower score than the sample's does, so only jobs that can reach that score are read.
   */
  async findBestMatches(
    seeker: SeekerOperands,
    condition: SQL | undefined,
    pageQuery: PageQuery,
  ): Promise<Page<string>> {
    const isInSample = isInScoreSample(seeker, pageQuery.cursor?.rank ?? MAX_SCORE);
    const sampleRows = await this.selectByScore(seeker, and(condition, isInSample), pageQuery);
    // The row after the page counts too, because it decides whether there is a next page.
    const minScore = sampleRows[pageQuery.limit]?.rank ?? 0;
    const scoreBound = canReachScore(seeker, minScore);
    if (scoreBound) {
      const page = await this.scanByScore(seeker, and(condition, scoreBound), pageQuery);
      // The page is full, unless a job of the sample has changed or closed since the first query.
      if (page.nextCursor) {
        return page;
      }
    }
    return this.scanByScore(seeker, condition, pageQuery);
  }

  /** Scores every job that satisfies `condition`. */
  async scanByScore(seeker: SeekerOperands, condition: SQL | undefined, pageQuery: PageQuery): Promise<Page<string>> {
    return createIdPage(await this.selectByScore(seeker, condition, pageQuery), pageQuery.limit);
  }

  private selectByScore(
    seeker: SeekerOperands,
    condition: SQL | undefined,
    { cursor, limit }: PageQuery,
  ): Promise<Cursor[]> {
    const sortKey = { rank: buildMatchScore(seeker), time: POSTED_AT, id: jobs.id };
    return this.database
      .select({ ...sortKey, rank: sortKey.rank.as('match_score') })
      .from(jobs)
      .where(and(condition, isAfterCursor(sortKey, cursor)))
      .orderBy((row) => [desc(row.rank), desc(row.time), desc(row.id)])
      .limit(limit + 1);
  }
}

function createIdPage(sortKeys: Omit<Cursor, 'rank'>[], limit: number): Page<string> {
  const { items, nextCursor } = createPage(sortKeys, limit, (sortKey) => sortKey);
  return { items: items.map(({ id }) => id), nextCursor };
}
