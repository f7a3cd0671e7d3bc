import { createTransport } from 'nodemailer';
import { Mailer, type MailMessage } from './mailer.js';

/** Below the app's request timeout of 15 s, so that the sign-in screen receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer extends Mailer {
  private readonly transport;

  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    super();
    this.transport = createTransport({
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail({ unsubscribeUrl, ...message }: MailMessage): Promise<void> {
    const unsubscribeFields = unsubscribeUrl && {
      list: { unsubscribe: unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    };
    await this.transport.sendMail({ from: this.sender, ...message, ...unsubscribeFields });
  }
}
