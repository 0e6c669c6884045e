import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {lightColors} from 'theme/colors';
import appConfig from '../../app.json';
import {findProjectFiles, readProjectFile} from './support/projectFiles';
import {getServerDefault} from './support/serverSettings';

const MAIN = 'android/app/src/main';

type Attributes = Record<string, string>;

interface IntentFilter {
  autoVerify?: string;
  action: Attributes[];
  category: Attributes[];
  data?: Attributes[];
}

interface Manifest {
  'uses-permission': Attributes[];
  application: {activity: {'intent-filter': IntentFilter[]}[]}[];
}

function parseXml<Document>(source: string): Document {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(source) as Document;
}

const gradleScript = readProjectFile('android/app/build.gradle');
// Substitutes the placeholders that build.gradle fills from app.json.
const manifestSource = readProjectFile(`${MAIN}/AndroidManifest.xml`).replace(
  /\$\{(\w+)\}/g,
  (placeholder, key: keyof typeof appConfig) =>
    gradleScript.includes(`${key}: appConfig.${key},`)
      ? appConfig[key]
      : placeholder,
);
const [manifest] = parseXml<{manifest: Manifest[]}>(manifestSource).manifest;
const [application] = manifest.application;

function findFilter(
  action: string,
  data: Attributes,
): IntentFilter | undefined {
  return application.activity[0]['intent-filter'].find(
    filter =>
      filter.action[0].name === `android.intent.action.${action}` &&
      Object.entries(data).every(([key, value]) =>
        filter.data?.some(element => element[key] === value),
      ),
  );
}

const BROWSABLE = {name: 'android.intent.category.BROWSABLE'};
const xmlPaths = findProjectFiles(`${MAIN}/**/*.xml`);

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readProjectFile(xmlPath))).toBe(true);
});

test('every resource that is referenced exists', () => {
  const source = xmlPaths.map(readProjectFile).join('\n');
  const references = [
    ...source.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(\w+)/g),
  ];
  const missing = references.filter(
    ([, type, name]) =>
      // Names that start with abc_ belong to AppCompat.
      !name.startsWith('abc_') &&
      !source.includes(`<${type} name="${name}"`) &&
      findProjectFiles(`${MAIN}/res/${type}*/${name}.*`).length === 0,
  );
  expect(missing.map(([reference]) => reference)).toEqual([]);
});

test('the activity starts the component that index.js registers', () => {
  expect(
    readProjectFile(`${MAIN}/java/com/chalkpoint/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

test("the application id is the one in the server's asset links", () => {
  expect(gradleScript).toContain(
    `applicationId "${getServerDefault('android_package_name')}"`,
  );
});

test('live links on the host of app.json are verified app links', () => {
  const filter = findFilter('VIEW', {
    scheme: 'https',
    host: appConfig.serverHost,
    pathPrefix: '/p/',
  });
  expect(filter?.autoVerify).toBe('true');
  expect(filter?.category).toContainEqual(BROWSABLE);
});

test('a browser can open the URL scheme', () => {
  const filter = findFilter('VIEW', {scheme: appConfig.urlScheme});
  expect(filter?.category).toContainEqual(BROWSABLE);
});

test.each<[string, Attributes]>([
  ['VIEW', {scheme: 'content', mimeType: appConfig.backupMimeType}],
  ['VIEW', {scheme: 'content', mimeType: 'application/octet-stream'}],
  [
    'VIEW',
    {scheme: 'content', pathSuffix: `.${appConfig.backupFileExtension}`},
  ],
  ['SEND', {mimeType: appConfig.backupMimeType}],
])('a backup file arrives by %s with %j', (action, data) => {
  expect(findFilter(action, data)?.category).toContainEqual({
    name: 'android.intent.category.DEFAULT',
  });
});

test('storage permissions end at Android 9', () => {
  expect(manifest['uses-permission']).toEqual([
    {name: 'android.permission.INTERNET'},
    {name: 'android.permission.RECORD_AUDIO'},
    {name: 'android.permission.WRITE_EXTERNAL_STORAGE', maxSdkVersion: '28'},
    {name: 'android.permission.READ_EXTERNAL_STORAGE', maxSdkVersion: '28'},
  ]);
});

test("Auto Backup includes only the backup module's directory", () => {
  const [modulePath] = findProjectFiles(
    'modules/android/src/**/BackupModule.kt',
  );
  const directoryName = /BACKUP_DIRECTORY_NAME = "(.+)"/.exec(
    readProjectFile(modulePath),
  )?.[1];
  const rules = [{include: [{domain: 'file', path: `${directoryName}/`}]}];
  const readRules = (name: string) =>
    parseXml(readProjectFile(`${MAIN}/res/xml/${name}.xml`));

  expect(application).toMatchObject({
    allowBackup: 'true',
    dataExtractionRules: '@xml/data_extraction_rules',
    fullBackupContent: '@xml/full_backup_content',
  });
  expect(readRules('full_backup_content')).toMatchObject({
    'full-backup-content': rules,
  });
  expect(readRules('data_extraction_rules')).toMatchObject({
    'data-extraction-rules': [
      {'cloud-backup': rules, 'device-transfer': rules},
    ],
  });
});

test('a release is never signed with the debug key', () => {
  const releaseType = gradleScript.slice(gradleScript.lastIndexOf('release {'));
  expect(releaseType).toContain('signingConfigs.findByName("release")');
  expect(releaseType).not.toContain('signingConfigs.debug');
});

test.each(['accent', 'background', 'link'] as const)(
  "the %s colour is the theme's",
  name => {
    expect(readProjectFile(`${MAIN}/res/values/colors.xml`)).toContain(
      `<color name="${name}">${lightColors[name]}</color>`,
    );
  },
);
