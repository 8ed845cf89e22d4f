import escapeHtml from 'escape-html';
import type { Email } from './emailSender.js';

type EmailContent = {
  to: string;
  subject: string;
  paragraphs: string[];
  code?: string;
  link?: { label: string; url: string };
};

const BODY_STYLE = 'max-width:520px;font:16px/1.5 system-ui,sans-serif;color:#0C1F2A';
const CODE_STYLE = 'padding:12px 16px;border-radius:12px;background:#E6EEF2;font:20px monospace';
const LINK_STYLE =
  'display:inline-block;padding:12px 20px;border-radius:12px;background:#086C8F;color:#FFFFFF;' +
  'font-weight:600;text-decoration:none';

/** Renders the text and HTML parts. Every field is plain text and is escaped here. */
export function renderEmail({ to, subject, paragraphs, code, link }: EmailContent): Email {
  const textBlocks = [...paragraphs];
  const htmlBlocks = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);

  if (code) {
    textBlocks.push(code);
    htmlBlocks.push(`<p style="${CODE_STYLE}">${escapeHtml(code)}</p>`);
  }
  if (link) {
    textBlocks.push(`${link.label}: ${link.url}`);
    htmlBlocks.push(
      `<p><a style="${LINK_STYLE}" href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a></p>`,
    );
  }

  return {
    to,
    subject,
    text: textBlocks.join('\n\n'),
    html: `<div style="${BODY_STYLE}"><h2>${escapeHtml(subject)}</h2>${htmlBlocks.join('')}</div>`,
  };
}
