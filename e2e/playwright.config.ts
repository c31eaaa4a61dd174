import { defineConfig } from '@playwright/test';

import {
  apiAddress,
  apiUrl,
  appPort,
  appUrl,
  findChromium,
  getDatabaseUrl,
  shouldReuseServers,
  shouldSkipExport,
} from './support/environment';

const BUILD_TIMEOUT_MS = 600_000;

const serveCommand = `npx sirv dist --single --quiet --etag --host 127.0.0.1 --port ${appPort}`;

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI === undefined ? 0 : 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appUrl,
    locale: 'en',
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Without a GPU, Chromium emulates one, which costs more CPU than software compositing.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    storageState: {
      cookies: [],
      origins: [
        {
          origin: appUrl,
          localStorage: [
            { name: 'dev.apiUrl', value: apiUrl },
            { name: 'dev.panel', value: 'hidden' },
          ],
        },
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'go run ./dev',
      cwd: '../server',
      env: { DATABASE_URL: getDatabaseUrl(), HTTP_ADDRESS: apiAddress },
      url: `${apiUrl}/healthz`,
      reuseExistingServer: shouldReuseServers,
      timeout: BUILD_TIMEOUT_MS,
    },
    {
      name: 'app',
      command: shouldSkipExport ? serveCommand : `npm run export && ${serveCommand}`,
      cwd: '../dev/mobile',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: appUrl,
      reuseExistingServer: shouldReuseServers,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
