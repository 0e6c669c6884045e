import {transformSync, type PluginObj} from '@babel/core';

/**
 * Returns the end offset of each function that the worklets plugin compiles as a worklet, whether
 * by its directive or as a known callback.
 */
export function findWorkletEnds(filename: string, source: string): Set<number> {
  const endOffsets = new Set<number>();
  // The worklets plugin adds the implicit directives in its own `pre`, which runs first.
  const recorder: PluginObj = {
    visitor: {},
    pre(file) {
      file.path.traverse({
        DirectiveLiteral(path) {
          const endOffset = path.getFunctionParent()?.node.end;
          if (path.node.value === 'worklet' && endOffset) {
            endOffsets.add(endOffset);
          }
        },
      });
      // Compiling the worklets is slow and not needed.
      file.path.node.body = [];
    },
  };
  transformSync(source, {
    filename,
    configFile: false,
    code: false,
    parserOpts: {
      plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
    },
    plugins: ['react-native-worklets/plugin', recorder],
  });
  return endOffsets;
}
