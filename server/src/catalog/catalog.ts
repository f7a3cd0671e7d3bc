import { uniqBy } from 'es-toolkit';
import { CITIES, REGIONS } from './cities.data.js';
import { SKILLS_BY_DOMAIN } from './skills.data.js';

/** Ignores case, spacing and separators. It keeps `+`, `#` and a leading dot, which distinguish C++, C# and .NET. */
export function toCatalogKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/[\s\p{Pd}\p{Cf}_/]|(?!^)\./gu, '');
}

function indexNamesByKey(entries: readonly (readonly [string, ...string[]])[]): ReadonlyMap<string, string> {
  return new Map(entries.flatMap((spellings) => spellings.map((spelling) => [toCatalogKey(spelling), spellings[0]])));
}

export const SKILL_ENTRIES = Object.values(SKILLS_BY_DOMAIN).flat();

/** Maps the key of every spelling to the canonical name. */
export const SKILL_NAMES_BY_KEY = indexNamesByKey(SKILL_ENTRIES);

/** Maps the key of every spelling to its canonical cities: one for a city, several for a region. */
export const CITY_NAMES_BY_KEY: ReadonlyMap<string, readonly string[]> = new Map([
  ...[...indexNamesByKey(CITIES)].map(([key, name]) => [key, [name]] as const),
  ...REGIONS.flatMap(({ name, aliases, cities }) =>
    [name, ...aliases].map((spelling) => [toCatalogKey(spelling), cities] as const),
  ),
]);

export function findCatalogSkill(spelling: string): string | undefined {
  return SKILL_NAMES_BY_KEY.get(toCatalogKey(spelling));
}

export function findCities(spelling: string): readonly string[] {
  return CITY_NAMES_BY_KEY.get(toCatalogKey(spelling)) ?? [];
}

/** Replaces aliases with canonical names, keeps other skills as typed, and drops later duplicates. */
export function canonicalizeSkills(spellings: string[]): string[] {
  const names = spellings.map((spelling) => findCatalogSkill(spelling) ?? spelling);
  return uniqBy(names, toCatalogKey);
}
