import { defineConfig } from 'vite';
import { createBasemapPlugin } from './basemapPlugin.mts';

// `.web.*` selects the libraries' own browser files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-markdown-display ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/preview`,
  plugins: [createBasemapPlugin()],
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  // Stopping an Animated animation reads `global`.
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
