import {spawnSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {getLoopbackUrl} from './dev/ports';
import {TEST_PORTS} from './e2e/support/stack';

function findChromium(): string {
  const {stdout} = spawnSync(
    'command -v chromium || command -v chromium-browser',
    {shell: true, encoding: 'utf8'},
  );
  if (stdout === '') {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return stdout.trim();
}

const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? findChromium();
const PREVIEW_URL = getLoopbackUrl(TEST_PORTS.preview);

const SCREENSHOT_VARIANTS = [
  {name: 'light-390', colorScheme: 'light', width: 390, height: 844},
  {name: 'dark-390', colorScheme: 'dark', width: 390, height: 844},
  {name: 'light-320', colorScheme: 'light', width: 320, height: 640},
  {name: 'dark-320', colorScheme: 'dark', width: 320, height: 640},
  {
    name: 'large-text',
    colorScheme: 'light',
    width: 390,
    height: 844,
    textScale: 2,
  },
] as const;

export default defineConfig<{textScale: number}>({
  fullyParallel: true,
  workers: 2,
  // The report names a test that passed only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: CHROMIUM_PATH},
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    ...SCREENSHOT_VARIANTS.map(({name, width, height, ...options}) => ({
      name: `screenshots ${name}`,
      testDir: 'e2e/screenshots',
      use: {...options, viewport: {width, height}, deviceScaleFactor: 2},
    })),
  ],
  webServer: {
    command: 'node --import tsx e2e/support/startTestStack.ts',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
  },
});
