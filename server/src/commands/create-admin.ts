import { createAdmin } from '../account/create-admin.js';
import { parseDatabaseUrl } from '../config/environment.js';
import { runEntryPoint } from '../config/run-entry-point.js';
import { checkDatabase } from '../database/check-database.js';
import { createPool, Database } from '../database/database.js';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const database = new Database(createPool(databaseUrl));
  await checkDatabase(database, databaseUrl);

  const admin = await createAdmin(database, process.argv[2] ?? '');
  console.log(`${admin.email} is an admin and can sign in from the app.`);
  await database.pool.end();
});
