import { SystemClock } from '../src/common/clock.js';
import { runEntryPoint } from '../src/config/run-entry-point.js';
import { createApplication } from '../src/create-application.js';
import { Database } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDisk } from '../src/files/create-disk.js';
import { startApplication } from '../src/start-application.js';
import { createDatabaseIfMissing } from './database-server.js';
import { printDemoAccounts } from './demo/print-demo-accounts.js';
import { seedDemoData } from './demo/seed-demo-data.js';
import { createDevEnvironment } from './dev-environment.js';
import { ConsoleMailer } from './fakes/console-mailer.js';
import { FakePushSender } from './fakes/fake-push-sender.js';
import { FakeReceiptVerifier } from './fakes/fake-receipt-verifier.js';
import { FakesModule } from './fakes/fakes.module.js';

await runEntryPoint(async () => {
  const environment = createDevEnvironment(process.env);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);

  const mailer = new ConsoleMailer();
  const pushSender = new FakePushSender();
  const application = await createApplication({
    environment,
    adapters: {
      clock: new SystemClock(),
      disk: await createDisk(environment),
      mailer,
      pushSender,
      receiptVerifier: new FakeReceiptVerifier(),
    },
    logger: ['warn'],
    extraModules: [FakesModule.register(mailer, pushSender)],
  });
  // The browser preview is served from another port.
  application.enableCors();

  if (process.env.DEMO_DATA !== 'false') {
    await seedDemoData(application);
    await printDemoAccounts(application.get(Database));
  }

  await startApplication(application, environment.PORT);
  console.log(`Mauka API: ${environment.PUBLIC_URL}`);
});
