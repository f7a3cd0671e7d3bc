import { excludeSkills, mergeTypedSkills, splitTypedSkills } from './skillInput';

describe('splitTypedSkills', () => {
  it('splits at commas, semicolons and line breaks, and drops blanks', () => {
    expect(splitTypedSkills(' java, spring boot;CI/CD\nSQL, ,')).toEqual(['java', 'spring boot', 'CI/CD', 'SQL']);
  });
});

describe('mergeTypedSkills', () => {
  it('keeps the first of the spellings that differ in case or spacing', () => {
    expect(mergeTypedSkills(['Spring Boot'], 'springboot, AWS, aws')).toEqual(['Spring Boot', 'AWS']);
  });

  it('keeps C, C++ and C# distinct', () => {
    expect(mergeTypedSkills(['C'], 'C++, C#')).toEqual(['C', 'C++', 'C#']);
  });
});

describe('excludeSkills', () => {
  it('compares whole names, ignoring case', () => {
    expect(excludeSkills(['Java', 'JavaScript'], ['java'])).toEqual(['JavaScript']);
  });
});
