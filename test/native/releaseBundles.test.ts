import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  PROJECT_ROOT,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const OUTPUT_DIRECTORY = 'out/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function runCommand(command: string): void {
  const [executablePath, ...commandArguments] = command.split(' ');
  execFileSync(resolveProjectPath(executablePath), commandArguments, {
    cwd: PROJECT_ROOT,
    // Jest sets NODE_ENV to `test`, which changes Babel's output.
    env: {...process.env, NODE_ENV: 'production'},
    stdio: 'pipe',
  });
}

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  let sourcePaths: string[];

  beforeAll(() => {
    mkdirSync(resolveProjectPath(OUTPUT_DIRECTORY), {recursive: true});
    runCommand(
      `node_modules/.bin/react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    );
    const {sections} = JSON.parse(readProjectFile(`${bundlePath}.map`)) as {
      sections: {map: {sources: string[]}}[];
    };
    sourcePaths = sections
      .flatMap(section => section.map.sources)
      .map(source => path.relative(PROJECT_ROOT, source));
  });

  test('compiles to Hermes bytecode', () => {
    runCommand(
      `${HERMESC_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`,
    );
    const {size} = statSync(resolveProjectPath(`${bundlePath}.hbc`));
    expect(size).toBeGreaterThan(0);
  });

  test('holds the app and nothing from dev/, test/, bench/ or web/', () => {
    expect(sourcePaths).toContain('src/App.tsx');
    const forbidden = /^(dev|test|bench|web)\//;
    expect(sourcePaths.filter(source => forbidden.test(source))).toEqual([]);
  });

  test('holds no browser-only package', () => {
    const forbidden =
      /node_modules\/(react-native-web|react-dom|gifenc|mediabunny)\//;
    expect(sourcePaths.filter(source => forbidden.test(source))).toEqual([]);
  });

  test('does not hold the development server address', () => {
    expect(readProjectFile(bundlePath).includes(':8000')).toBe(false);
  });
});
