import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, note, hint, error, ...textBoxProps }: TextFieldProps): React.JSX.Element {
  return (
    <Field label={label} note={note} hint={hint} error={error}>
      <TextBox aria-label={label} isInvalid={Boolean(error)} {...textBoxProps} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): React.JSX.Element {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField {...textFieldProps} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
