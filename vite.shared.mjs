import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';

// Libraries ship their browser variants under these extensions; src/ has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Transforms app code and the two libraries that ship untransformed worklets. */
function createWorkletsPlugin() {
  return babel({
    plugins: ['react-native-worklets/plugin'],
    exclude: [
      /node_modules\/(?!react-native-(gesture-handler|reanimated)\/)/,
      /\0/,
    ],
  });
}

/** Returns the Vite options that run React Native code in a browser. */
export function createReactNativeWebConfig(mode) {
  return {
    plugins: [react(), createWorkletsPlugin()],
    define: {__DEV__: mode !== 'production', global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        plugins: [createWorkletsPlugin()],
      },
    },
  };
}
