import { describeJobFilter, EMPTY_JOB_FILTER, EMPTY_SEARCH_FILTER, listActiveFilters, toJobFilter } from './jobFilter';
import { joinFacts } from './text';

const FULL_FILTER = {
  keyword: 'payments',
  companyName: 'Kestrel',
  cities: ['Pune', 'Chennai'],
  remote: true,
  domains: ['backend'],
  skills: ['Java'],
  minExpYears: 2,
  maxExpYears: 5,
  minSalaryLpa: 15,
  postedWithinDays: 1,
};

const getLabels = (filter) => listActiveFilters(filter).map(({ label }) => label);

describe('listActiveFilters', () => {
  it('lists every value except the keyword', () => {
    expect(getLabels(FULL_FILTER)).toEqual([
      'Pune',
      'Chennai',
      'Work from home',
      '2–5 yrs',
      'Backend',
      'Java',
      'Kestrel',
      '₹15+ LPA',
      'Last 24 hours',
    ]);
  });

  it.each(listActiveFilters(FULL_FILTER))('removes only $label', ({ label, removal }) => {
    expect(getLabels({ ...FULL_FILTER, ...removal })).toEqual(getLabels(FULL_FILTER).filter((text) => text !== label));
  });

  it.each([
    [{ minExpYears: 8 }, ['8+ yrs']],
    [{ maxExpYears: 0 }, ['Fresher']],
    [{ companyName: '  ' }, []],
  ])('labels %j as %j', (fields, expectedLabels) => {
    expect(getLabels({ ...EMPTY_SEARCH_FILTER, ...fields })).toEqual(expectedLabels);
  });
});

describe('describeJobFilter', () => {
  it('takes the keyword as the title and the rest as the summary', () => {
    expect(describeJobFilter(FULL_FILTER)).toEqual({
      title: 'payments',
      summary: joinFacts('Pune, Chennai, Work from home', 'Backend', 'Java', 'Kestrel', '2–5 yrs', '₹15+ LPA'),
    });
  });

  it('describes an empty filter', () => {
    expect(describeJobFilter(EMPTY_JOB_FILTER)).toEqual({ title: 'All new jobs', summary: 'Any\u00a0location' });
  });
});

it('toJobFilter drops the fields that an alert lacks', () => {
  expect(toJobFilter({ ...EMPTY_SEARCH_FILTER, postedWithinDays: 7 })).toEqual(EMPTY_JOB_FILTER);
});
