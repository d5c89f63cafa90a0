import { test as base, expect } from '@playwright/test';

import { type ServerProcess, startServerProcess } from '../../backend/tests/support/serverProcess';

/** Each worker gets a real backend that serves the web build. An uncaught error fails its test. */
export const test = base.extend<object, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const server = await startServerProcess({ WEB_DIR: process.env.WEB_DIR! });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.address),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
