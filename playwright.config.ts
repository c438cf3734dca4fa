import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8090;
const API_PORT = 8080;
/** Set APP_URL to test against a running `npm run dev` instead of a fresh export. */
const appUrl = process.env.APP_URL ?? `http://localhost:${EXPORT_PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'e2e/bench', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'vi-VN',
    timezoneId: 'Asia/Ho_Chi_Minh',
    actionTimeout: 20_000,
    launchOptions: {
      args: ['--use-fake-device-for-media-stream'],
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  webServer: [
    {
      command: `expo export dev --platform web && expo serve dev/dist --port ${EXPORT_PORT}`,
      url: appUrl,
      reuseExistingServer: process.env.APP_URL !== undefined,
      timeout: 600_000,
    },
    {
      command: 'npm run dev:server',
      env: {
        PORT: String(API_PORT),
        DATABASE_URL: process.env.DATABASE_URL ?? 'postgres://localhost/vaoca_e2e',
      },
      url: `http://localhost:${API_PORT}/healthz`,
      reuseExistingServer: true,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      timeout: 600_000,
    },
  ],
});
