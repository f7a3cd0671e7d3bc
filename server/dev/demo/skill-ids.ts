import { uniq } from 'es-toolkit';
import { SkillsService } from '../../src/catalog/skills.service.js';
import type { SeedContext } from './seed-context.js';

/** Resolves the skills of all `rows` in one call. */
export async function addSkillIds<Row extends { skills: string[] }>(
  { application, transaction }: SeedContext,
  rows: Row[],
): Promise<(Row & { skillIds: number[] })[]> {
  const names = uniq(rows.flatMap(({ skills }) => skills));
  const ids = await application.get(SkillsService).getOrCreateSkillIds(transaction, names);
  return rows.map((row) => ({ ...row, skillIds: row.skills.flatMap((name) => ids[names.indexOf(name)] ?? []) }));
}
