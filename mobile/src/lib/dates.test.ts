import { countDaysSince, formatAge, formatDate, formatDayAndTime } from './dates';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T11:30:00+05:30'));
});

describe('formatDate', () => {
  it('shows 00:15 IST on 10 January as 10 January', () => {
    expect(formatDate('2027-01-09T18:45:00Z')).toBe('10 Jan');
  });

  it('adds the year only before the current IST year', () => {
    expect(formatDate('2026-12-31T18:29:00Z')).toBe('31 Dec 2026');
    expect(formatDate('2026-12-31T18:30:00Z')).toBe('1 Jan');
  });
});

it.each([
  ['2027-01-12T00:00:00+05:30', 'today, 12:00 am'],
  ['2027-01-11T23:59:00+05:30', 'yesterday, 11:59 pm'],
  ['2027-01-10T00:15:00+05:30', '10 Jan, 12:15 am'],
  ['2027-01-13T12:00:00+05:30', '13 Jan, 12:00 pm'],
])('formatDayAndTime shows %s as "%s"', (instant, expectedText) => {
  expect(formatDayAndTime(instant)).toBe(expectedText);
});

it.each([
  ['2027-01-12T11:35:00+05:30', 'just now'],
  ['2027-01-12T11:29:01+05:30', 'just now'],
  ['2027-01-12T10:31:00+05:30', '59m ago'],
  ['2027-01-12T10:30:00+05:30', '1h ago'],
  ['2027-01-11T11:30:00+05:30', '1d ago'],
  ['2026-12-13T11:30:00+05:30', '30d ago'],
  ['2026-12-12T11:30:00+05:30', '12 Dec 2026'],
])('formatAge shows %s as "%s"', (instant, expectedText) => {
  expect(formatAge(instant)).toBe(expectedText);
});

it('countDaysSince counts IST calendar days', () => {
  expect(countDaysSince('2027-01-10T23:59:00+05:30')).toBe(2);
});
