import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  requestMicrophonePermission(): Promise<boolean>;
  /** Suspends automatic screen locking, which would interrupt a recording or an export. */
  setKeepScreenOn(isEnabled: boolean): void;
}

export const NativeDevice =
  TurboModuleRegistry.getEnforcing<Spec>('ChalkpointDevice');
