import { useState } from 'react';
import { mergeTypedSkills } from '../lib/skillInput';

interface FilterDraft<Filter> {
  /** What the fields show. */
  draft: Filter & { skillText: string };
  updateDraft: (changes: Partial<Filter> & { skillText?: string }) => void;
  /** The draft as a filter, including a skill that is typed but not yet added. */
  filter: Filter;
}

export function useFilterDraft<Filter extends { skills: string[] }>(initialFilter: Filter): FilterDraft<Filter> {
  const [filter, setFilter] = useState(initialFilter);
  const [skillText, setSkillText] = useState('');

  return {
    draft: { ...filter, skillText },
    updateDraft({ skillText: nextSkillText, ...changes }) {
      setSkillText((currentText) => nextSkillText ?? currentText);
      setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    },
    filter: { ...filter, skills: mergeTypedSkills(filter.skills, skillText) },
  };
}
