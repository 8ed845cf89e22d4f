import cors from 'cors';
import escapeHtml from 'escape-html';
import express from 'express';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/http/rateLimits.js';
import type { Email } from '../src/notifications/emailSender.js';
import { startServer, type RunningServer } from '../src/server.js';
import { FakePushSender } from './FakePushSender.js';
import { startSmtpSink } from './smtpSink.js';

/** Development and tests create every account and post every record from one address. */
export const RAISED_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  signUps: { points: 1_000_000, duration: 3600 },
  deviceRequests: { points: 1_000_000, duration: 60 },
};

/** Starts the real server with the stand-in senders, CORS for the preview, and `/dev/emails`. */
export async function startDevServer(
  environment: Record<string, string | undefined>,
): Promise<RunningServer & { dependencies: Dependencies }> {
  const smtpSink = await startSmtpSink();
  const config = parseConfig({ LOG_LEVEL: 'warn', ...environment, SMTP_URL: smtpSink.url });
  const dependencies = {
    ...createDependencies(config, RAISED_RATE_LIMITS),
    pushSender: new FakePushSender(),
  };

  const app = express();
  app.use(cors({ exposedHeaders: '*', maxAge: 3600 }));
  app.get('/dev/emails', (_request, response) => {
    const emails = smtpSink.emails.toReversed();
    response.format({
      json: () => response.json({ items: emails }),
      html: () => response.send(renderInbox(emails)),
    });
  });
  app.use(createApp(dependencies));

  const server = await startServer(dependencies, app);
  return { dependencies, port: server.port, stop: () => server.stop().then(smtpSink.close) };
}

function renderInbox(emails: Email[]): string {
  const sections = emails.map(({ to, html }) => `<hr><p>To: ${escapeHtml(to)}</p>${html}`);
  return `<h1>Sent emails (${emails.length})</h1>${sections.join('')}`;
}
