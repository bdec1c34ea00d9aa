import react from '@vitejs/plugin-react';
import removeFlowTypes from 'flow-remove-types';
import {defineConfig, transformWithOxc, type Plugin} from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** These packages publish Flow types and JSX in `.js` files. */
const compileFlowAndJsx = {
  name: 'compile-flow-and-jsx',
  transform: {
    filter: {id: /node_modules\/react-native-(calendars|swipe-gestures)\/.*\.js$/},
    handler: (code, id) =>
      transformWithOxc(removeFlowTypes(code, {all: true}).toString(), id, {lang: 'jsx'}),
  },
} satisfies Plugin;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  plugins: [{...compileFlowAndJsx, enforce: 'pre'}, react()],
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    rolldownOptions: {plugins: [compileFlowAndJsx], resolve: {extensions: EXTENSIONS}},
  },
  build: {outDir: '../../build/preview', emptyOutDir: true, minify: false},
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: path => path.slice('/api'.length),
        ws: true,
      },
    },
  },
}));
