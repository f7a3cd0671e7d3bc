import type { Adapters } from './adapters.module.js';
import { SystemClock } from './common/clock.js';
import type { Environment } from './config/environment.js';
import { createDisk } from './files/create-disk.js';
import { SmtpMailer } from './mail/smtp-mailer.js';
import { RelayPushSender } from './notifications/relay-push-sender.js';

export async function createProductionAdapters(environment: Environment): Promise<Adapters> {
  return {
    clock: new SystemClock(),
    disk: await createDisk(environment),
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: environment.PUSH_RELAY_URL ? new RelayPushSender(environment.PUSH_RELAY_URL) : undefined,
  };
}
