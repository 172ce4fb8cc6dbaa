import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Gestures run in real time on a shared machine. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: {
    command: `sirv dist/preview --single --quiet --dev --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});
