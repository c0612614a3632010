import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const resolvePath = (relativePath: string): string => fileURLToPath(new URL(relativePath, import.meta.url));

// The `.web` extensions let libraries find their own web builds. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries ship JSX in .js files, and import names that react-native-web lacks.
const libraryOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

export default defineConfig(({ mode }) => {
  const workletsPlugin = createWorkletsPlugin(resolvePath('../node_modules/.cache/worklets'));
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: resolvePath('.'),
    logLevel: 'error',
    plugins: [workletsPlugin],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { ...libraryOptions, input: [resolvePath('index.html'), resolvePath('phone.html')] },
    },
  };
});
