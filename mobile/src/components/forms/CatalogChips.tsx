import type { Domain } from '../../api/generated';
import { REMOTE_LABEL } from '../../lib/jobFormats';
import { CITY_AND_REGION_OPTIONS, DOMAIN_OPTIONS } from '../../lib/options';
import { CheckChip, MultiChoiceChips } from './ChoiceChips';

interface CityChipsProps {
  values: string[];
  maxCount: number;
  onChange: (cities: string[]) => void;
  /** Adds the "Work from home" chip. */
  remote?: { value: boolean; onChange: (isRemote: boolean) => void };
}

export function CityChips({ remote, ...choiceProps }: CityChipsProps): React.JSX.Element {
  return (
    <MultiChoiceChips {...choiceProps} title="Cities" moreLabel="More cities" options={CITY_AND_REGION_OPTIONS}>
      {remote && (
        <CheckChip label={REMOTE_LABEL} isChecked={remote.value} onPress={() => remote.onChange(!remote.value)} />
      )}
    </MultiChoiceChips>
  );
}

export function DomainChips(choiceProps: {
  values: Domain[];
  onChange: (domains: Domain[]) => void;
}): React.JSX.Element {
  return (
    <MultiChoiceChips
      {...choiceProps}
      title="Job roles"
      moreLabel="All roles"
      options={DOMAIN_OPTIONS}
      maxCount={DOMAIN_OPTIONS.length}
    />
  );
}
