import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SETTINGS_MODULE,
} from './support/environment';

const servePreview = `serve --no-clipboard --no-request-logging -l tcp://127.0.0.1:${PREVIEW_PORT} mobile/dev/dist`;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 600_000, workers: 1 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: { actionTimeout: 20_000, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: `node e2e/support/startServer.mjs ${SETTINGS_MODULE} ${API_PORT}`,
      url: `${API_URL}/health`,
      cwd: ROOT_DIRECTORY,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: process.env.E2E_SKIP_BUILD
        ? `npx ${servePreview}`
        : `npm run export -w stepwell-preview && npx ${servePreview}`,
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
    },
  ],
});
