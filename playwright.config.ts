import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const baseURL = 'http://127.0.0.1:4173';
const chromium = process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromium, args: ['--disable-quic'] },
  },
  webServer: { command: 'npm run serve', url: baseURL, env: { NO_UPDATE_CHECK: '1' } },
});
