import { salaryInputSchema } from './salaryInput';

describe('salaryInputSchema', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['12.', 12],
    ['.5', 0.5],
    ['₹12', 12],
    ['Rs. 12', 12],
    ['12 LPA', 12],
    ['12L', 12],
    ['12 lacs p.a.', 12],
    ['12 lakhs per annum', 12],
    ['999', 999],
    [' ', null],
  ])('reads "%s" as %s', (text, expectedSalaryLpa) => {
    expect(salaryInputSchema.parse(text)).toBe(expectedSalaryLpa);
  });

  it.each(['12,00,000', '₹1200000/-', '50,000', '1000'])('says that the field is in lakhs for "%s"', (text) => {
    expect(() => salaryInputSchema.parse(text)).toThrow('This field is in lakhs');
  });

  it.each(['twelve', '₹', '-5', '10-12', '1e2', '12.555'])('asks for one number instead of "%s"', (text) => {
    expect(() => salaryInputSchema.parse(text)).toThrow('Enter one number');
  });
});
