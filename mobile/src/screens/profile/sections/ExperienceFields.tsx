import { range } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Column, Row } from '../../../components/base/Layout';
import { Menu, MenuRow } from '../../../components/base/Menu';
import { Field } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { FormTextField } from '../../../components/forms/TextField';
import { Toggle } from '../../../components/forms/Toggle';
import { MAX_CAREER_YEARS } from '../../../lib/limits';
import { createCountOptions } from '../../../lib/options';
import type { ProfileFieldsProps } from '../profileForm';

const YEAR_OPTIONS = createCountOptions(MAX_CAREER_YEARS, 'year');
const MONTH_OPTIONS = createCountOptions(11, 'month');

const NOTICE_PERIOD_OPTIONS = [
  { label: 'Not stated', value: null },
  { label: 'Can join now', value: 0 },
  ...[15, 30, 45, 60, 90].map((days) => ({ label: `${days} days`, value: days })),
];

const CURRENT_YEAR = new Date().getFullYear();
const GRADUATION_YEAR_OPTIONS = [
  { label: 'Not stated', value: null },
  ...range(CURRENT_YEAR + 4, CURRENT_YEAR - 30, -1).map((year) => ({ label: String(year), value: year })),
];

export function ExperienceFields({ form }: ProfileFieldsProps): React.JSX.Element {
  const { field: fresher } = useController({ control: form.control, name: 'isFresher' });
  return (
    <>
      <Menu>
        <MenuRow icon="school" title="Fresher" subtitle="I'm looking for my first job">
          <Toggle label="Fresher" value={fresher.value} onChange={fresher.onChange} />
        </MenuRow>
      </Menu>
      {fresher.value ? <EducationFields form={form} /> : <EmploymentFields form={form} />}
    </>
  );
}

function EmploymentFields({ form: { control, setFocus } }: ProfileFieldsProps): React.JSX.Element {
  const { field: experience, fieldState: experienceState } = useController({ control, name: 'experienceMonths' });
  const { field: noticePeriod } = useController({ control, name: 'noticePeriodDays' });
  const years = Math.floor(experience.value / 12);
  const months = experience.value % 12;

  return (
    <>
      <Field label="Total experience" error={experienceState.error?.message}>
        <Row gap="md">
          <Column isFlexible>
            <Select
              label="Years of experience"
              options={YEAR_OPTIONS}
              value={years}
              onChange={(nextYears) => experience.onChange(nextYears * 12 + months)}
            />
          </Column>
          <Column isFlexible>
            <Select
              label="Months of experience"
              options={MONTH_OPTIONS}
              value={months}
              onChange={(nextMonths) => experience.onChange(years * 12 + nextMonths)}
            />
          </Column>
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="currentRole"
        label="Current role"
        placeholder="e.g. Backend Engineer"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('currentCompany')}
      />
      <FormTextField
        control={control}
        name="currentCompany"
        label="Current company"
        placeholder="Where you work now"
        autoCapitalize="words"
      />
      <Field label="Notice period" note="Optional">
        <Select
          label="Notice period"
          options={NOTICE_PERIOD_OPTIONS}
          value={noticePeriod.value}
          onChange={noticePeriod.onChange}
        />
      </Field>
    </>
  );
}

function EducationFields({ form: { control, setFocus } }: ProfileFieldsProps): React.JSX.Element {
  const { field: graduationYear } = useController({ control, name: 'graduationYear' });
  return (
    <>
      <FormTextField
        control={control}
        name="currentRole"
        label="Current role"
        note="Optional"
        placeholder="e.g. Final-year student"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('degree')}
      />
      <FormTextField
        control={control}
        name="degree"
        label="Degree"
        note="Optional"
        placeholder="e.g. B.Tech, Computer Science"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('college')}
      />
      <FormTextField
        control={control}
        name="college"
        label="College"
        note="Optional"
        placeholder="Where you study or studied"
        autoCapitalize="words"
      />
      <Field label="Graduation year" note="Optional">
        <Select
          label="Graduation year"
          options={GRADUATION_YEAR_OPTIONS}
          value={graduationYear.value}
          onChange={graduationYear.onChange}
        />
      </Field>
    </>
  );
}
