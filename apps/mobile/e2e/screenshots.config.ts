import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.ts',
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: '320x568', use: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 } },
  ],
});
