import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export type Email = { to: string; subject: string; text: string; html: string };

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export function createSmtpSender(smtpUrl: string, from: string): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
