import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts}/**/*.test.ts'],
    // Every file starts its own backend and database, so files can share the imported modules.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
