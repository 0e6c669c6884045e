import {defineConfig} from 'vite';
import {createReactNativeWebConfig} from '../vite.shared.mjs';

const serverUrl = `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`;

const listenOptions = {
  host: '127.0.0.1',
  strictPort: true,
  // The server sends no CORS headers, so the preview reaches it through its own origin.
  proxy: {'^/(shares|events|p|board|assets|static)(/|\\?|$)': serverUrl},
};

export default defineConfig(({mode}) => ({
  ...createReactNativeWebConfig(mode),
  root: import.meta.dirname,
  server: {...listenOptions, port: Number(process.env.PREVIEW_PORT ?? 5173)},
  preview: {...listenOptions, port: Number(process.env.PREVIEW_PORT ?? 4173)},
  build: {
    outDir: '../dist/preview',
    assetsDir: 'preview-assets',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
