import { differenceBy, uniqBy } from 'es-toolkit';

/** Reads typed or pasted text such as "java, spring boot" as separate skills. */
export function splitTypedSkills(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((skill) => skill.trim())
    .filter(Boolean);
}

export function mergeTypedSkills(skills: string[], text: string): string[] {
  return deduplicateSkills([...skills, ...splitTypedSkills(text)]);
}

/** Keeps the first spelling of each skill. */
export function deduplicateSkills(skills: string[]): string[] {
  return uniqBy(skills, normalizeSkill);
}

export function excludeSkills(skills: string[], excludedSkills: string[]): string[] {
  return differenceBy(skills, excludedSkills, normalizeSkill);
}

function normalizeSkill(skill: string): string {
  return skill.toLowerCase().replace(/\s/g, '');
}
