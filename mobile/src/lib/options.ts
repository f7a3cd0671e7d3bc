import { range, union, without } from 'es-toolkit';
import { Domain } from '../api/generated';
import catalog from '../api/generated/catalog.json';
import { MAX_EXPERIENCE_YEARS } from './limits';
import { formatCount } from './text';

/** One of several mutually exclusive choices. */
export interface Option<Value> {
  label: string;
  value: Value;
}

/** An entry of a searchable list. A region stands for several cities, so it has several `values`. */
export interface PickerOption<Value> {
  label: string;
  values: Value[];
  aliases: string[];
}

const REGION_INDEX = 3;

const regionOptions = catalog.regions.map(({ name, aliases, cities }) => ({ label: name, values: cities, aliases }));

/** The largest job markets come first. A search for a region finds each of its cities. */
export const CITY_OPTIONS: PickerOption<string>[] = catalog.cities.map(({ name, aliases }) => {
  const regionNames = catalog.regions.filter(({ cities }) => cities.includes(name)).map((region) => region.name);
  return { label: name, values: [name], aliases: [...aliases, ...regionNames] };
});

export const CITY_AND_REGION_OPTIONS: PickerOption<string>[] = [
  ...CITY_OPTIONS.slice(0, REGION_INDEX),
  ...regionOptions,
  ...CITY_OPTIONS.slice(REGION_INDEX),
];

export const DOMAIN_LABELS: Record<Domain, string> = catalog.domainLabels;

export const DOMAIN_OPTIONS: PickerOption<Domain>[] = Object.values(Domain).map((domain) => ({
  label: DOMAIN_LABELS[domain],
  values: [domain],
  aliases: [],
}));

/** "0 years", "1 year" and so on, up to and including `maxCount`. */
export function createCountOptions(maxCount: number, noun: string): Option<number>[] {
  return range(maxCount + 1).map((count) => ({ label: formatCount(count, noun), value: count }));
}

export const EXPERIENCE_OPTIONS = createCountOptions(MAX_EXPERIENCE_YEARS, 'year');

export const EXPERIENCE_FILTER_OPTIONS: Option<number | null>[] = [
  { label: 'Any', value: null },
  ...EXPERIENCE_OPTIONS,
];

export function searchOptions<Value>(options: PickerOption<Value>[], query: string): PickerOption<Value>[] {
  const normalizeText = (text: string): string => text.toLowerCase().replace(/[\s./-]/g, '');
  return options.filter(({ label, aliases }) =>
    [label, ...aliases].some((text) => normalizeText(text).includes(normalizeText(query))),
  );
}

export function isOptionSelected<Value>(selectedValues: Value[], option: PickerOption<Value>): boolean {
  return option.values.every((value) => selectedValues.includes(value));
}

export function toggleOption<Value>(selectedValues: Value[], option: PickerOption<Value>): Value[] {
  return isOptionSelected(selectedValues, option)
    ? without(selectedValues, ...option.values)
    : union(selectedValues, option.values);
}
