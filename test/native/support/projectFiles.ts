import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns sorted paths relative to the project root. */
export function findProjectFiles(...patterns: string[]): string[] {
  return globSync(patterns, {cwd: PROJECT_ROOT}).sort();
}
