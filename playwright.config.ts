import {defineConfig} from '@playwright/test';
import which from 'which';

import type {AppOptions} from './e2e/support/fixtures';

const apiPort = Number(process.env.E2E_PORT ?? 8100);
const previewPort = apiPort + 1;
const viteOptions = '--config dev/preview/vite.config.mts';

const SMALL_VIEWPORT = {width: 320, height: 568};
const SCREENSHOT_VARIANTS = {
  light: {},
  dark: {colorScheme: 'dark'},
  small: {viewport: SMALL_VIEWPORT},
  zulu: {viewport: SMALL_VIEWPORT, language: 'zu'},
} as const;

export default defineConfig<AppOptions>({
  timeout: 180_000,
  expect: {timeout: 20_000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 390, height: 844},
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      use: {...options, deviceScaleFactor: 2, screenshotDirectory: `screenshots/${variant}`},
    })),
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev.temporary_server ${apiPort}`,
      url: `http://127.0.0.1:${apiPort}/health`,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
      timeout: 180_000,
    },
    {
      command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions} --logLevel silent --port ${previewPort}`,
      url: `http://127.0.0.1:${previewPort}`,
      env: {API_PORT: String(apiPort)},
      timeout: 180_000,
    },
  ],
});
