import { formatCompanySize, getMatchLevel } from './labels';

it.each([
  [49, 'Low match'],
  [50, 'Fair match'],
  [74, 'Fair match'],
  [75, 'Strong match'],
])('getMatchLevel labels %i as "%s"', (score, expectedLabel) => {
  expect(getMatchLevel(score).label).toBe(expectedLabel);
});

it('formatCompanySize writes a range with an en dash', () => {
  expect(formatCompanySize('51-200')).toBe('51–200 employees');
});
