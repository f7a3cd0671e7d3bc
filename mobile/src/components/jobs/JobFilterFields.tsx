import { formatMinSalary, type JobFilter } from '../../lib/jobFilter';
import { MAX_CITY_COUNT, MAX_KEYWORD_LENGTH } from '../../lib/limits';
import { EXPERIENCE_FILTER_OPTIONS } from '../../lib/options';
import { CityChips, DomainChips } from '../forms/CatalogChips';
import { ExperienceRangeField } from '../forms/ExperienceRangeField';
import { Field } from '../forms/Field';
import { Select } from '../forms/Select';
import { SkillsInput } from '../forms/SkillsInput';
import { TextField } from '../forms/TextField';

const SALARY_OPTIONS = [
  { label: 'Any salary', value: null },
  ...[3, 5, 8, 10, 15, 20, 25, 30, 40, 50, 75].map((salaryLpa) => ({
    label: formatMinSalary(salaryLpa),
    value: salaryLpa,
  })),
];

interface JobFilterFieldsProps {
  filter: JobFilter & { skillText: string };
  onChange: (changes: Partial<JobFilterFieldsProps['filter']>) => void;
}

/** The fields that the filter sheet and the alert editor share. */
export function JobFilterFields({ filter, onChange }: JobFilterFieldsProps): React.JSX.Element {
  return (
    <>
      <Field label="Location">
        <CityChips
          values={filter.cities}
          maxCount={MAX_CITY_COUNT}
          onChange={(cities) => onChange({ cities })}
          remote={{ value: filter.remote, onChange: (remote) => onChange({ remote }) }}
        />
      </Field>
      <ExperienceRangeField options={EXPERIENCE_FILTER_OPTIONS} value={filter} onChange={onChange} />
      <Field label="Job role">
        <DomainChips values={filter.domains} onChange={(domains) => onChange({ domains })} />
      </Field>
      <SkillsInput
        label="Skills"
        skills={filter.skills}
        onChangeSkills={(skills) => onChange({ skills })}
        text={filter.skillText}
        onChangeText={(skillText) => onChange({ skillText })}
      />
      <TextField
        label="Company"
        icon="business-outline"
        placeholder="Company name"
        autoCorrect={false}
        maxLength={MAX_KEYWORD_LENGTH}
        value={filter.companyName ?? ''}
        onChangeText={(text) => onChange({ companyName: text || null })}
      />
      <Field label="Minimum salary" hint="With a minimum, jobs that state no salary are left out.">
        <Select
          label="Minimum salary"
          options={SALARY_OPTIONS}
          value={filter.minSalaryLpa}
          onChange={(minSalaryLpa) => onChange({ minSalaryLpa })}
        />
      </Field>
    </>
  );
}
