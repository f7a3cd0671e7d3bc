import { without } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useDebounce } from 'use-debounce';
import { useSkillNameResolver, useSkillSuggestions } from '../../data/skills';
import { MAX_SKILL_COUNT } from '../../lib/limits';
import { deduplicateSkills, excludeSkills, splitTypedSkills } from '../../lib/skillInput';
import { AppText } from '../base/AppText';
import { Chip, ChipGroup, RemovableChip } from '../base/Chip';
import { Column } from '../base/Layout';
import { TYPING_DEBOUNCE_MS } from './SearchBar';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 8;

interface SkillsInputProps {
  label: string;
  skills: string[];
  onChangeSkills: (skills: string[]) => void;
  /** The form owns the typed text, so that saving includes a skill that was typed but not yet added. */
  text: string;
  onChangeText: (text: string) => void;
  /** Offers the most requested skills while nothing is typed. */
  showsPopularSkills?: boolean;
  error?: string;
}

export function SkillsInput({
  label,
  skills,
  onChangeSkills,
  text,
  onChangeText,
  showsPopularSkills,
  error,
}: SkillsInputProps): React.JSX.Element {
  const resolveSkillName = useSkillNameResolver();
  const typedSkills = splitTypedSkills(text);
  const [query] = useDebounce(typedSkills.at(-1) ?? '', TYPING_DEBOUNCE_MS);
  const suggestions = excludeSkills(useSkillSuggestions(query).data?.items ?? [], skills).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  const isFull = skills.length >= MAX_SKILL_COUNT;

  // A lookup resolves after later renders, and must change the list as it is by then.
  const latestPropsRef = useRef({ skills, onChangeSkills });
  useEffect(() => {
    latestPropsRef.current = { skills, onChangeSkills };
  });
  const updateSkills = (nextSkills: string[]): void => {
    latestPropsRef.current.skills = deduplicateSkills(nextSkills);
    latestPropsRef.current.onChangeSkills(latestPropsRef.current.skills);
  };

  const addSkills = (spellings: string[]): void => {
    const allSkills = deduplicateSkills([...skills, ...spellings]);
    const acceptedSkills = allSkills.slice(0, MAX_SKILL_COUNT);
    // Skills beyond the limit stay in the field.
    onChangeText(allSkills.slice(MAX_SKILL_COUNT).join(', '));
    updateSkills(acceptedSkills);

    for (const spelling of without(acceptedSkills, ...skills, ...suggestions)) {
      void resolveSkillName(spelling).then((name) =>
        updateSkills(latestPropsRef.current.skills.map((skill) => (skill === spelling ? name : skill))),
      );
    }
  };

  const suggestionChips = suggestions.map((skill) => (
    <Chip
      key={skill}
      label={skill}
      aria-label={`Add ${skill}`}
      icon="add"
      onPress={() => addSkills([...typedSkills.slice(0, -1), skill])}
    />
  ));

  return (
    <Column gap="md">
      <TextField
        label={label}
        note={skills.length > 0 ? `${skills.length} of ${MAX_SKILL_COUNT}` : undefined}
        hint={isFull ? 'Remove a skill to add another.' : undefined}
        error={error}
        icon="search"
        placeholder="Search or type a skill"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => addSkills(typedSkills)}
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {typedSkills.length > 0 && !isFull && (
        <ChipGroup>
          {query !== '' && suggestionChips}
          <Chip label={`Add "${text.trim()}"`} icon="create-outline" onPress={() => addSkills(typedSkills)} />
        </ChipGroup>
      )}
      {skills.length > 0 && (
        <ChipGroup>
          {skills.map((skill) => (
            <RemovableChip key={skill} label={skill} onRemove={() => onChangeSkills(without(skills, skill))} />
          ))}
        </ChipGroup>
      )}
      {showsPopularSkills && !isFull && typedSkills.length === 0 && query === '' && suggestions.length > 0 && (
        <>
          <AppText variant="label">Popular skills</AppText>
          <ChipGroup>{suggestionChips}</ChipGroup>
        </>
      )}
    </Column>
  );
}
