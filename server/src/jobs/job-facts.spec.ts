import { describe, expect, it } from 'vitest';
import { formatJobFacts } from './job-facts.js';

const JOB = { cities: ['Pune'], remote: false, minExpYears: 2, maxExpYears: 5, salaryMinLpa: null, salaryMaxLpa: null };

describe('formatJobFacts', () => {
  it.each([
    [{ cities: ['Pune', 'Chennai'], remote: true }, 'Pune, Chennai, Work from home · 2–5 yrs'],
    [{ cities: [], remote: true }, 'Work from home · 2–5 yrs'],
    [{ minExpYears: 0, maxExpYears: 0 }, 'Pune · Fresher'],
    [{ minExpYears: 0, maxExpYears: 1 }, 'Pune · 0–1 yr'],
    [{ minExpYears: 5 }, 'Pune · 5 yrs'],
    [{ salaryMinLpa: 12.5, salaryMaxLpa: 18 }, 'Pune · 2–5 yrs · ₹12.5–18 LPA'],
    [{ salaryMinLpa: 18, salaryMaxLpa: 18 }, 'Pune · 2–5 yrs · ₹18 LPA'],
    [{ salaryMinLpa: 18 }, 'Pune · 2–5 yrs · From ₹18 LPA'],
    [{ salaryMaxLpa: 18 }, 'Pune · 2–5 yrs · Up to ₹18 LPA'],
  ])('formats %j as "%s"', (fields, expectedText) => {
    expect(formatJobFacts({ ...JOB, ...fields })).toBe(expectedText);
  });
});
