import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/base/AppText';
import { Column, Row } from '../../components/base/Layout';
import { CityChips } from '../../components/forms/CatalogChips';
import { ExperienceRangeField } from '../../components/forms/ExperienceRangeField';
import { Field } from '../../components/forms/Field';
import { PickerField } from '../../components/forms/PickerField';
import { SkillsInput } from '../../components/forms/SkillsInput';
import { FormTextField, TextField } from '../../components/forms/TextField';
import { MAX_CITY_COUNT } from '../../lib/limits';
import { DOMAIN_OPTIONS, EXPERIENCE_OPTIONS } from '../../lib/options';
import type { JobForm } from './jobForm';

export function JobFields({ form: { control } }: { form: JobForm }): React.JSX.Element {
  const { field: domain, fieldState: domainState } = useController({ control, name: 'domain' });
  const { field: skills, fieldState: skillsState } = useController({ control, name: 'skills' });
  const { field: skillText } = useController({ control, name: 'skillText', rules: { deps: 'skills' } });
  const { field: cities, fieldState: citiesState } = useController({ control, name: 'cities' });
  const { field: remote } = useController({ control, name: 'remote', rules: { deps: 'cities' } });
  const { field: experience } = useController({ control, name: 'experience' });
  const { field: salaryMin, fieldState: salaryMinState } = useController({
    control,
    name: 'salaryMinLpa',
    rules: { deps: 'salaryMaxLpa' },
  });
  const salaryProps = { placeholder: 'Optional', inputMode: 'decimal', accessory: <Caption>LPA</Caption> } as const;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Job title"
        placeholder="e.g. Senior Backend Engineer"
        autoCapitalize="words"
      />
      <PickerField
        label="Job role"
        placeholder="Choose a role"
        options={DOMAIN_OPTIONS}
        value={domain.value}
        onChange={domain.onChange}
        error={domainState.error?.message}
      />
      <SkillsInput
        label="Required skills"
        skills={skills.value}
        onChangeSkills={skills.onChange}
        text={skillText.value}
        onChangeText={skillText.onChange}
        error={skillsState.error?.message}
      />
      <Field label="Location" error={citiesState.error?.message}>
        <CityChips
          values={cities.value}
          maxCount={MAX_CITY_COUNT}
          onChange={cities.onChange}
          remote={{ value: remote.value, onChange: remote.onChange }}
        />
      </Field>
      <ExperienceRangeField options={EXPERIENCE_OPTIONS} value={experience.value} onChange={experience.onChange} />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <TextField
            {...salaryProps}
            label="Minimum salary"
            value={salaryMin.value}
            onChangeText={salaryMin.onChange}
            error={salaryMinState.error?.message}
          />
        </Column>
        <Column isFlexible>
          <FormTextField {...salaryProps} control={control} name="salaryMaxLpa" label="Maximum salary" />
        </Column>
      </Row>
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What the person will do, who they will work with, and what you offer"
        style={styles.description}
      />
    </>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 200 } });
