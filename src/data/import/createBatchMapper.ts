import {splitIntoBatches} from 'data/storage/batches';
import {ServiceError} from 'services/ServiceError';

const BATCH_ITEM_COUNT = 50;

export interface ProgressOptions {
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export type BatchMapper = <Input, Output>(
  items: Input[],
  mapBatch: (batch: Input[]) => Output[] | Promise<Output[]>,
) => Promise<Output[]>;

/**
 * Returns a function that maps items in batches and lets the screen update between them. Progress
 * runs over all of its calls, which together map `totalCount` items.
 */
export function createBatchMapper(
  totalCount: number,
  {onProgress, signal}: ProgressOptions,
): BatchMapper {
  let doneCount = 0;
  return async (items, mapBatch) => {
    const results = [];
    for (const batch of splitIntoBatches(items, BATCH_ITEM_COUNT)) {
      if (signal.aborted) {
        throw new ServiceError('cancelled', 'The import was cancelled.');
      }
      results.push(...(await mapBatch(batch)));
      doneCount += batch.length;
      onProgress(doneCount / totalCount);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    return results;
  };
}
