import {
  formatExperienceRange,
  formatJobCount,
  formatLocationSummary,
  formatResponseRate,
  formatSalaryRange,
} from './jobFormats';

it.each([
  [0, 0, 'Fresher'],
  [0, 1, '0–1 yr'],
  [3, 3, '3 yrs'],
  [2, 5, '2–5 yrs'],
])('formatExperienceRange shows %i to %i as "%s"', (minExpYears, maxExpYears, expectedText) => {
  expect(formatExperienceRange({ minExpYears, maxExpYears })).toBe(expectedText);
});

it.each([
  [12.5, 28, '₹12.5–28 LPA'],
  [18, 18, '₹18 LPA'],
  [18, null, 'From ₹18 LPA'],
  [null, 28, 'Up to ₹28 LPA'],
  [null, null, null],
])('formatSalaryRange shows %p to %p as %p', (salaryMinLpa, salaryMaxLpa, expectedText) => {
  expect(formatSalaryRange({ salaryMinLpa, salaryMaxLpa })).toBe(expectedText);
});

it.each([
  [undefined, 'Chennai\u00a0+2'],
  [{ cities: ['Delhi', 'Pune'], remote: false }, 'Pune\u00a0+2'],
  [{ cities: ['Delhi'], remote: true }, 'Work from home\u00a0+2'],
])('formatLocationSummary with the selection %j gives "%s"', (selectedLocations, expectedText) => {
  expect(formatLocationSummary({ cities: ['Chennai', 'Pune'], remote: true }, selectedLocations)).toBe(expectedText);
});

it.each([
  [{}, null],
  [{ responseRate: 0, medianResponseDays: null }, 'Responds to 0% of applicants'],
  [{ responseRate: 86, medianResponseDays: 0.2 }, 'Responds to 86%, usually in 1 day'],
])('formatResponseRate shows %j as %p', (company, expectedText) => {
  expect(formatResponseRate(company)).toBe(expectedText);
});

it('formatJobCount marks a capped count', () => {
  expect(formatJobCount({ totalCount: 1_000, isTotalCountCapped: true })).toBe('1,000+ jobs');
});
