const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = process.env.PREVIEW_PORT ?? 8083;
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking'],
    },
  },
  webServer: {
    command: `sirv dist/preview --single --dev --quiet --host 127.0.0.1 --port ${PORT}`,
    url: BASE_URL,
  },
});
