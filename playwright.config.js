const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/browser');

const port = Number(process.env.PORT ?? 8090);

module.exports = defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'node dev/server.js',
    env: { PORT: String(port) },
    // The bundle's address answers once the bundle is built.
    url: `http://127.0.0.1:${port}/dev/index.bundle?platform=web&dev=true&minify=false&lazy=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
