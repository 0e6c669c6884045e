declare module 'xcode' {
  interface ParsedProject {
    /** Objects by `isa` and then by id. A key that ends in `_comment` holds a string. */
    hash: {project: {objects: Record<string, Record<string, unknown>>}};
  }

  export function project(path: string): {parseSync(): ParsedProject};
}
