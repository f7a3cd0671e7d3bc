import { integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

export const domainEnum = pgEnum('job_domain', [
  'software',
  'frontend',
  'backend',
  'fullStack',
  'mobile',
  'qa',
  'devOps',
  'dataAnalytics',
  'businessAnalytics',
  'dataScience',
  'uiUx',
  'productManagement',
  'itSecurity',
  'blockchain',
  'arVr',
  'iot',
]);

/** Assigns an integer to each skill key in use, so that the match score intersects integer arrays. */
export const skills = pgTable('skills', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  key: text().notNull().unique(),
  /** Refreshed hourly. It orders suggestions and the feed index, so it need not be exact. */
  openJobCount: integer().notNull().default(0),
});
