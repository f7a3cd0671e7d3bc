export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Sent as the one-click unsubscribe headers of RFC 8058. */
  unsubscribeUrl?: string;
}

export abstract class Mailer {
  /** Rejects when the mail server does not accept `message`. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
