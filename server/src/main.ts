import { ConsoleLogger } from '@nestjs/common';
import { SystemClock } from './common/clock.js';
import { parseEnvironment } from './config/environment.js';
import { runEntryPoint } from './config/run-entry-point.js';
import { createApplication } from './create-application.js';
import { checkDatabase } from './database/check-database.js';
import { Database } from './database/database.js';
import { createDisk } from './files/create-disk.js';
import { SmtpMailer } from './mail/smtp-mailer.js';
import { RelayPushSender } from './notifications/relay-push-sender.js';
import { startApplication } from './start-application.js';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const application = await createApplication({
    environment,
    adapters: {
      clock: new SystemClock(),
      disk: await createDisk(environment),
      mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
      pushSender: environment.PUSH_RELAY_URL ? new RelayPushSender(environment.PUSH_RELAY_URL) : undefined,
    },
    logger: new ConsoleLogger({ json: true }),
    requestLog: process.stdout,
  });

  await checkDatabase(application.get(Database), environment.DATABASE_URL);
  await startApplication(application, environment.PORT);
});
