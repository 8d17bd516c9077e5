import path from 'node:path';

import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries keep their browser builds in `.web` files. */
const extensions = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
];

/** React Native libraries publish JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'} as const;

/** Compiles worklets as Metro does, so that hooks need no dependency arrays. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: 'react-native-reanimated',
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: `${mode === 'development'}`};
  return {
    root: path.join(import.meta.dirname, 'dev/preview'),
    cacheDir: path.join(import.meta.dirname, '.cache/vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react(), workletsPlugin],
    define,
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
      },
    },
    server: {warmup: {clientFiles: ['./main.ts', './*/main.tsx']}},
    build: {
      // Only tests use the build, and they need readable stack traces.
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes},
    },
  };
});
