import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The libraries ship `.web.js` files for react-native-web. The project has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  plugins: [react()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(fileName =>
        path.join(import.meta.dirname, fileName),
      ),
      moduleTypes,
    },
  },
}));
