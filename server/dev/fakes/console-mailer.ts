import { Mailer, type MailMessage } from '../../src/mail/mailer.js';

/** Prints each message's subject, which for a sign-in includes the code, and keeps the message in memory. */
export class ConsoleMailer extends Mailer {
  readonly sentMails: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.sentMails.push(message);
    console.log(`E-mail to ${message.to}: ${message.subject}`);
    return Promise.resolve();
  }
}
