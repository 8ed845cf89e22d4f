import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/notifications/emailSender.js';

export type SmtpSink = { url: string; emails: Email[]; close: () => Promise<void> };

/** Starts an SMTP server on a free loopback port that keeps every email and delivers none. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '', html = '' }) => {
          for (const { address } of envelope.rcptTo)
            emails.push({ to: address, subject, text, html });
          callback();
        }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
