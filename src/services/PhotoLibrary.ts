import type {MediaFormat} from './MediaExporter';

export interface PhotoLibrary {
  /** Prompts for access when needed; rejects with `permissionDenied` when it is refused. */
  saveFile(path: string, format: MediaFormat): Promise<void>;
}
