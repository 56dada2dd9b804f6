import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

// In order of preference: the headless shell has no browser UI to render.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const MAIN_FLOW_FILES = [
  'main-job.spec.ts',
  'programs.spec.ts',
  'test-logins.spec.ts',
];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name))
    ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

const [width = 390, height = 844] =
  process.env.VIEWPORT?.split('x').map(Number) ?? [];

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  // The flows share the sample accounts.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // `npm test` runs the first. Visiting every screen too would double the time of CI.
  projects: [
    { name: 'main-flows', testMatch: MAIN_FLOW_FILES },
    { name: 'screens', testIgnore: MAIN_FLOW_FILES },
    { name: 'benchmarks', testDir: 'test/benchmarks' },
  ],
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width, height },
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
