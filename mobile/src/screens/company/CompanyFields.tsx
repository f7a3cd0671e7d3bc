import { useController, useWatch } from 'react-hook-form';
import { CompanySize } from '../../api/generated';
import { Field } from '../../components/forms/Field';
import { ImageField } from '../../components/forms/ImageField';
import { Select } from '../../components/forms/Select';
import { FormTextField } from '../../components/forms/TextField';
import { formatCompanySize } from '../../lib/labels';
import type { CompanyForm } from './useCompanyForm';

// The generated key of "5001+" is an integer, so `Object.values` lists that size first.
const SIZES = Object.values(CompanySize).sort((left, right) => parseInt(left, 10) - parseInt(right, 10));
const SIZE_OPTIONS = [
  { label: 'Choose a size', value: null },
  ...SIZES.map((size) => ({ label: formatCompanySize(size), value: size })),
];

interface CompanyFieldsProps {
  form: CompanyForm;
  savedLogoUrl: string | null;
}

export function CompanyFields({ form: { control, setFocus }, savedLogoUrl }: CompanyFieldsProps): React.JSX.Element {
  const name = useWatch({ control, name: 'name' });
  const { field: logo } = useController({ control, name: 'logo' });
  const { field: size, fieldState: sizeState } = useController({ control, name: 'size' });

  return (
    <>
      <ImageField
        kind="company"
        name={name}
        imageUrl={logo.value === undefined ? savedLogoUrl : (logo.value?.uri ?? null)}
        onChange={logo.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        placeholder="As job seekers know it"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('website')}
      />
      <FormTextField
        control={control}
        name="website"
        label="Website"
        note="Optional"
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label="Company size" error={sizeState.error?.message}>
        <Select label="Company size" options={SIZE_OPTIONS} value={size.value} onChange={size.onChange} />
      </Field>
    </>
  );
}
