import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { Database, type Transaction } from '../database/database.js';
import { bindValue } from '../database/query-helpers.js';
import { jobSkills, skills } from '../database/tables/index.js';
import { TaskHandler } from '../queue/task-definition.js';
import { findCatalogSkill, toCatalogKey } from './catalog.js';
import type { SkillsQuery, SkillSuggestions } from './catalog.schemas.js';
import { findSkillsByPrefix, SKILL_NAMES_BY_DEMAND } from './skill-suggestions.js';

/** Excludes the rows of `skills` that users typed freely, which are never suggested to others. */
export const IS_CATALOG_SKILL: SQL = sql`${skills.key} = any(${bindValue(SKILL_NAMES_BY_DEMAND.map(toCatalogKey), 'text[]')})`;

@Injectable()
export class SkillsService {
  constructor(private readonly database: Database) {}

  async suggestSkills({ query, limit }: SkillsQuery): Promise<SkillSuggestions> {
    const exactMatch = findCatalogSkill(query) ?? null;
    const names = query
      ? findSkillsByPrefix(query)
      : [...(await this.findPopularSkills(limit)), ...SKILL_NAMES_BY_DEMAND];

    const uniqueNames = new Set(exactMatch ? [exactMatch, ...names] : names);
    return { items: [...uniqueNames].slice(0, limit), nextCursor: null, exactMatch };
  }

  /** Returns the id of each canonical name, in the same order, and assigns the ids that are missing. */
  async getOrCreateSkillIds(transaction: Transaction, names: string[]): Promise<number[]> {
    const existingIds = await this.findSkillIds(transaction, names);
    if (existingIds.length === names.length) {
      return existingIds;
    }

    // Sorted, so that concurrent transactions lock new keys in the same order.
    const rows = names
      .map(toCatalogKey)
      .toSorted()
      .map((key) => ({ key }));
    await transaction.insert(skills).values(rows).onConflictDoNothing();
    return this.findSkillIds(transaction, names);
  }

  /** Omits the names that have no id, which no job or profile has used. */
  async findSkillIds(executor: Database | Transaction, names: string[]): Promise<number[]> {
    const keys = names.map(toCatalogKey);
    const rows = await executor.select().from(skills).where(inArray(skills.key, keys));
    return sortBy(rows, [({ key }) => keys.indexOf(key)]).map(({ id }) => id);
  }

  @TaskHandler({
    name: 'refreshSkillJobCounts',
    payloadSchema: z.unknown(),
    workerPool: 'default',
    schedule: { cron: '10 * * * *' },
  })
  async refreshOpenJobCounts(): Promise<void> {
    await this.database
      .update(skills)
      .set({ openJobCount: this.database.$count(jobSkills, eq(jobSkills.skillId, skills.id)) });
  }

  private async findPopularSkills(limit: number): Promise<string[]> {
    const rows = await this.database
      .select({ key: skills.key })
      .from(skills)
      .where(and(gt(skills.openJobCount, 0), IS_CATALOG_SKILL))
      .orderBy(desc(skills.openJobCount), skills.key)
      .limit(limit);
    return rows.flatMap(({ key }) => findCatalogSkill(key) ?? []);
  }
}
