import { defineConfig } from '@playwright/test'

import { appUrl, chromiumPath, clockServer, mainServer, testTimeZone, type DevServer } from './e2e/support/environment'
import type { TestOptions } from './e2e/support/test'

function createServerEntry({ port, url, databaseUrl }: DevServer, flags: string) {
  return {
    command: `go -C server run ./dev -listen-address 127.0.0.1:${port} -app-url ${appUrl} -reset ${flags}`,
    env: { DATABASE_URL: databaseUrl, BLOB_URL: 'mem://' },
    url: `${url}/readyz`,
    timeout: 300_000,
  }
}

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    launchOptions: { executablePath: chromiumPath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: testTimeZone,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    apiUrl: mainServer.url,
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', testIgnore: '*.clock.spec.ts' },
    // These tests move the server's clock, so they run one at a time on a server of their own.
    { name: 'clock', testMatch: '*.clock.spec.ts', workers: 1, use: { apiUrl: clockServer.url } },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    createServerEntry(mainServer, `-fake-scan-reader -seed-time-zone ${testTimeZone}`),
    // This server reads photos with Tesseract where it is installed.
    createServerEntry(clockServer, '-no-seed'),
    {
      // Metro rebuilds changed files on each page load, so one that is already running is up to date.
      command: 'npm run e2e:app',
      url: `${appUrl}/status`,
      reuseExistingServer: true,
      timeout: 300_000,
    },
  ],
})
