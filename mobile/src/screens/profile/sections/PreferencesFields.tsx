import { useController } from 'react-hook-form';
import { Caption } from '../../../components/base/AppText';
import { CityChips, DomainChips } from '../../../components/forms/CatalogChips';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_PREFERRED_CITY_COUNT } from '../../../lib/limits';
import type { ProfileFieldsProps } from '../profileForm';

export function PreferencesFields({ form: { control } }: ProfileFieldsProps): React.JSX.Element {
  const { field: cities, fieldState: citiesState } = useController({ control, name: 'preferredCities' });
  const { field: remote } = useController({ control, name: 'remoteOk' });
  const { field: domains } = useController({ control, name: 'domains' });

  return (
    <>
      <Field
        label="Preferred locations"
        note={`Up to ${MAX_PREFERRED_CITY_COUNT} cities`}
        error={citiesState.error?.message}
      >
        <CityChips
          values={cities.value}
          maxCount={MAX_PREFERRED_CITY_COUNT}
          onChange={cities.onChange}
          remote={remote}
        />
      </Field>
      <Field label="Preferred job roles">
        <DomainChips values={domains.value} onChange={domains.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="expectedSalaryLpa"
        label="Expected salary"
        note="Optional"
        placeholder="e.g. 12.5"
        inputMode="decimal"
        accessory={<Caption>lakhs a year</Caption>}
      />
    </>
  );
}
