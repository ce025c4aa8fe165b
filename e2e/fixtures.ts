import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend({
  /** Matches the console errors that a test provokes on purpose. */
  expectedError: [null, { option: true }],

  app: async ({ page, baseURL, expectedError }, runTest) => {
    const violations = [];
    page.on('console', (message) => {
      if (message.type() === 'error' && !expectedError?.test(message.text())) {
        violations.push(`console.error: ${message.text()}`);
      }
    });
    page.on('pageerror', (error) => violations.push(`Uncaught: ${error.stack}`));
    page.on('websocket', (socket) => violations.push(`WebSocket: ${socket.url()}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        violations.push(`Request: ${url}`);
      }
    });

    await runTest(createAppDriver(page));

    expect(violations).toEqual([]);
  },
});

export { expect };
