import {Sound} from 'react-native-nitro-sound';
import {NativeDevice} from '../../../modules/specs/NativeDevice';
import type {AudioRecorder} from '../AudioRecorder';
import {convertNativeErrors} from './nativeErrors';

/** Mono speech. Both platforms record AAC in MPEG-4, which the exporter copies without encoding. */
const RECORDING_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 96_000,
};

export const audioRecorder: AudioRecorder = {
  fileExtension: 'm4a',

  requestPermission: () =>
    convertNativeErrors(NativeDevice.requestMicrophonePermission()),

  async startRecording(path) {
    await Sound.startRecorder(path, RECORDING_SETTINGS);
    // A narration can last longer than the screen's lock timeout without a touch.
    NativeDevice.setKeepScreenOn(true);
  },

  async stopRecording() {
    NativeDevice.setKeepScreenOn(false);
    await Sound.stopRecorder();
  },

  async startPlayback(path) {
    await Sound.startPlayer(path);
  },

  async stopPlayback() {
    await Sound.stopPlayer();
  },
};
