import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PORT = Number(process.env.PREVIEW_PORT ?? 3000);

/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

/** react-native-flash-message ships JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_FILES = [
  /apps\/mobile\/(src|dev)\/.*\.tsx?$/,
  /node_modules\/(react-native-(reanimated|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
];

/** Runs the Babel plugin that Metro runs for phones. Reanimated reads its closure annotations. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_FILES },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: {
    ...GLOBALS,
    'import.meta.env.API_PORT': JSON.stringify(process.env.PORT ?? '4000'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: { port: PORT, strictPort: true },
  preview: { port: PORT },
});
