import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium';
import { PHONE } from './support/devices';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './support/buildWebApp.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // Tests wait for conditions, so these limits matter only on an overloaded machine.
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 60_000 } },
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    // Euros and kilometres.
    locale: 'en-IE',
    timezoneId: 'UTC',
    permissions: ['geolocation'],
    // Precaching would download the whole app in every test. The offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
});
