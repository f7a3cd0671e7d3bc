import { z } from 'zod';
import { createNameSchema, createTextSchema } from '../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { domainEnum } from '../database/tables/index.js';
import { canonicalizeSkills, findCities } from './catalog.js';

const MAX_SKILL_LENGTH = 50;
const MAX_SKILL_COUNT = 30;
const MAX_CITY_NAME_LENGTH = 50;

export const domainSchema = z.enum(domainEnum.enumValues, 'Choose a job role from the list.').meta({ id: 'Domain' });

export const domainListSchema = z
  .array(domainSchema)
  .max(domainEnum.enumValues.length)
  .overwrite((domains) => [...new Set(domains)]);

export const skillListSchema = z
  .array(createNameSchema('A skill', MAX_SKILL_LENGTH))
  .transform(canonicalizeSkills)
  .refine((skills) => skills.length <= MAX_SKILL_COUNT, `Choose up to ${MAX_SKILL_COUNT} skills.`);

const citySpellingSchema = createTextSchema('The city', MAX_CITY_NAME_LENGTH)
  .min(1)
  .refine((spelling) => findCities(spelling).length > 0, {
    error: ({ input }) => `"${String(input)}" is not in our list of cities.`,
  });

export const citySchema = citySpellingSchema
  .transform((spelling): unknown => findCities(spelling))
  .pipe(z.tuple([z.string()], 'Choose one city, not a region.'))
  .transform(([city]) => city);

export function createCityListSchema(maxCount: number): z.ZodType<string[]> {
  return z
    .array(citySpellingSchema)
    .transform((spellings) => [...new Set(spellings.flatMap(findCities))])
    .refine((cities) => cities.length <= maxCount, `Choose up to ${maxCount} cities.`);
}

export const skillsQuerySchema = pageQuerySchema.pick({ limit: true }).extend({
  query: createTextSchema('A skill', MAX_SKILL_LENGTH).default(''),
});
export type SkillsQuery = z.output<typeof skillsQuerySchema>;

export const skillSuggestionsSchema = createPageSchema(z.string())
  .extend({ exactMatch: z.string().nullable().describe('The canonical name, when `query` spells a catalog skill.') })
  .meta({ id: 'SkillSuggestions' });
export type SkillSuggestions = z.input<typeof skillSuggestionsSchema>;
