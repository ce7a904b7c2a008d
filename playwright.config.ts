import { defineConfig } from '@playwright/test';
import { findChromium, PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, SERVER_URL } from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts';
const TIME_ZONE = 'America/New_York';
const env = { TZ: TIME_ZONE, PORT: String(SERVER_PORT), PUBLIC_URL: SERVER_URL, PREVIEW_PORT: String(PREVIEW_PORT) };

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: '75%',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        // Chromium otherwise renders its hidden address bar popups in every new window.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,SpareRendererForSitePerProcess,PaintHolding',
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screens/**' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/main.ts --temporary',
      cwd: 'server',
      env,
      url: `${SERVER_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: `vite build ${VITE_OPTIONS} --logLevel error && vite preview ${VITE_OPTIONS} --logLevel silent`,
      env,
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
