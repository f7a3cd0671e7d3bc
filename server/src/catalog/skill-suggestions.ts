import { SKILL_ENTRIES, toCatalogKey } from './catalog.js';
import { SKILLS_BY_DOMAIN } from './skills.data.js';

/** The first skill of every domain, then the second of every domain, and so on. */
export const SKILL_NAMES_BY_DEMAND = Object.values(SKILLS_BY_DOMAIN)
  .flatMap((entries) => entries.map(([name], rank) => ({ name, rank })))
  .toSorted((left, right) => left.rank - right.rank)
  .map(({ name }) => name);

/** Returns the catalog skills that start with `query`, then those with a later word or an alias that does. */
export function findSkillsByPrefix(query: string): string[] {
  const queryKey = toCatalogKey(query);
  const hasPrefix = (text: string): boolean => toCatalogKey(text).startsWith(queryKey);

  const nameMatches = SKILL_NAMES_BY_DEMAND.filter(hasPrefix);
  const otherMatches = SKILL_ENTRIES.filter(([name, ...aliases]) =>
    [...name.split(/[ /.]/), ...aliases].some(hasPrefix),
  );
  return [...nameMatches, ...otherMatches.map(([name]) => name)];
}
