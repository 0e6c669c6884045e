/**
 * Returns the options that build one page into dist/web. The server finds the
 * page's hashed files through `<pageName>.manifest.json`.
 */
export function createPageBuildConfig({pageName, entryPath, emptyOutDir}) {
  return {
    root: import.meta.dirname,
    publicDir: false,
    build: {
      outDir: '../dist/web',
      emptyOutDir,
      manifest: `${pageName}.manifest.json`,
      // The content security policy allows no data: URLs.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        input: {[pageName]: `${import.meta.dirname}/${entryPath}`},
      },
    },
  };
}
