import type { Option } from '../../lib/options';
import { Caption } from '../base/AppText';
import { Column, Row } from '../base/Layout';
import { Field } from './Field';
import { Select } from './Select';

interface ExperienceRange<Years> {
  minExpYears: Years;
  maxExpYears: Years;
}

interface ExperienceRangeFieldProps<Years> {
  options: Option<Years>[];
  value: ExperienceRange<Years>;
  onChange: (range: ExperienceRange<Years>) => void;
}

/** Moving one end past the other moves both, so the range is always valid. */
export function ExperienceRangeField<Years extends number | null>({
  options,
  value,
  onChange,
}: ExperienceRangeFieldProps<Years>): React.JSX.Element {
  const changeRange = (minExpYears: Years, maxExpYears: Years, chosenYears: Years): void => {
    const isInverted = (minExpYears ?? 0) > (maxExpYears ?? Infinity);
    onChange(isInverted ? { minExpYears: chosenYears, maxExpYears: chosenYears } : { minExpYears, maxExpYears });
  };

  return (
    <Field label="Experience">
      <Row>
        <Column isFlexible>
          <Select
            label="Minimum experience"
            options={options}
            value={value.minExpYears}
            onChange={(years) => changeRange(years, value.maxExpYears, years)}
          />
        </Column>
        <Caption>to</Caption>
        <Column isFlexible>
          <Select
            label="Maximum experience"
            options={options}
            value={value.maxExpYears}
            onChange={(years) => changeRange(value.minExpYears, years, years)}
          />
        </Column>
      </Row>
    </Field>
  );
}
