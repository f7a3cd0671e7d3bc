import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { PickerOption } from '../../lib/options';
import { Field, type FieldProps } from './Field';
import { InputButton } from './InputButton';
import { OptionPicker } from './OptionPicker';

interface PickerFieldProps<Value> extends FieldProps {
  placeholder: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value | undefined) => void;
}

/** One choice from a list that is long enough to need a search. */
export function PickerField<Value>({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(({ values }) => values.includes(value))?.label;

  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <Field {...fieldProps}>
      <InputButton
        aria-label={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        text={selectedLabel}
        placeholder={placeholder}
        isInvalid={Boolean(fieldProps.error)}
        onPress={openPicker}
      />
      {isOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={options}
          values={[value]}
          maxCount={1}
          onChange={([chosenValue]) => onChange(chosenValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
