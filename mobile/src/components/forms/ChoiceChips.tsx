import { type PropsWithChildren, useState } from 'react';
import { isOptionSelected, type Option, toggleOption } from '../../lib/options';
import { Chip, ChipGroup } from '../base/Chip';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

const SUGGESTED_OPTION_COUNT = 4;

interface CheckChipProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CheckChip({ label, isChecked, isDisabled, onPress }: CheckChipProps): React.JSX.Element {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isChecked ? 'checkmark' : undefined}
      isSelected={isChecked}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}

interface MultiChoiceChipsProps<Value> extends PropsWithChildren, Omit<OptionPickerProps<Value>, 'onClose'> {
  moreLabel: string;
}

/** Shows the first few options and every selected one; the rest are in a picker. `children` are leading chips. */
export function MultiChoiceChips<Value>({
  moreLabel,
  children,
  ...pickerProps
}: MultiChoiceChipsProps<Value>): React.JSX.Element {
  const { options, values, maxCount, onChange } = pickerProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const visibleOptions = options.filter(
    (option, index) => index < SUGGESTED_OPTION_COUNT || isOptionSelected(values, option),
  );

  return (
    <ChipGroup>
      {children}
      {visibleOptions.map((option) => (
        <CheckChip
          key={option.label}
          label={option.label}
          isChecked={isOptionSelected(values, option)}
          isDisabled={toggleOption(values, option).length > maxCount}
          onPress={() => onChange(toggleOption(values, option))}
        />
      ))}
      <Chip label={moreLabel} icon="add" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && <OptionPicker {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </ChipGroup>
  );
}

interface RadioChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The chips of one choice, for a `ChipGroup` or a `ChipBar`. */
export function RadioChips<Value>({ options, value, onChange }: RadioChipsProps<Value>): React.JSX.Element[] {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}
