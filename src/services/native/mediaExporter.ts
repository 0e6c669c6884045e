import {NativeDevice} from '../../../modules/specs/NativeDevice';
import {NativeMediaExport} from '../../../modules/specs/NativeMediaExport';
import type {MediaExporter} from '../MediaExporter';
import {convertNativeErrors} from './nativeErrors';

/** A failed step ends the export. */
async function awaitStep(step: Promise<void>): Promise<void> {
  try {
    await convertNativeErrors(step);
  } catch (error) {
    NativeDevice.setKeepScreenOn(false);
    throw error;
  }
}

async function awaitLastStep(step: Promise<void>): Promise<void> {
  await awaitStep(step);
  NativeDevice.setKeepScreenOn(false);
}

/** Keeps the screen on during an export, because locking it stops the video encoder on iOS. */
export const mediaExporter: MediaExporter = {
  beginExport(options) {
    NativeDevice.setKeepScreenOn(true);
    return awaitStep(NativeMediaExport.beginExport(JSON.stringify(options)));
  },
  appendFrames: frames =>
    awaitStep(NativeMediaExport.appendFrames(JSON.stringify(frames))),
  finishExport: () => awaitLastStep(NativeMediaExport.finishExport()),
  cancelExport: () => awaitLastStep(NativeMediaExport.cancelExport()),
};
