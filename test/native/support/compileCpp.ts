import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, renameSync} from 'node:fs';
import path from 'node:path';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

export const OPTIMIZED_FLAGS = ['-O2'];
export const SANITIZER_FLAGS = [
  '-g',
  '-fsanitize=address,undefined',
  '-fno-sanitize-recover=all',
];

/**
 * Compiles `sourcePath` together with modules/cpp and returns the binary's path. The binary is
 * reused until a source file or a flag changes.
 */
export function compileCpp(sourcePath: string, flags: string[]): string {
  const hash = createHash('sha256').update(flags.join(' '));
  for (const inputPath of findProjectFiles(sourcePath, 'modules/cpp/*')) {
    hash.update(readProjectFile(inputPath));
  }
  const binaryPath = resolveProjectPath(
    `out/native/${path.parse(sourcePath).name}-${hash.digest('hex').slice(0, 12)}`,
  );
  if (!existsSync(binaryPath)) {
    // Test workers can compile at the same time, so each renames its own finished output.
    const temporaryPath = `${binaryPath}.${process.pid}`;
    mkdirSync(path.dirname(binaryPath), {recursive: true});
    execFileSync(
      'c++',
      [
        ...['-std=c++20', '-Wall', '-Wextra', '-Werror', '-Imodules/cpp'],
        ...flags,
        ...findProjectFiles(sourcePath, 'modules/cpp/*.cpp'),
        ...['-o', temporaryPath],
      ],
      {cwd: PROJECT_ROOT},
    );
    renameSync(temporaryPath, binaryPath);
  }
  return binaryPath;
}
