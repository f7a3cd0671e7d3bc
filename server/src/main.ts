import { ConsoleLogger } from '@nestjs/common';
import { parseEnvironment } from './config/environment.js';
import { runEntryPoint } from './config/run-entry-point.js';
import { createApplication } from './create-application.js';
import { checkDatabase } from './database/check-database.js';
import { Database } from './database/database.js';
import { createProductionAdapters } from './production-adapters.js';
import { startApplication } from './start-application.js';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const application = await createApplication({
    environment,
    adapters: await createProductionAdapters(environment),
    logger: new ConsoleLogger({ json: true }),
    requestLog: process.stdout,
  });

  await checkDatabase(application.get(Database), environment.DATABASE_URL);
  await startApplication(application, environment.PORT);
});
