// A browser's canvas forgives much that the native renderers' small parsers refuse.
import {getEncodingOptions} from 'data/export/mediaFormats';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {generateVideoFrames} from 'drawing/export/videoFrames';
import {createExportRequest} from '../factories/exports';
import {createLargestPlay} from '../factories/plays';
import {findProjectFiles, readProjectFile} from './support/projectFiles';

const SAMPLED_FRAMES_PER_SECOND = 4;
const POINT = '(?: -?\\d+(?:\\.\\d+)?){2}';
const PATH_DATA = new RegExp(
  `^M${POINT}(?: (?:[ML]${POINT}|Q(?:${POINT}){2}|C(?:${POINT}){3}|Z))*$`,
);

const plays = [createLargestPlay(), ...PATTERNS.map(buildPatternPlay)];
const frames = plays.flatMap(play => {
  const {content, schedule} = createExportRequest(play);
  return [...generateVideoFrames(content, schedule, SAMPLED_FRAMES_PER_SECOND)];
});
const shapes = frames.flatMap(({background = [], foreground}) => [
  ...background,
  ...foreground,
]);
const options = {
  ...getEncodingOptions('gif', 'tennis'),
  outputPath: '',
  audioPath: null,
};

test('path data starts with a move and has only absolute commands and single spaces', () => {
  const pathData = shapes.flatMap(shape =>
    shape.kind === 'path' ? [shape.d] : [],
  );
  expect(pathData).not.toEqual([]);
  expect(pathData.filter(data => !PATH_DATA.test(data))).toEqual([]);
});

test('every colour is #RRGGBB', () => {
  const colors = new Set([
    ...options.palette,
    ...shapes.flatMap(shape =>
      shape.kind === 'path' ? [shape.fill, shape.stroke] : [shape.fill],
    ),
  ]);
  expect(
    [...colors].filter(color => color && !/^#[0-9A-F]{6}$/i.test(color)),
  ).toEqual([]);
});

test('alpha is from 0 to 1, outside which Android wraps it', () => {
  expect(shapes.filter(({alpha = 1}) => !(alpha >= 0 && alpha <= 1))).toEqual(
    [],
  );
});

test.each([
  ['Swift', 'modules/ios/MediaExport/ExportInput.swift', /(?:let|case) (\w+)/g],
  ['Kotlin', 'modules/android/src/**/media/*.kt', /\("(\w+)"\)/g],
])(
  '%s reads every field that an export sends',
  (_language, filePattern, fieldPattern) => {
    const source = findProjectFiles(filePattern)
      .map(readProjectFile)
      .join('\n');
    const readFields = [...source.matchAll(fieldPattern)].map(
      ([, name]) => name,
    );
    const sentFields = new Set(
      [options, ...frames, ...shapes].flatMap(record => Object.keys(record)),
    );
    expect([...sentFields].filter(name => !readFields.includes(name))).toEqual(
      [],
    );
  },
);
