import {readFileSync} from 'node:fs';
import path from 'node:path';
import opentype from 'opentype.js';
import {parse} from 'plist';
import {PNG} from 'pngjs';
import {FONT_FAMILIES} from 'drawing/displayList';
import appConfig from '../../app.json';
import {
  findProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';
import {getServerDefault} from './support/serverSettings';

function readPlist(fileName: string) {
  const source = readProjectFile(`ios/Chalkpoint/${fileName}`);
  return parse(source) as Record<string, unknown>;
}

function readFont(fontFamily: string) {
  const fontPath = resolveProjectPath(`src/assets/fonts/${fontFamily}.ttf`);
  return opentype.parse(new Uint8Array(readFileSync(fontPath)).buffer);
}

const info = readPlist('Info.plist');
const entitlements = readPlist('Chalkpoint.entitlements');

test('the app starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Chalkpoint/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
  expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
});

test('the app, the server and app.json have one URL scheme', () => {
  expect(getServerDefault('url_scheme')).toBe(appConfig.urlScheme);
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: [appConfig.urlScheme]},
  ]);
});

test('universal links take their host from app.json', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(SERVER_HOST)',
  ]);
  expect(readProjectFile('ios/Podfile')).toContain(
    "attributes['SERVER_HOST'] = app_config['serverHost']",
  );
});

test('the app owns the backup file type and opens it in place', () => {
  const typeId = 'com.chalkpoint.backup';
  expect(info).toMatchObject({
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: typeId,
        // With public.json, a tap would open a text preview instead of the app.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': [appConfig.backupFileExtension],
          'public.mime-type': [appConfig.backupMimeType],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {LSItemContentTypes: [typeId], LSHandlerRank: 'Owner'},
    ],
    LSSupportsOpeningDocumentsInPlace: true,
  });
});

test('the iCloud container is entitled and private', () => {
  const containers = [`iCloud.${getServerDefault('ios_bundle_id')}`];
  expect(entitlements).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers,
  });
  expect(info.NSUbiquitousContainers).toBeUndefined();
});

test('the microphone and Photos are the only permissions, and each says why', () => {
  const reason: unknown = expect.stringMatching(/^Chalkpoint .+\.$/);
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSMicrophoneUsageDescription: reason,
    NSPhotoLibraryAddUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
  });
});

test('an iPad allows split view, which needs every orientation', () => {
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(info.UIRequiresFullScreen).toBeUndefined();
});

test('the text fonts and the icon font are registered', () => {
  const fontPaths = findProjectFiles(
    'node_modules/@react-native-vector-icons/*/fonts/*.ttf',
    'src/assets/fonts/*.ttf',
  );
  expect(info.UIAppFonts).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});

test.each(Object.values(FONT_FAMILIES))(
  '%s is both a file name, for Android, and a PostScript name, for iOS',
  fontFamily => {
    expect(readFont(fontFamily).getEnglishName('postScriptName')).toBe(
      fontFamily,
    );
  },
);

// react-native-svg asks iOS for the normal weight of the named font's family, so in a shared
// family all of the court's text would be drawn in the lightest weight.
test('each weight is the only member of its font family', () => {
  const familyNames = Object.values(FONT_FAMILIES)
    .map(readFont)
    .map(
      font =>
        font.getEnglishName('preferredFamily') ??
        font.getEnglishName('fontFamily'),
    );
  expect(familyNames).toEqual([...new Set(familyNames)]);
});

test('the privacy manifest declares no tracking and no data linked to the user', () => {
  const anonymous = {
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
  };
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [anonymous, anonymous, anonymous],
  });
});

test('the app icon is 1024 px without alpha, as the App Store requires', () => {
  const iconPath =
    'ios/Chalkpoint/Images.xcassets/AppIcon.appiconset/AppIcon.png';
  const {width, height, alpha} = PNG.sync.read(
    readFileSync(resolveProjectPath(iconPath)),
  );
  expect({width, height, alpha}).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});
