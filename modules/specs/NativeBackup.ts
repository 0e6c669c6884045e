import {TurboModuleRegistry, type TurboModule} from 'react-native';

type FileInfo = {fileName: string; sizeBytes: number};

/** The private iCloud container on iOS and the Auto Backup directory on Android. */
export interface Spec extends TurboModule {
  /** Resolves with `available`, `signedOut` or `full`. */
  getStatus(): Promise<string>;
  listFiles(): Promise<FileInfo[]>;
  saveFile(sourcePath: string, fileName: string): Promise<void>;
  readFile(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}

export const NativeBackup =
  TurboModuleRegistry.getEnforcing<Spec>('ChalkpointBackup');
