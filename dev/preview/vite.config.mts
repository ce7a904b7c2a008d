import type { ClientRequest } from 'node:http';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const { PORT = '4000', PREVIEW_PORT = '5173' } = process.env;
const PROJECT_ROOT = path.join(import.meta.dirname, '../..');

/** Libraries ship their own `.web` files. The project has none. */
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated needs its Babel plugin on every file that defines a worklet, in the app and in libraries. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(\/src\/ui\/.*\.tsx?|\/(bottom-sheet|react-native-reanimated|react-native-worklets)\/.*\.js)$/,
      code: /worklet|react-native-reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_ROOT,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** A browser cannot set a WebSocket header, so the preview sends the token as a query parameter. */
function moveTokenToHeader(request: ClientRequest): void {
  const url = new URL(request.path, 'http://localhost');
  request.setHeader('authorization', `Bearer ${url.searchParams.get('token')}`);
  request.path = url.pathname;
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS, tsconfigPaths: true },
  optimizeDeps: {
    entries: ['index.html', 'app.html'],
    rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions: EXTENSIONS } },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { input: ['index.html', 'app.html'].map(fileName => path.join(import.meta.dirname, fileName)) },
  },
  server: {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://localhost:${PORT}`,
        ws: true,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
        configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
      },
    },
  },
  preview: { port: Number(PREVIEW_PORT) },
  clearScreen: false,
}));
