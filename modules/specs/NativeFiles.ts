import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * What react-native-fs lacks: a picker, security-scoped and size-limited reads, and writes that
 * report a full disk and encode their text off the JavaScript thread.
 */
export interface Spec extends TurboModule {
  /** Creates the file and its parent directories when they are missing. */
  writeText(path: string, text: string, shouldAppend: boolean): Promise<void>;
  pickDocument(): Promise<string | null>;
  readDocument(url: string, maxSizeBytes: number): Promise<string>;
}

export const NativeFiles =
  TurboModuleRegistry.getEnforcing<Spec>('ChalkpointFiles');
