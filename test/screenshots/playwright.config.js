const { defineConfig } = require('@playwright/test');

const tests = require('../../playwright.config');

module.exports = defineConfig({
  ...tests,
  testDir: '.',
  testMatch: '*.shots.js',
  outputDir: '../../test-results',
  timeout: 600_000,
  webServer: { ...tests.webServer, cwd: '../..' },
});
