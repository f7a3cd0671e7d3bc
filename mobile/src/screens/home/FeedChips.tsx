import { union, xor, zip } from 'es-toolkit';
import { Domain } from '../../api/generated';
import { Chip, ChipBar } from '../../components/base/Chip';
import type { FeedFilter } from '../../data/jobs';
import { useProfile } from '../../data/profile';
import { REMOTE_LABEL } from '../../lib/jobFormats';
import { CITY_OPTIONS, DOMAIN_LABELS } from '../../lib/options';

const CHIP_COUNT_PER_KIND = 5;

interface FeedChipsProps {
  filter: FeedFilter;
  onChange: (changes: Partial<FeedFilter>) => void;
}

/** The seeker's own cities and roles come first, alternating, so that both kinds are in view without scrolling. */
export function FeedChips({ filter, onChange }: FeedChipsProps): React.JSX.Element {
  const { data: profile } = useProfile();
  const ownCities = profile ? [...profile.preferredCities, profile.currentCity] : [];
  const cities = selectChipValues(
    ownCities,
    CITY_OPTIONS.map(({ label }) => label),
    filter.cities,
  );
  const domains = selectChipValues(profile?.domains ?? [], Object.values(Domain), filter.domains);

  const cityChips = cities.map((city) => (
    <Chip
      key={city}
      role="checkbox"
      label={city}
      isSelected={filter.cities.includes(city)}
      onPress={() => onChange({ cities: xor(filter.cities, [city]) })}
    />
  ));
  const domainChips = domains.map((domain) => (
    <Chip
      key={domain}
      role="checkbox"
      label={DOMAIN_LABELS[domain]}
      isSelected={filter.domains.includes(domain)}
      onPress={() => onChange({ domains: xor(filter.domains, [domain]) })}
    />
  ));
  const [firstPair, ...otherPairs] = zip(cityChips, domainChips);

  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={REMOTE_LABEL}
        icon="home-outline"
        isSelected={filter.remote}
        onPress={() => onChange({ remote: !filter.remote })}
      />
      {firstPair}
      <Chip
        role="checkbox"
        label="Hide applied"
        icon="eye-off-outline"
        isSelected={filter.excludeApplied}
        onPress={() => onChange({ excludeApplied: !filter.excludeApplied })}
      />
      {otherPairs.flat()}
    </ChipBar>
  );
}

/** A selected value keeps its chip after it leaves the profile, so that it can still be turned off. */
function selectChipValues<Value>(ownValues: Value[], commonValues: Value[], selectedValues: Value[]): Value[] {
  return union(union(ownValues, commonValues).slice(0, CHIP_COUNT_PER_KIND), selectedValues);
}
