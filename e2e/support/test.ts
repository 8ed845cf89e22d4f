import { test as baseTest, expect } from '@playwright/test';
import { createCompany } from './company';

export { expect };

export const test = baseTest.extend({
  apiUrl: ['', { option: true }],

  /** A new company with an owner and no vessels. */
  company: async ({ request, apiUrl }, provide) => provide(await createCompany(request, apiUrl)),

  /** A page with a phone's insets. The test fails if the app logs an error. */
  page: async ({ page, context }, provide) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });

    // Against a development server, Fast Refresh would otherwise reload the app mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs every refused or failed request.
      const isRequestLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** Starts the app at a path, signed in as the company's owner or another user. */
  openApp: async ({ page, company }, provide) => {
    await provide(async (path = '/', { token } = company.owner) => {
      await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
        times: 1,
      });
      await page.goto('/blank');
      await page.evaluate((value) => {
        localStorage.removeItem('daytank.cache');
        localStorage.setItem('daytank.session-token', value);
      }, token);
      await page.goto(path);
    });
  },
});

/** Screens below the current one stay in the document, so text is matched among visible elements. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name });
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}
