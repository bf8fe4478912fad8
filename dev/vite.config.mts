import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Applies the Babel plugin that Reanimated requires, as Metro does. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/(\.vite|react-dom)\// },
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('browser', import.meta.url)),
  plugins: [transformWorklets()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [transformWorklets()],
    },
  },
  build: {
    outDir: '../../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
