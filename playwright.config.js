const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/browser/chromium');

const port = Number(process.env.PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
