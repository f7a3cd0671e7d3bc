import { z } from 'zod';
import { MAX_SALARY_LPA } from './limits';

const CURRENCY_PATTERN = /^(₹|rs\.?|inr)/;
const UNIT_PATTERN = /(lpa|lakhs?|lacs?|l)$/;
/** A comma before one or two digits is a decimal comma. Before three, it groups an amount in rupees. */
const LAKHS_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

/** Reads a salary in lakhs a year as people type it. A blank field gives null. */
export const salaryInputSchema = z.string().transform((text, context) => {
  if (text.trim() === '') {
    return null;
  }

  const amount = text.toLowerCase().replace(/\s/g, '').replace(CURRENCY_PATTERN, '').replace(UNIT_PATTERN, '');
  const salaryLpa = Number(amount.replace(',', '.'));
  if (!LAKHS_PATTERN.test(amount) || salaryLpa > MAX_SALARY_LPA) {
    context.addIssue({ code: 'custom', message: 'This field is in lakhs a year: for ₹12,00,000, enter 12.' });
  }
  return salaryLpa;
});
