import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium';

const PORT = 8099;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `expo export --platform web --output-dir dist dev && expo serve dev/dist --port ${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PORT,
    timeout: 300_000,
  },
});
