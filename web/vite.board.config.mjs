import {defineConfig} from 'vite';
import {createReactNativeWebConfig} from '../vite.shared.mjs';
import {createPageBuildConfig} from './vite.shared.mjs';

// Built after the player and into the same directory, so the pages share cached fonts.
export default defineConfig(({mode}) => ({
  ...createReactNativeWebConfig(mode),
  ...createPageBuildConfig({
    pageName: 'board',
    entryPath: 'board/main.tsx',
    emptyOutDir: false,
  }),
}));
