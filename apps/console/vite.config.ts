import { defineConfig } from 'vite';

export default defineConfig({
  base: './',
  logLevel: 'warn',
  build: {
    // In kB. There is one bundle, so that an open tab never needs a file of an older release.
    chunkSizeWarningLimit: 1500,
    // The libraries' "use client" directives concern server rendering only.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
