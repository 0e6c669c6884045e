// Needs kotlinc, ktlint and a JDK at JAVA_HOME. No Android class is available, so only the
// Kotlin files that import none are compiled; ktlint parses the rest.
import {spawnSync} from 'node:child_process';
import {copyFileSync, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {compileCpp, OPTIMIZED_FLAGS} from '../support/compileCpp';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from '../support/projectFiles';

const TESTS_PATH = 'test/native/jvm/ModuleTests.kt';
const kotlinPaths = findProjectFiles(
  '{modules/android,android/app}/src/**/*.kt',
  TESTS_PATH,
);
const caseNames = [
  ...readProjectFile(TESTS_PATH).matchAll(/^ +"(.+)" to \{/gm),
].map(([, name]) => name);

function runCommand(command: string, commandArguments: string[]) {
  const {status, stdout, stderr, error} = spawnSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  return status === 0 ? 'success' : (error?.message ?? stdout + stderr);
}

test('ktlint accepts every Kotlin file', () => {
  expect(runCommand('ktlint', ['--relative', ...kotlinPaths])).toBe('success');
});

describe('on the desktop JVM', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'chalkpoint-jvm-'));
  const jarPath = path.join(directory, 'tests.jar');

  beforeAll(() => {
    const includePath = `${process.env.JAVA_HOME}/include`;
    const libraryPath = compileCpp(
      'modules/android/src/main/cpp/MediaJni.cpp',
      [
        ...OPTIMIZED_FLAGS,
        ...['-shared', '-fPIC', `-I${includePath}`, `-I${includePath}/linux`],
      ],
    );
    copyFileSync(libraryPath, path.join(directory, 'libchalkpointmedia.so'));

    const portablePaths = kotlinPaths.filter(
      filePath =>
        !/^import (android|com\.facebook|org\.json)/m.test(
          readProjectFile(filePath),
        ),
    );
    expect(
      runCommand('kotlinc', [
        ...portablePaths,
        '-Werror',
        '-include-runtime',
        '-d',
        jarPath,
      ]),
    ).toBe('success');
  });

  afterAll(() => rmSync(directory, {recursive: true}));

  test.each(caseNames)('%s', caseName => {
    const caseDirectory = path.join(directory, caseName);
    mkdirSync(caseDirectory);
    const flags = [
      '-Xcheck:jni',
      `-Djava.library.path=${directory}`,
      '-cp',
      jarPath,
    ];
    expect(
      runCommand('java', [...flags, 'ModuleTestsKt', caseName, caseDirectory]),
    ).toBe('success');
  });
});
