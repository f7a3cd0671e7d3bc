import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import {
  citySchema,
  createCityListSchema,
  domainListSchema,
  domainSchema,
  skillListSchema,
} from '../catalog/catalog.schemas.js';
import {
  allowBlank,
  createNameSchema,
  createTextSchema,
  salaryLpaSchema,
  timestampSchema,
  webUrlSchema,
} from '../common/field-schemas.js';
import { PROFILE_PARTS } from './completeness.js';

export const ONBOARDING_STEP_COUNT = 4;
const MAX_TEXT_LENGTH = 100;
const MAX_PREFERRED_CITY_COUNT = 5;
const MAX_CAREER_YEARS = 50;
const MAX_NOTICE_PERIOD_DAYS = 180;
const GRADUATION_YEAR_RANGE = { min: 1970, max: 2100 };

export const noticePeriodDaysSchema = z
  .int(`The notice period must be from 0 to ${MAX_NOTICE_PERIOD_DAYS} days.`)
  .min(0)
  .max(MAX_NOTICE_PERIOD_DAYS);

const phoneNumberSchema = createTextSchema('The phone number', MAX_TEXT_LENGTH)
  .transform((text) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'IN');
    return phoneNumber?.isValid() ? phoneNumber.formatInternational() : undefined;
  })
  .pipe(z.string('Enter a valid phone number, such as 98765 43210.'));

export const updateProfileRequestSchema = z
  .object({
    name: createNameSchema('Your name', MAX_TEXT_LENGTH),
    currentCity: citySchema,
    phoneNumber: allowBlank(phoneNumberSchema),
    portfolioUrl: allowBlank(webUrlSchema),
    isFresher: z.boolean(),
    experienceMonths: z
      .int(`Experience must be from 0 to ${MAX_CAREER_YEARS} years.`)
      .min(0)
      .max(MAX_CAREER_YEARS * 12),
    currentRole: allowBlank(createTextSchema('Your role', MAX_TEXT_LENGTH)),
    currentCompany: allowBlank(createTextSchema('The company name', MAX_TEXT_LENGTH)),
    noticePeriodDays: noticePeriodDaysSchema.nullable(),
    degree: allowBlank(createTextSchema('The degree', MAX_TEXT_LENGTH)),
    college: allowBlank(createTextSchema('The college name', MAX_TEXT_LENGTH)),
    graduationYear: z
      .int('Enter the year in four digits, such as 2026.')
      .min(GRADUATION_YEAR_RANGE.min)
      .max(GRADUATION_YEAR_RANGE.max)
      .nullable(),
    skills: skillListSchema.refine((skills) => skills.length > 0, 'Add at least one skill.'),
    preferredCities: createCityListSchema(MAX_PREFERRED_CITY_COUNT),
    remoteOk: z.boolean(),
    domains: domainListSchema,
    expectedSalaryLpa: salaryLpaSchema.nullable(),
    onboardingStep: z.int().min(1).max(ONBOARDING_STEP_COUNT),
  })
  .partial()
  .meta({ id: 'UpdateProfileRequest' });
export type UpdateProfileRequest = z.output<typeof updateProfileRequestSchema>;

/** The fields that a company sees once the seeker has applied. */
export const sharedProfileSchema = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  currentCity: z.string(),
  phoneNumber: z.string().nullable(),
  portfolioUrl: z.string().nullable(),
  isFresher: z.boolean(),
  experienceMonths: z.int(),
  currentRole: z.string().nullable(),
  currentCompany: z.string().nullable(),
  noticePeriodDays: z.int().nullable(),
  degree: z.string().nullable(),
  college: z.string().nullable(),
  graduationYear: z.int().nullable(),
  skills: z.array(z.string()),
  preferredCities: z.array(z.string()),
  remoteOk: z.boolean(),
  domains: z.array(domainSchema),
  expectedSalaryLpa: z.number().nullable(),
  resumeFileName: z.string().nullable(),
  resumeUploadedAt: timestampSchema.nullable(),
});

export const profileSchema = sharedProfileSchema
  .extend({
    userId: z.string(),
    resumeUrl: z.string().nullable().describe('A signed path that expires after 10 minutes.'),
    onboardingStep: z.int(),
    onboardingCompletedAt: timestampSchema.nullable(),
    completeness: z.int(),
    missingParts: z.array(z.enum(PROFILE_PARTS).meta({ id: 'ProfilePart' })),
    views30d: z.int(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.input<typeof profileSchema>;

export const resumeFileNameSchema = z.string('The file name is not valid.').trim().optional();

export const resumeSkillsSchema = z
  .object({ skills: z.array(z.string()), hasText: z.boolean().describe('False for a scanned PDF.') })
  .meta({ id: 'ResumeSkills' });
export type ResumeSkills = z.input<typeof resumeSkillsSchema>;
