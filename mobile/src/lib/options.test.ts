import { CITY_OPTIONS, createCountOptions, DOMAIN_OPTIONS, searchOptions, toggleOption } from './options';

describe('searchOptions', () => {
  it.each([
    ['BANGALORE', ['Bengaluru']],
    ['gurgaon', ['Gurugram']],
    ['Delhi NCR', ['Delhi', 'Gurugram', 'Noida']],
    ['London', []],
  ])('finds the cities for "%s"', (query, expectedCities) => {
    const cities = searchOptions(CITY_OPTIONS, query).flatMap(({ values }) => values);

    expect(cities.sort()).toEqual(expectedCities);
  });

  it('ignores spaces and hyphens', () => {
    expect(searchOptions(DOMAIN_OPTIONS, 'full stack')).toMatchObject([{ values: ['fullStack'] }]);
  });

  it('returns every option for an empty query', () => {
    expect(searchOptions(DOMAIN_OPTIONS, '')).toHaveLength(16);
  });
});

describe('toggleOption', () => {
  const region = { label: 'Region', values: ['Delhi', 'Noida'], aliases: [] };

  it('completes a partly selected region', () => {
    expect(toggleOption(['Pune', 'Noida'], region)).toEqual(['Pune', 'Noida', 'Delhi']);
  });

  it('removes every city of a selected region', () => {
    expect(toggleOption(['Delhi', 'Pune', 'Noida'], region)).toEqual(['Pune']);
  });
});

describe('createCountOptions', () => {
  it('counts from 0 to maxCount inclusive', () => {
    expect(createCountOptions(2, 'year').map(({ label }) => label)).toEqual(['0 years', '1 year', '2 years']);
  });
});
