import { findCatalogSkill, toCatalogKey } from '../catalog/catalog.js';
import { splitPhrases } from '../catalog/tokenizer.js';

/** Spellings that are also ordinary words, names or initials. */
const AMBIGUOUS_SPELLINGS = new Set(
  `c r go spring swift rust ruby dart express excel spark rest node unity sketch expo apex oracle hive chef puppet`.split(
    /\s+/,
  ),
);

const LIST_SEPARATOR_PATTERN = /[\n,;:|/()•·]|\s(?:and|or|&)\s/;

/** Returns the catalog skills that `text` names, in order of first appearance. */
export function findSkillsInText(text: string): string[] {
  const skills = splitPhrases(text).flatMap((words) => {
    const spelling = words.join(' ');
    const isListItem = text.split(LIST_SEPARATOR_PATTERN).some((item) => toCatalogKey(item) === spelling);
    return AMBIGUOUS_SPELLINGS.has(spelling) && !isListItem ? [] : (findCatalogSkill(spelling) ?? []);
  });
  return [...new Set(skills)];
}
