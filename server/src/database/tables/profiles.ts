import { boolean, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { domainEnum } from './catalog.js';
import { salaryLpa, timestampMs } from './column-types.js';
import { companies } from './companies.js';

export const profiles = pgTable('profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  name: text().notNull().default(''),
  photoKey: text(),
  currentCity: text().notNull().default(''),
  phoneNumber: text(),
  portfolioUrl: text(),
  isFresher: boolean().notNull().default(false),
  /** Always 0 for a fresher. */
  experienceMonths: integer().notNull().default(0),
  currentRole: text(),
  currentCompany: text(),
  noticePeriodDays: integer(),
  degree: text(),
  college: text(),
  graduationYear: integer(),
  skills: text().array().notNull().default([]),
  /** `skillIds[i]` identifies `skills[i]`. */
  skillIds: integer().array().notNull().default([]),
  preferredCities: text().array().notNull().default([]),
  remoteOk: boolean().notNull().default(false),
  domains: domainEnum().array().notNull().default([]),
  expectedSalaryLpa: salaryLpa(),
  resumeKey: text(),
  resumeFileName: text(),
  resumeUploadedAt: timestampMs(),
  /** The catalog skills found at upload. Null when the PDF has no text. */
  resumeSkills: text().array(),
  onboardingStep: integer().notNull().default(1),
  onboardingCompletedAt: timestampMs(),
});
export type ProfileRow = typeof profiles.$inferSelect;

export const profileViews = pgTable(
  'profile_views',
  {
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The IST calendar date. */
    viewedOn: date().notNull(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
  },
  (table) => [primaryKey({ columns: [table.seekerId, table.viewedOn, table.companyId] })],
);
