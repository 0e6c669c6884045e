import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The JSON arguments are `ExportOptions` and `VideoFrame[]` of services/MediaExporter. */
export interface Spec extends TurboModule {
  beginExport(optionsJson: string): Promise<void>;
  appendFrames(framesJson: string): Promise<void>;
  finishExport(): Promise<void>;
  cancelExport(): Promise<void>;
}

export const NativeMediaExport = TurboModuleRegistry.getEnforcing<Spec>(
  'ChalkpointMediaExport',
);
