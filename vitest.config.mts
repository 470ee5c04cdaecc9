import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: {
    alias: {
      '@': folder('src'),
      '@assets': folder('assets'),
      '@domain': folder('supabase/functions/_shared/domain'),
    },
  },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{supabase/functions,tools,dev,bench}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/start-stack.ts',
          setupFiles: 'test/support/heal-senders.ts',
          // The sweep and the senders' faults reach every account, so one file runs at a time.
          fileParallelism: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'reference',
          include: ['test/reference/**/*.test.ts'],
          globalSetup: 'test/support/reference-data.ts',
          testTimeout: 300_000,
        },
      },
      {
        extends: true,
        test: { name: 'release', include: ['test/release/**/*.test.ts'], hookTimeout: 900_000 },
      },
    ],
  },
});
