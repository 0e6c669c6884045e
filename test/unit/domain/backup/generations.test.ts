import {
  formatGenerationFileName,
  groupIntoGenerations,
} from 'domain/backup/generations';
import {buildGenerationLabel} from '../../../factories/backup';

function groupFileNames(fileNames: string[]) {
  return groupIntoGenerations(
    fileNames.map(fileName => ({fileName, sizeBytes: 10})),
  );
}

test("a file name holds its generation's label", () => {
  const label = buildGenerationLabel({deviceName: 'Pixel 9', playCount: 12});
  const fileName = formatGenerationFileName(label, 0, 1);
  expect(groupFileNames([fileName])).toEqual([
    {...label, fileNames: [fileName], sizeBytes: 10, isComplete: true},
  ]);
});

test.each([
  ['../a/b.c', 'a b c'],
  ['moto g(7) "plus"', 'moto g 7 plus'],
  ['手机', ''],
  ['x'.repeat(300), 'x'.repeat(40)],
])('the device name %j becomes %j', (deviceName, expected) => {
  const label = buildGenerationLabel({deviceName});
  const [generation] = groupFileNames([formatGenerationFileName(label, 0, 1)]);
  expect(generation.deviceName).toBe(expected);
});

test('a split generation is complete only with all of its files', () => {
  const fileNames = [0, 1].map(fileIndex =>
    formatGenerationFileName(buildGenerationLabel(), fileIndex, 2),
  );
  expect(groupFileNames([fileNames[1]])).toMatchObject([{isComplete: false}]);
  expect(groupFileNames(fileNames)).toMatchObject([
    {isComplete: true, sizeBytes: 20},
  ]);
});

test('generations are sorted newest first', () => {
  const fileNames = [2, 30, 1].map(createdAtMs =>
    formatGenerationFileName(buildGenerationLabel({createdAtMs}), 0, 1),
  );
  expect(groupFileNames(fileNames).map(({createdAtMs}) => createdAtMs)).toEqual(
    [30, 2, 1],
  );
});

test('other files are ignored', () => {
  expect(groupFileNames(['.DS_Store', 'backup.chalkpoint'])).toEqual([]);
});
