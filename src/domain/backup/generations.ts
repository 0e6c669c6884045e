import {backupFileExtension} from '../../../app.json';

/** What a backup's file names say, so that listing backups downloads none of them. */
export interface GenerationLabel {
  installationId: string;
  deviceName: string;
  createdAtMs: number;
  playCount: number;
  frameCount: number;
}

/** One backup: a single file, or several above the size limit. */
export interface Generation extends GenerationLabel {
  fileNames: string[];
  sizeBytes: number;
  /** False when a write was interrupted, or a file has not reached this device yet. */
  isComplete: boolean;
}

const MAX_DEVICE_NAME_LENGTH = 40;

const FILE_NAME_PATTERN =
  /^(backup\.([\w-]+)\.([\w -]*)\.(\d{1,15})\.(\d+)p\.(\d+)f)\.\d+of(\d+)\.\w+$/;

export function formatGenerationFileName(
  label: GenerationLabel,
  fileIndex: number,
  fileCount: number,
): string {
  const deviceName = label.deviceName
    .replace(/[^\w-]+/g, ' ')
    .slice(0, MAX_DEVICE_NAME_LENGTH)
    .trim();
  return [
    'backup',
    label.installationId,
    deviceName,
    label.createdAtMs,
    `${label.playCount}p`,
    `${label.frameCount}f`,
    `${fileIndex + 1}of${fileCount}`,
    backupFileExtension,
  ].join('.');
}

/** Groups the files of a backup store, newest generation first. Other files are ignored. */
export function groupIntoGenerations(
  files: Array<{fileName: string; sizeBytes: number}>,
): Generation[] {
  const generations = new Map<string, Generation>();
  for (const {fileName, sizeBytes} of files) {
    const match = FILE_NAME_PATTERN.exec(fileName);
    if (match === null) {
      continue;
    }
    const [, prefix, installationId, deviceName, ...numbers] = match;
    const [createdAtMs, playCount, frameCount, fileCount] = numbers.map(Number);
    const previous = generations.get(prefix);
    const fileNames = [...(previous?.fileNames ?? []), fileName];
    generations.set(prefix, {
      installationId,
      deviceName,
      createdAtMs,
      playCount,
      frameCount,
      fileNames,
      sizeBytes: (previous?.sizeBytes ?? 0) + sizeBytes,
      isComplete: fileNames.length === fileCount,
    });
  }
  return [...generations.values()].sort(
    (first, second) => second.createdAtMs - first.createdAtMs,
  );
}

export function getTotalSizeBytes(files: Array<{sizeBytes: number}>): number {
  return files.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}
