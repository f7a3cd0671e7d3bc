import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Domain, type Profile, type UpdateProfileRequest } from '../../api/generated';
import { salaryInputSchema } from '../../lib/salaryInput';
import { mergeTypedSkills } from '../../lib/skillInput';

/** What the fields of all four sections hold, valid or not. */
export const profileValuesSchema = z.object({
  name: z.string(),
  currentCity: z.string(),
  phoneNumber: z.string(),
  portfolioUrl: z.string(),
  isFresher: z.boolean(),
  experienceMonths: z.number(),
  currentRole: z.string(),
  currentCompany: z.string(),
  noticePeriodDays: z.number().nullable(),
  degree: z.string(),
  college: z.string(),
  graduationYear: z.number().nullable(),
  skills: z.array(z.string()),
  skillText: z.string(),
  preferredCities: z.array(z.string()),
  remoteOk: z.boolean(),
  domains: z.array(z.enum(Domain)),
  expectedSalaryLpa: z.string(),
});
export type ProfileValues = z.output<typeof profileValuesSchema>;

export interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues, unknown, UpdateProfileRequest>;
}

/** Validates one section, and converts it to the request that saves it. */
export type SectionSchema = z.ZodType<UpdateProfileRequest, ProfileValues>;

export function toProfileValues(profile: Profile): ProfileValues {
  return profileValuesSchema.parse({
    ...profile,
    phoneNumber: profile.phoneNumber ?? '',
    portfolioUrl: profile.portfolioUrl ?? '',
    currentRole: profile.currentRole ?? '',
    currentCompany: profile.currentCompany ?? '',
    degree: profile.degree ?? '',
    college: profile.college ?? '',
    skillText: '',
    expectedSalaryLpa: String(profile.expectedSalaryLpa ?? ''),
  });
}

export const basicsSchema: SectionSchema = profileValuesSchema
  .extend({ name: z.string().trim().min(1, 'Enter your name.'), currentCity: z.string().min(1, 'Choose your city.') })
  .transform(({ name, currentCity, phoneNumber, portfolioUrl }) => ({ name, currentCity, phoneNumber, portfolioUrl }));

export const experienceSchema: SectionSchema = profileValuesSchema
  .refine(({ isFresher, experienceMonths }) => isFresher || experienceMonths > 0, {
    path: ['experienceMonths'],
    error: 'Choose your experience, or turn on Fresher.',
  })
  .transform(
    ({
      isFresher,
      currentRole,
      degree,
      college,
      graduationYear,
      experienceMonths,
      currentCompany,
      noticePeriodDays,
    }) =>
      isFresher
        ? { isFresher, currentRole, degree, college, graduationYear, currentCompany: null, noticePeriodDays: null }
        : { isFresher, currentRole, experienceMonths, currentCompany, noticePeriodDays },
  );

export const skillsSchema: SectionSchema = profileValuesSchema
  .transform(({ skills, skillText }) => ({ skills: mergeTypedSkills(skills, skillText) }))
  .refine(({ skills }) => skills.length > 0, { path: ['skills'], error: 'Add at least one skill.' });

export const preferencesSchema: SectionSchema = profileValuesSchema
  .extend({ expectedSalaryLpa: salaryInputSchema })
  .transform(({ preferredCities, remoteOk, domains, expectedSalaryLpa }) => ({
    preferredCities,
    remoteOk,
    domains,
    expectedSalaryLpa,
  }));
