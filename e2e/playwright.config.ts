import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: 'test-results',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--disable-lcd-text'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.screens.ts', timeout: 600_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000, workers: 1 },
  ],
});
