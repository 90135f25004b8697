import {defineConfig} from '@playwright/test'

import {CHROMIUM} from './support/chromium'

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM,
    viewport: {width: 390, height: 844},
    timezoneId: 'Europe/Belgrade',
    // Only the tests of the offline page want one; it would hide requests from the others.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
})
