import type {AudioRecorder} from 'services/AudioRecorder';
import type {BrowserFileSystem} from './browserFileSystem';

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({audio: true});
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function waitForEvent(target: EventTarget, name: string): Promise<Event> {
  return new Promise(resolve =>
    target.addEventListener(name, resolve, {once: true}),
  );
}

/** Records the browser's microphone. */
export function createAudioRecorder(
  fileSystem: BrowserFileSystem,
  isDenied: boolean,
): AudioRecorder {
  let recording: {recorder: MediaRecorder; path: string} | null = null;
  const player = new Audio();
  return {
    fileExtension: 'webm',
    async requestPermission() {
      if (isDenied) {
        return false;
      }
      try {
        closeMicrophone(await openMicrophone());
        return true;
      } catch {
        return false;
      }
    },
    async startRecording(path) {
      const recorder = new MediaRecorder(await openMicrophone());
      recording = {recorder, path};
      recorder.start();
    },
    async stopRecording() {
      if (recording === null) {
        return;
      }
      const {recorder, path} = recording;
      recording = null;
      const dataEvent = waitForEvent(recorder, 'dataavailable');
      recorder.stop();
      const {data} = (await dataEvent) as BlobEvent;
      closeMicrophone(recorder.stream);
      await fileSystem.writeFile(path, data);
    },
    async startPlayback(path) {
      player.src = URL.createObjectURL(await fileSystem.readFile(path));
      await player.play();
    },
    stopPlayback() {
      player.pause();
      return Promise.resolve();
    },
  };
}
