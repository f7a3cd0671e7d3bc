import { formatCount, formatList, getInitials, joinFacts } from './text';

it.each([
  [0, '0 applicants'],
  [1, '1 applicant'],
  [120_000, '1,20,000 applicants'],
])('formatCount shows %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'applicant')).toBe(expectedText);
});

it('joinFacts omits absent parts', () => {
  expect(joinFacts('Pune', null, '', false, undefined, 'Fresher')).toBe('Pune · Fresher');
});

it('joinFacts allows no line break inside a short part', () => {
  expect(joinFacts('₹24 LPA', '3–6 yrs')).toBe('₹24\u00a0LPA · 3–\u20606\u00a0yrs');
});

it('joinFacts lets a long part wrap', () => {
  expect(joinFacts('Senior Backend Engineer')).toBe('Senior Backend Engineer');
});

it('formatList counts the items beyond maxCount', () => {
  expect(formatList(['Java', 'AWS'], 2)).toBe('Java, AWS');
  expect(formatList(['Java', 'AWS', 'SQL'], 2)).toBe('Java, AWS\u00a0+1');
});

it.each([
  [' asha  r. kulkarni', 'AR'],
  ['(24x7) & Co', '2C'],
  ['प्रिया शर्मा', 'पश'],
  ['🚀', ''],
])('getInitials reduces "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
