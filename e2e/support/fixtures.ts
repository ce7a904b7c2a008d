import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from './environment';

/** The browser logs each failed request, which tests of offline and error states cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

function createStorageState(user) {
  const credentials = { name: 'secureStorage', value: JSON.stringify({ token: user.token, userId: user.id }) };
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage: [credentials] }] };
}

export const test = baseTest.extend({
  /**
   * `openApp(user?, { link }?)` launches the app on a new phone, signed in as `user`, and returns its page.
   * The test fails when any of its phones logs a console error.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const consoleErrors = [];

    await use(async (user?, { link = undefined } = {}) => {
      const context = await browser.newContext({ storageState: user ? createStorageState(user) : undefined });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      await page.goto(link ? `/app.html?link=${encodeURIComponent(link)}` : '/app.html');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
