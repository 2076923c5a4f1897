import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{app,components,hooks,lib,engine,scripts,plugins,test}/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    setupFiles: ['test/seed.ts'],
    testTimeout: 120_000,
  },
});
