import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,dev}/**/*.test.ts'],
    // These hold app code, which Jest tests under the phone presets.
    exclude: ['**/node_modules', 'dev/{phone,preview,stand-ins}'],
    globalSetup: 'dev/requirePostgres.ts',
    // No test replaces a module, so the files can share their workers.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
