import {Sound} from 'react-native-nitro-sound';
import type {ExportOptions} from 'services/MediaExporter';
import {audioRecorder} from 'services/native/audioRecorder';
import {mediaExporter} from 'services/native/mediaExporter';
import {NativeMediaExport} from '../../../../modules/specs/NativeMediaExport';

let mockIsScreenKeptOn = false;

jest.mock('../../../../modules/specs/NativeDevice', () => ({
  NativeDevice: {
    setKeepScreenOn: (isEnabled: boolean) => (mockIsScreenKeptOn = isEnabled),
  },
}));
jest.mock('../../../../modules/specs/NativeMediaExport', () => ({
  NativeMediaExport: {
    beginExport: jest.fn(),
    appendFrames: jest.fn(),
    finishExport: jest.fn(),
    cancelExport: jest.fn(),
  },
}));
jest.mock('react-native-nitro-sound', () => ({
  Sound: {startRecorder: jest.fn(), stopRecorder: jest.fn()},
}));

const OPTIONS: ExportOptions = {
  format: 'mp4',
  outputPath: '/cache/play.mp4',
  widthPx: 720,
  heightPx: 1280,
  scale: 2,
  framesPerSecond: 30,
  palette: [],
  audioPath: null,
};

beforeEach(() => {
  mockIsScreenKeptOn = false;
});

test.each(['finishExport', 'cancelExport'] as const)(
  'the screen stays on from beginExport until %s',
  async lastStep => {
    await mediaExporter.beginExport(OPTIONS);
    await mediaExporter.appendFrames([]);
    expect(mockIsScreenKeptOn).toBe(true);
    await mediaExporter[lastStep]();
    expect(mockIsScreenKeptOn).toBe(false);
  },
);

test('a failed export releases the screen and keeps its cause', async () => {
  jest
    .mocked(NativeMediaExport)
    .appendFrames.mockRejectedValueOnce({code: 'diskFull'});
  await mediaExporter.beginExport(OPTIONS);
  await expect(mediaExporter.appendFrames([])).rejects.toMatchObject({
    name: 'ServiceError',
    code: 'diskFull',
  });
  expect(mockIsScreenKeptOn).toBe(false);
});

test('a recording releases the screen even when stopping fails', async () => {
  jest.mocked(Sound).stopRecorder.mockRejectedValueOnce(new Error('No data'));
  await audioRecorder.startRecording('/documents/narration.m4a');
  expect(mockIsScreenKeptOn).toBe(true);
  await expect(audioRecorder.stopRecording()).rejects.toThrow('No data');
  expect(mockIsScreenKeptOn).toBe(false);
});
