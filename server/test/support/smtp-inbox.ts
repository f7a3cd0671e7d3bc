import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. `mails` holds the parsed messages. */
export async function startSmtpInbox() {
  const inbox = { mails: [], isRefusingMail: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const mail = await simpleParser(stream);
      if (inbox.isRefusingMail) {
        callback(new Error('Mailbox unavailable'));
        return;
      }
      inbox.mails.push(mail);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
