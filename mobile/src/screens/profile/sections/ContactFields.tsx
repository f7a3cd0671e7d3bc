import { FormTextField } from '../../../components/forms/TextField';
import type { ProfileFieldsProps } from '../profileForm';

export function ContactFields({ form: { control, setFocus } }: ProfileFieldsProps): React.JSX.Element {
  return (
    <>
      <FormTextField
        control={control}
        name="phoneNumber"
        label="Phone number"
        note="Optional"
        hint="Shown only to companies you apply to."
        placeholder="e.g. 98765 43210"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('portfolioUrl')}
      />
      <FormTextField
        control={control}
        name="portfolioUrl"
        label="Portfolio or GitHub"
        note="Optional"
        placeholder="github.com/you"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
