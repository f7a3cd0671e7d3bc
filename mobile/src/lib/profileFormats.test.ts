import {
  formatExpectedSalary,
  formatExperience,
  formatHeadline,
  formatNoticePeriod,
  formatPreferredLocations,
} from './profileFormats';

describe('profile formats', () => {
  it.each([
    [0, 'Fresher'],
    [1, '1 mo'],
    [12, '1 yr'],
    [42, '3 yrs 6 mos'],
  ])('formats %i months of experience as "%s"', (monthCount, expectedText) => {
    expect(formatExperience(monthCount)).toBe(expectedText);
  });

  it.each([
    [null, null],
    [0, 'Can join now'],
    [60, "60 days' notice"],
  ])('formats a notice period of %s as %j', (dayCount, expectedText) => {
    expect(formatNoticePeriod(dayCount)).toBe(expectedText);
  });

  it.each([
    [{ currentRole: 'Tester', currentCompany: 'Lotus Labs' }, 'Tester at Lotus Labs'],
    [{ currentRole: 'Student', degree: 'B.Tech' }, 'Student'],
    [{ degree: 'B.Tech', college: 'COEP' }, 'B.Tech, COEP'],
    [{}, ''],
  ])('formats the headline of %j as "%s"', (profile, expectedText) => {
    expect(formatHeadline(profile)).toBe(expectedText);
  });

  it.each([
    [null, null],
    [12.5, '₹12.5 LPA'],
  ])('formats an expected salary of %s as %j', (expectedSalaryLpa, expectedText) => {
    expect(formatExpectedSalary({ expectedSalaryLpa })).toBe(expectedText);
  });

  it('lists work from home after the preferred cities', () => {
    expect(formatPreferredLocations({ preferredCities: ['Pune'], remoteOk: true })).toBe('Pune, Work from home');
  });
});
