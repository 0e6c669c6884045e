import fc from 'fast-check';
import {repairLedger} from 'domain/bag/repairLedger';
import type {FrameRecord} from 'domain/bag/schema';
import {
  formatGenerationFileName,
  type GenerationLabel,
} from 'domain/backup/generations';
import {flattenBag} from 'domain/backup/mergeBag';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {buildFrame, createStringingsArbitrary, dayArbitrary} from './bag';

export interface BackupContent {
  plays?: unknown[];
  frames?: FrameRecord[];
}

/** Returns the text of a backup file. `overrides` replaces its top-level fields. */
export function buildBackupText(
  {plays = [], frames = []}: BackupContent,
  overrides: object = {},
): string {
  return JSON.stringify({
    app: 'chalkpoint',
    formatVersion: FORMAT_VERSION,
    exportedAt: '2027-01-06T18:00:00.000Z',
    plays,
    ...flattenBag(frames),
    ...overrides,
  });
}

export function buildGenerationLabel(
  overrides: Partial<GenerationLabel> = {},
): GenerationLabel {
  return {
    installationId: 'old-install',
    deviceName: 'iPad',
    createdAtMs: Date.parse('2027-01-06T12:00:00.000Z'),
    playCount: 1,
    frameCount: 0,
    ...overrides,
  };
}

/** Returns the name of a generation that is a single file. */
export function buildGenerationFileName(
  overrides: Partial<GenerationLabel> = {},
): string {
  return formatGenerationFileName(buildGenerationLabel(overrides), 0, 1);
}

function createFrameRecordArbitrary(id: string): fc.Arbitrary<FrameRecord> {
  return fc
    .tuple(dayArbitrary, createStringingsArbitrary(id))
    .map(([day, stringings]) => ({
      frame: buildFrame({id, name: day, updatedAt: `${day}T10:00:00.000Z`}),
      stringings: repairLedger(stringings),
    }));
}

/** Consistent bags, sorted by frame id. Ids come from a small set, so two bags often share some. */
export const bagArbitrary: fc.Arbitrary<FrameRecord[]> = fc
  .subarray(['frame-a', 'frame-b', 'frame-c'])
  .chain(ids => fc.tuple(...ids.map(createFrameRecordArbitrary)));
