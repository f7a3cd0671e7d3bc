import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database-server.js';
import { loadEnvironmentFile } from '../../src/config/run-entry-point.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  loadEnvironmentFile();
  const templateUrl = getSiblingDatabaseUrl(`test_template_${process.pid}`);
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);

  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
