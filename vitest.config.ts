import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,content,dev,tools,bench}/**/*.test.ts', 'e2e/contract/*.test.ts'],
    setupFiles: ['core/test/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
  },
});
