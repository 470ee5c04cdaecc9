import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@domain': folder('supabase/functions/_shared/domain') } },
  test: {
    projects: [
      { extends: true, test: { name: 'unit', include: ['{supabase/functions,tools,dev}/**/*.test.ts'] } },
    ],
  },
});
