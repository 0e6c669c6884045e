import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {codegenConfig} from '../../modules/package.json';
import {
  findProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from './support/projectFiles';

const OUTPUT_DIRECTORY = 'out/codegen';
const KOTLIN_DIRECTORY = 'modules/android/src/main/kotlin';
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** `Backup` for specs/NativeBackup.ts. */
const moduleNames = findProjectFiles('modules/specs/*.ts').map(filePath =>
  path.parse(filePath).name.replace('Native', ''),
);

function runReactNative(command: string): string {
  return execFileSync('node_modules/.bin/react-native', command.split(' '), {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

function readMatchingFiles(pattern: string): string {
  return findProjectFiles(pattern).map(readProjectFile).join('\n');
}

function findMatches(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, text]) =>
    text.replace(/\s+/g, ' ').trim(),
  );
}

beforeAll(() => {
  runReactNative(`codegen --platform all --outputPath ${OUTPUT_DIRECTORY}`);
});

test('the library is autolinked on both platforms', () => {
  const {dependencies} = JSON.parse(runReactNative('config')) as {
    dependencies: Record<string, {platforms: unknown}>;
  };
  expect(dependencies['chalkpoint-modules'].platforms).toMatchObject({
    ios: {podspecPath: `${PROJECT_ROOT}/modules/ChalkpointModules.podspec`},
    android: {
      packageImportPath: 'import com.chalkpoint.modules.ChalkpointPackage;',
      libraryName: codegenConfig.name,
    },
  });
});

describe.each(moduleNames)('the %s module', name => {
  const objcSource = readMatchingFiles(
    `modules/ios/*/Chalkpoint${name}Module.mm`,
  );

  test('is registered on iOS under the name that JavaScript asks for', () => {
    const providers = readMatchingFiles(
      `${OUTPUT_DIRECTORY}/**/RCTModuleProviders.mm`,
    );
    expect(readProjectFile(`modules/specs/Native${name}.ts`)).toContain(
      `'Chalkpoint${name}'`,
    );
    expect(providers).toContain(
      `@"Chalkpoint${name}": @"Chalkpoint${name}Module"`,
    );
    expect(objcSource).toContain(`@implementation Chalkpoint${name}Module`);
    expect(objcSource).toContain(`make_shared<Native${name}SpecJSI>`);
  });

  test('is registered on Android', () => {
    expect(
      readMatchingFiles(`${KOTLIN_DIRECTORY}/**/ChalkpointPackage.kt`),
    ).toContain(`Native${name}Spec.NAME to ::${name}Module`);
  });

  test('implements the generated Objective-C signatures', () => {
    const header = readMatchingFiles(
      `${OUTPUT_DIRECTORY}/**/${codegenConfig.name}.h`,
    );
    const [protocol] = findMatches(
      header,
      new RegExp(`@protocol Native${name}Spec(.*?)@end`, 'gs'),
    );
    const methodPattern = /- \(void\)([^;{]+)/g;
    expect(findMatches(objcSource, methodPattern)).toEqual(
      findMatches(protocol, methodPattern),
    );
  });

  test('implements the generated Java signatures', () => {
    const java = readMatchingFiles(
      `${OUTPUT_DIRECTORY}/**/Native${name}Spec.java`,
    );
    const expected = findMatches(java, /public abstract void (.+);/g).map(
      signature =>
        signature.replace(
          /(\w+) (\w+)/g,
          (_, type: string, parameter: string) =>
            `${parameter}: ${KOTLIN_TYPES[type] ?? type}`,
        ),
    );
    const kotlin = readMatchingFiles(`${KOTLIN_DIRECTORY}/**/${name}Module.kt`);
    const actual = findMatches(kotlin, /override fun (\w+\([^)]*\))/g).map(
      signature => signature.replace('( ', '(').replace(', )', ')'),
    );
    expect(expected).not.toEqual([]);
    expect(actual).toEqual(expect.arrayContaining(expected));
  });
});

test('Objective-C++ sends exactly the selectors that Swift exposes', () => {
  const messages = findMatches(
    readMatchingFiles('modules/ios/*/*Module.mm'),
    /\[(?:(?:self->)?_\w+|\[\w+ alloc\]) ([^\]]+)\]/g,
  );
  const sent = messages.map(message =>
    findMatches(message, /(\w+:)/g).join(''),
  );
  const exposed = findMatches(
    readMatchingFiles('modules/ios/*/*.swift'),
    /@objc\(([\w:]+:)\)/g,
  );
  expect(exposed).not.toEqual([]);
  expect(sent.sort()).toEqual(exposed.sort());
});
