import { Button } from '../../components/base/Button';
import { Chip, ChipGroup } from '../../components/base/Chip';
import { TextButton } from '../../components/base/TextButton';
import { CityChips } from '../../components/forms/CatalogChips';
import { RadioChips } from '../../components/forms/ChoiceChips';
import { ExperienceRangeField } from '../../components/forms/ExperienceRangeField';
import { Field } from '../../components/forms/Field';
import { SkillsInput } from '../../components/forms/SkillsInput';
import { Sheet } from '../../components/screen/Sheet';
import { type ApplicantFilter, EMPTY_APPLICANT_FILTER } from '../../data/applicants';
import { useFilterDraft } from '../../hooks/useFilterDraft';
import { MAX_CITY_COUNT } from '../../lib/limits';
import { EXPERIENCE_FILTER_OPTIONS } from '../../lib/options';
import { excludeSkills } from '../../lib/skillInput';

const NOTICE_PERIOD_OPTIONS = [
  { label: 'Any', value: null },
  { label: 'Can join now', value: 0 },
  ...[15, 30, 60].map((days) => ({ label: `Up to ${days} days`, value: days })),
];

/** Counts the filters that this sheet sets. */
export function countProfileFilters({
  skills,
  cities,
  minExpYears,
  maxExpYears,
  maxNoticePeriodDays,
}: ApplicantFilter): number {
  const rangeFilters = [minExpYears ?? maxExpYears, maxNoticePeriodDays].filter((value) => value !== null);
  return skills.length + cities.length + rangeFilters.length;
}

interface ApplicantFilterSheetProps {
  jobSkills: string[];
  initialFilter: ApplicantFilter;
  onApply: (filter: ApplicantFilter) => void;
  onClose: () => void;
}

export function ApplicantFilterSheet({
  jobSkills,
  initialFilter,
  onApply,
  onClose,
}: ApplicantFilterSheetProps): React.JSX.Element {
  const { draft, updateDraft, filter } = useFilterDraft(initialFilter);
  const unselectedJobSkills = excludeSkills(jobSkills, draft.skills);

  return (
    <Sheet
      isTall
      title="Filter applicants"
      onClose={onClose}
      accessory={
        <TextButton
          label="Clear all"
          onPress={() => updateDraft({ ...EMPTY_APPLICANT_FILTER, status: filter.status, skillText: '' })}
        />
      }
      footer={<Button label="Show applicants" isFlexible onPress={() => onApply(filter)} />}
    >
      <SkillsInput
        label="Has any of these skills"
        skills={draft.skills}
        onChangeSkills={(skills) => updateDraft({ skills })}
        text={draft.skillText}
        onChangeText={(skillText) => updateDraft({ skillText })}
      />
      {unselectedJobSkills.length > 0 && draft.skillText === '' && (
        <ChipGroup>
          {unselectedJobSkills.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              aria-label={`Add ${skill}`}
              icon="add"
              onPress={() => updateDraft({ skills: [...draft.skills, skill] })}
            />
          ))}
        </ChipGroup>
      )}
      <ExperienceRangeField options={EXPERIENCE_FILTER_OPTIONS} value={draft} onChange={updateDraft} />
      <Field label="Current city">
        <CityChips values={draft.cities} maxCount={MAX_CITY_COUNT} onChange={(cities) => updateDraft({ cities })} />
      </Field>
      <Field label="Notice period" hint="A limit keeps freshers, and leaves out others who state no notice period.">
        <ChipGroup>
          <RadioChips
            options={NOTICE_PERIOD_OPTIONS}
            value={draft.maxNoticePeriodDays}
            onChange={(maxNoticePeriodDays) => updateDraft({ maxNoticePeriodDays })}
          />
        </ChipGroup>
      </Field>
    </Sheet>
  );
}
