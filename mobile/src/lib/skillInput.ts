import { union } from 'es-toolkit';

/** Reads typed or pasted text such as "java, spring boot" as separate skills. */
export function splitTypedSkills(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((skill) => skill.trim())
    .filter(Boolean);
}

export function mergeTypedSkills(skills: string[], text: string): string[] {
  return union(skills, splitTypedSkills(text));
}
