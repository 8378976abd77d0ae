import { defineConfig } from 'vite';

export default defineConfig({
  base: '/t/',
  logLevel: 'warn',
  build: { reportCompressedSize: false, chunkSizeWarningLimit: 1200, modulePreload: { polyfill: false } },
});
