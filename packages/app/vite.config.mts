import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const server = process.env.HAULYARD_SERVER ?? 'http://127.0.0.1:3000';

/** Babel is by far the slowest step, so it sees only the files that can hold a worklet. */
const worklets = () =>
  babel({
    exclude: [
      /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|wagmi-charts|redash)\/)/,
      /\0/,
    ],
    sourceMap: false,
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: {
          filter: { code: /['"]worklet['"]|\buse(Animated\w+|DerivedValue|FrameCallback|\w+Gesture)\(/ },
        },
      },
    ],
  });

export default defineConfig(({ mode }) => ({
  plugins: [react(), worklets()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' }, plugins: [worklets()] },
  },
  build: {
    // The server's content security policy allows no fonts as data URLs.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { pluginTimings: false }, moduleTypes: { '.js': 'jsx' } },
  },
  logLevel: mode === 'production' ? 'warn' : 'info',
  server: {
    proxy: Object.fromEntries(
      ['/api', '/geocode', '/maps'].map((path) => [
        path,
        { target: server, changeOrigin: true, ws: true, rewriteWsOrigin: true },
      ]),
    ),
  },
}));
