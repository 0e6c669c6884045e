import {fileStore} from 'services/native/fileStore';

jest.mock('../../../../modules/specs/NativeFiles', () => ({}));
// Like the library, these reject for a missing path.
jest.mock('react-native-fs', () => ({
  exists: () => Promise.resolve(false),
  readdir: () => Promise.reject(new Error('ENOENT')),
  unlink: () => Promise.reject(new Error('ENOENT')),
}));

test('a missing directory has no files', async () => {
  await expect(fileStore.listFileNames('/cache/missing')).resolves.toEqual([]);
});

test('deleting a missing path succeeds', async () => {
  await expect(fileStore.deletePath('/cache/missing')).resolves.toBeUndefined();
});
