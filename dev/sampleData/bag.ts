import type {FrameRecord} from 'domain/bag/schema';

export function createSampleBag(): FrameRecord[] {
  return [];
}
