import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  // Node loads these itself; Playwright's transform would break `import.meta`.
  build: { external: ['**/*.mjs'] },
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, locale: 'en-US', timezoneId: 'UTC', screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testIgnore: 'screens/**' },
    { name: 'screens', testMatch: 'screens/**/*.spec.js', use: { deviceScaleFactor: 2 } }
  ]
})
