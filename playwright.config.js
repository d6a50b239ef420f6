import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  projects: [
    { name: 'app', testIgnore: 'integrations/**' },
    { name: 'integrations', testDir: 'e2e/integrations' },
  ],
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
});
