import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{contract,server,release}/**/*.test.ts'],
    // Each file runs a server with its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // Only to end a hang: no test is about speed.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
  },
});
