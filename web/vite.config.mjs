import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('/node_modules/')
      ? transformWithOxc(code, id, {lang: 'jsx'})
      : null,
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: './',
  plugins: [jsxInJsFiles],
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  build: {
    chunkSizeWarningLimit: 4000,
    // The libraries' "use client" lines mean nothing without a server.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
  server: {host: '127.0.0.1'},
}));
