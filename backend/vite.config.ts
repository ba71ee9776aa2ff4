import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    // The API starts parser-main.js from its own directory, so all chunks go there.
    assetsDir: '',
    rolldownOptions: { input: ['src/main.ts', 'src/import/parser-main.ts'] },
  },
  ssr: { noExternal: ['@hoverbook/core'] },
});
