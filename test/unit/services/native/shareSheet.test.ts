import Share from 'react-native-share';
import {shareSheet} from 'services/native/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const share = jest.mocked(Share);

function createFile(name: string) {
  return {path: `/cache/${name}`, mimeType: 'image/gif'};
}

beforeEach(() => share.open.mockResolvedValue({success: true, message: ''}));

test('one file is sent as a single item with its type', async () => {
  await shareSheet.shareFiles([createFile('a.gif')], 'Serve');
  const options = share.open.mock.lastCall?.[0];
  expect(options).toMatchObject({
    url: 'file:///cache/a.gif',
    type: 'image/gif',
  });
  expect(options).not.toHaveProperty('urls');
});

test('several files are sent together', async () => {
  await shareSheet.shareFiles(['a.gif', 'b.gif'].map(createFile), 'Serve');
  expect(share.open.mock.lastCall?.[0].urls).toEqual([
    'file:///cache/a.gif',
    'file:///cache/b.gif',
  ]);
});

test('a dismissed sheet resolves with false', async () => {
  share.open.mockImplementation(({failOnCancel = true}) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({success: false, message: ''}),
  );
  await expect(
    shareSheet.shareUrl('https://chalkpoint.example/p/a', 'Serve'),
  ).resolves.toBe(false);
});
