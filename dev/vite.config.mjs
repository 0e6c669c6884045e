import {defineConfig} from 'vite';
import {createReactNativeWebConfig} from '../vite.shared.mjs';

const listenOptions = {host: '127.0.0.1', strictPort: true};

export default defineConfig(({mode}) => ({
  ...createReactNativeWebConfig(mode),
  root: import.meta.dirname,
  server: {...listenOptions, port: Number(process.env.PREVIEW_PORT ?? 5173)},
  preview: {...listenOptions, port: Number(process.env.PREVIEW_PORT ?? 4173)},
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
