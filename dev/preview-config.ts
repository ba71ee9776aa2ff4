import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// React Native libraries ship their browser code as .web files, and some ship JSX in .js files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

const REACT_NATIVE_GLOBALS = { global: 'globalThis', __DEV__: 'false' };

export function createPreviewConfig(apiUrl: string): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('preview', import.meta.url)),
    publicDir: fileURLToPath(new URL('../mobile/assets/map/raster', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../.data/vite', import.meta.url)),
    logLevel: 'error',
    plugins: [react()],
    define: { ...REACT_NATIVE_GLOBALS, 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
    resolve: {
      // The only alias: it names the renderer. Stand-ins reach the app through its Device.
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    // Compiles the app as soon as the server starts, instead of at the first request.
    server: { warmup: { clientFiles: ['./main.tsx', '../../mobile/src/screens/**/*Screen.tsx'] } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define: REACT_NATIVE_GLOBALS },
      },
    },
    build: {
      // main.tsx preloads every screen, so the entry needs no table of chunks to preload.
      modulePreload: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
}
