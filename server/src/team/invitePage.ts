import escapeHtml from 'escape-html';
import { inviteCodeSchema } from './inviteCodes.js';

const APP_INVITE_URL = 'daytank://accept-invite';

const STYLESHEET = `
  :root {
    color-scheme: light dark;
    --background: #F2F6F8; --card: #FFFFFF; --inset: #E6EEF2;
    --foreground: #0C1F2A; --muted: #526672; --accent: #086C8F; --on-accent: #FFFFFF;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0A141B; --card: #14222C; --inset: #1F313D;
      --foreground: #EDF5F9; --muted: #9BB0BD; --accent: #4CC2E8; --on-accent: #06202C;
    }
  }
  body {
    margin: 0; padding: 10vh 16px 16px;
    background: var(--background); color: var(--foreground); font: 1rem/1.5 system-ui, sans-serif;
  }
  main {
    max-width: 360px; margin: auto; padding: 28px 20px;
    border-radius: 20px; background: var(--card); text-align: center;
  }
  header { color: var(--accent); font-size: 1.125rem; font-weight: 700; }
  h1 { margin: 8px 0; font-size: 1.625rem; line-height: 1.2; }
  p { margin: 0; color: var(--muted); text-wrap: balance; }
  a {
    display: block; margin: 24px 0; padding: 14px; border-radius: 14px;
    background: var(--accent); color: var(--on-accent); font-weight: 600; text-decoration: none;
  }
  a:active { opacity: 0.8; }
  code {
    display: block; margin-top: 12px; padding: 14px 8px; border-radius: 14px;
    background: var(--inset); font: 600 1.125rem ui-monospace, monospace;
    -webkit-user-select: all; user-select: all;
  }
`;

/**
 * Does not look `code` up, so a mail scanner that follows the link learns and consumes nothing.
 * A tap opens the app: without the app, a redirect would replace the code with a browser error.
 */
export function renderInvitePage(code: string | undefined): string {
  const parsedCode = inviteCodeSchema.safeParse(code);
  if (!parsedCode.success) return renderIncompleteLinkPage();

  const escapedCode = escapeHtml(parsedCode.data);
  return renderPage(
    'Join your team',
    `<p>Accept your invitation in the Daytank app.</p>
    <a href="${APP_INVITE_URL}?code=${escapedCode}">Open Daytank</a>
    <p>If nothing opens, install Daytank on your phone and enter this invitation code.</p>
    <code translate="no">${escapedCode}</code>`,
  );
}

function renderIncompleteLinkPage(): string {
  return renderPage(
    'This link is incomplete',
    '<p>Open the link in your invitation again, or enter its code in the Daytank app.</p>',
  );
}

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title} · Daytank</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <main>
    <header>Daytank</header>
    <h1>${title}</h1>
    ${contentHtml}
  </main>
</body>
</html>`;
}
