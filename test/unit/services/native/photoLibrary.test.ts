import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {photoLibrary} from 'services/native/photoLibrary';

jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {request: jest.fn()},
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

const cameraRoll = jest.mocked(CameraRoll);
const permissions = jest.mocked(PermissionsAndroid);

beforeEach(() => jest.resetAllMocks());

test('Android 10 saves a video without asking for a permission', async () => {
  Object.assign(Platform, {OS: 'android', Version: 29});
  await photoLibrary.saveFile('/cache/Serve +1.mp4', 'mp4');
  expect(permissions.request.mock.calls).toEqual([]);
  expect(cameraRoll.saveAsset.mock.calls).toEqual([
    ['file:///cache/Serve%20%2B1.mp4', {type: 'video'}],
  ]);
});

test('Android 9 saves a GIF once storage access is granted', async () => {
  Object.assign(Platform, {OS: 'android', Version: 28});
  permissions.request.mockResolvedValue('granted');
  await photoLibrary.saveFile('/cache/play.gif', 'gif');
  expect(cameraRoll.saveAsset.mock.calls).toEqual([
    ['file:///cache/play.gif', {type: 'photo'}],
  ]);
});

test('Android 9 saves nothing when storage access is refused', async () => {
  Object.assign(Platform, {OS: 'android', Version: 28});
  permissions.request.mockResolvedValue('never_ask_again');
  await expect(
    photoLibrary.saveFile('/cache/play.gif', 'gif'),
  ).rejects.toMatchObject({code: 'permissionDenied'});
  expect(cameraRoll.saveAsset.mock.calls).toEqual([]);
});

test('a refusal on iOS is reported as permissionDenied', async () => {
  Object.assign(Platform, {OS: 'ios', Version: '18.0'});
  cameraRoll.saveAsset.mockRejectedValue({code: 'E_PHOTO_LIBRARY_AUTH_DENIED'});
  await expect(
    photoLibrary.saveFile('/cache/play.gif', 'gif'),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
