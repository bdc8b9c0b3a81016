import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './chromium';
import { TEST_DATABASE_URL } from './database';

const API_PORT = process.env.E2E_API_PORT ?? '4010';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '3010';

/** Covers a first Go build, which takes minutes on two cores. */
const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  testMatch: '*.spec.ts',
  globalTeardown: './database.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'go run ./dev',
      cwd: '../../../servers/api',
      env: { CGO_ENABLED: '0', DATABASE_URL: TEST_DATABASE_URL, HOST: '127.0.0.1', PORT: API_PORT },
      url: `http://127.0.0.1:${API_PORT}/readyz`,
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      // A static build loads faster than Vite's dev server, and can run beside it.
      command: 'vite build --logLevel error && vite preview',
      cwd: '../dev',
      env: { NODE_ENV: 'development', PORT: API_PORT, PREVIEW_PORT },
      url: `http://localhost:${PREVIEW_PORT}`,
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
