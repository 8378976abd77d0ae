import { constants } from 'node:zlib';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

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

/** `device/install.web.ts` registers the worker, for drivers. A new version takes over once the app has been closed. */
const installable = () =>
  VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Haulyard',
      short_name: 'Haulyard',
      theme_color: '#ffffff',
      background_color: '#131315',
      icons: [192, 512].flatMap((size) =>
        ['any', 'maskable'].map((purpose) => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
          purpose,
        })),
      ),
    },
    workbox: {
      globPatterns: ['index.html', 'icon.svg', 'assets/*.{js,mjs,css}', 'assets/*-latin-*.woff2'],
      // The server has pages of its own, such as tracking and payment, which the worker must leave alone.
      navigateFallbackAllowlist: [/^\/($|\?|(route|stops|loads|shift|inspect|outbox|messages|profile)\b)/],
      importScripts: ['open-on-tap.js'],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
    },
  });

export default defineConfig(({ mode }) => ({
  plugins: [
    react(),
    worklets(),
    installable(),
    compression({
      algorithms: [
        defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
        'gzip',
      ],
    }),
  ],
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
