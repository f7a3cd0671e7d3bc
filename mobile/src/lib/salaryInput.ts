import { z } from 'zod';
import { MAX_SALARY_LPA } from './limits';

const CURRENCY_PATTERN = /^(₹|rs\.?|inr)/;
const UNIT_PATTERN = /(lakhs?|lacs?|l)(p\.?a|perannum|peryear|ayear)?\.?$/;
/** A comma before one or two digits is a decimal comma. Before three, it groups an amount in rupees. */
const LAKHS_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const RUPEES_PATTERN = /^\d[\d,]{3,}/;

/** Reads a salary in lakhs a year as people type it. A blank field gives null. */
export const salaryInputSchema = z.string().transform((text, context) => {
  if (text.trim() === '') {
    return null;
  }

  const amount = text.toLowerCase().replace(/\s/g, '').replace(CURRENCY_PATTERN, '').replace(UNIT_PATTERN, '');
  const salaryLpa = Number(amount.replace(',', '.'));
  if (!LAKHS_PATTERN.test(amount) || salaryLpa > MAX_SALARY_LPA) {
    const message = RUPEES_PATTERN.test(amount)
      ? 'This field is in lakhs a year: for ₹12,00,000, enter 12.'
      : 'Enter one number in lakhs a year, such as 12 or 12.75.';
    context.addIssue({ code: 'custom', message });
  }
  return salaryLpa;
});
