import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: getLaunchOptions(),
  },
});
