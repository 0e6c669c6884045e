import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {FrameRecord} from 'domain/bag/schema';
import {listStringings, listStringNames} from 'domain/bag/stringNames';

/** Keyed by frame id. */
type BagState = Record<string, FrameRecord>;

const initialState: BagState = {};

function getSortKey({frame}: FrameRecord): string {
  return frame.createdAt + frame.id;
}

export const bagSlice = createSlice({
  name: 'bag',
  initialState,
  reducers: {
    frameRecordsSaved(state, {payload: records}: PayloadAction<FrameRecord[]>) {
      for (const record of records) {
        state[record.frame.id] = record;
      }
    },
    frameDeleted(state, {payload: frameId}: PayloadAction<string>) {
      delete state[frameId];
    },
  },
  selectors: {
    selectBag: bag => bag,
    selectFrameRecord: (bag, frameId: string): FrameRecord | undefined =>
      bag[frameId],
  },
});

export const {frameRecordsSaved, frameDeleted} = bagSlice.actions;
export const {selectFrameRecord} = bagSlice.selectors;
const {selectBag} = bagSlice.selectors;

/** In the order in which the frames were added. */
export const selectFrameRecords = createSelector([selectBag], bag =>
  Object.values(bag).sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  ),
);

const selectStringings = createSelector([selectFrameRecords], listStringings);

/** Every string name in the bag, most recently used first. */
export const selectStringNames = createSelector(
  [selectStringings],
  listStringNames,
);

export const selectLastUsedUnit = createSelector(
  [selectStringings],
  stringings => stringings.at(0)?.unit ?? 'lb',
);
