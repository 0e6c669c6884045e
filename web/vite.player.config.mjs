import {defineConfig} from 'vite';
import {createPageBuildConfig} from './vite.shared.mjs';

// No worklets plugin: it would embed each worklet's source text in the script.
export default defineConfig({
  ...createPageBuildConfig({
    pageName: 'player',
    entryPath: 'player/main.ts',
    emptyOutDir: true,
  }),
  resolve: {tsconfigPaths: true},
});
