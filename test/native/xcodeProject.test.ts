import {existsSync} from 'node:fs';
import path from 'node:path';
import {project} from 'xcode';
import appConfig from '../../app.json';
import {
  findProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';
import {getServerDefault} from './support/serverSettings';

const PROJECT_PATH = 'ios/Chalkpoint.xcodeproj/project.pbxproj';

interface ProjectObject {
  isa: string;
  path?: string;
  fileRef?: string;
  children?: {value: string}[];
  files?: {value: string}[];
  buildSettings?: Record<string, string>;
}

const sections = project(resolveProjectPath(PROJECT_PATH)).parseSync().hash
  .project.objects;
const objectsById = new Map(
  Object.values(sections)
    .flatMap(section => Object.entries(section))
    .filter(([id]) => !id.endsWith('_comment')) as [string, ProjectObject][],
);
const objects = [...objectsById.values()];

/** Returns the path of a file or group, relative to the project root. */
function getObjectPath(id: string): string {
  const parent = [...objectsById].find(([, {children}]) =>
    children?.some(({value}) => value === id),
  );
  const ownPath = objectsById.get(id)?.path?.replaceAll('"', '') ?? '';
  return path.join(parent ? getObjectPath(parent[0]) : 'ios', ownPath);
}

function listPhaseFiles(isa: string): string[] {
  const files = objects.find(object => object.isa === isa)?.files ?? [];
  return files
    .map(({value}) => getObjectPath(objectsById.get(value)?.fileRef ?? ''))
    .sort();
}

test('every id in the project and its scheme is defined', () => {
  const source = findProjectFiles(PROJECT_PATH, 'ios/*.xcodeproj/**/*.xcscheme')
    .map(readProjectFile)
    .join();
  const ids = source.match(/\b[0-9A-F]{24}\b/g) ?? [];
  expect(ids).not.toEqual([]);
  expect(ids.filter(id => !objectsById.has(id))).toEqual([]);
});

test('the target compiles every Swift file of the app', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    findProjectFiles('ios/Chalkpoint/*.swift'),
  );
});

test('the target bundles the fonts, images, launch screen and privacy manifest', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual(
    findProjectFiles(
      'src/assets/fonts/*.ttf',
      'ios/Chalkpoint/*.{xcassets,storyboard,xcprivacy}',
    ),
  );
});

test('both configurations have the version, bundle id and entitlements', () => {
  const targetSettings = objects
    .map(({buildSettings}) => buildSettings)
    .filter(settings => settings?.PRODUCT_NAME);
  const expected = {
    CODE_SIGN_ENTITLEMENTS: 'Chalkpoint/Chalkpoint.entitlements',
    MARKETING_VERSION: appConfig.version,
    PRODUCT_BUNDLE_IDENTIFIER: `"${getServerDefault('ios_bundle_id')}"`,
    TARGETED_DEVICE_FAMILY: '"1,2"',
  };
  expect(targetSettings).toMatchObject([expected, expected]);
});

test.each(findProjectFiles('ios/Chalkpoint/*.xcassets/*/Contents.json'))(
  '%s names images that exist',
  contentsPath => {
    const {images} = JSON.parse(readProjectFile(contentsPath)) as {
      images: {filename?: string}[];
    };
    const imagePaths = images.flatMap(({filename}) =>
      filename
        ? [resolveProjectPath(path.join(contentsPath, '..', filename))]
        : [],
    );
    expect(imagePaths).not.toEqual([]);
    expect(imagePaths.filter(imagePath => !existsSync(imagePath))).toEqual([]);
  },
);
