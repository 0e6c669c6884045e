import {getCopyName} from 'domain/bag/copyName';
import {createStringing} from 'domain/bag/ledgerEdits';
import type {
  Frame,
  FrameDetails,
  FrameRecord,
  StringJob,
} from 'domain/bag/schema';
import {createId} from 'domain/createId';
import {getNextUpdatedAt} from 'domain/getNextUpdatedAt';
import type {AppThunk} from 'data/store';
import {
  frameDeleted,
  frameRecordsSaved,
  selectFrameRecord,
  selectFrameRecords,
} from './bagSlice';

/** `job` is the frame's current stringing, if the user entered one. */
export function addFrame(
  details: FrameDetails,
  job: StringJob | null,
): AppThunk<Frame> {
  return dispatch => {
    const now = new Date().toISOString();
    const frame = {...details, id: createId(), createdAt: now, updatedAt: now};
    const identity = {id: createId(), frameId: frame.id, updatedAt: now};
    const stringings = job ? [createStringing(job, identity)] : [];
    dispatch(frameRecordsSaved([{frame, stringings}]));
    return frame;
  };
}

export function updateFrame(frameId: string, details: FrameDetails): AppThunk {
  return (dispatch, getState) => {
    const record = selectFrameRecord(getState(), frameId);
    if (record) {
      const updatedAt = getNextUpdatedAt(record.frame.updatedAt, Date.now());
      const frame = {...record.frame, ...details, updatedAt};
      dispatch(frameRecordsSaved([{...record, frame}]));
    }
  };
}

/** Adds a frame with the details of `frame` and an empty ledger. */
export function duplicateFrame(frame: Frame): AppThunk<Frame> {
  return (dispatch, getState) => {
    const names = selectFrameRecords(getState()).map(
      record => record.frame.name,
    );
    return dispatch(
      addFrame({...frame, name: getCopyName(frame.name, names)}, null),
    );
  };
}

/** Returns the record as it was stored, for an undo. */
export function deleteFrame(
  frameId: string,
): AppThunk<FrameRecord | undefined> {
  return (dispatch, getState) => {
    const record = selectFrameRecord(getState(), frameId);
    dispatch(frameDeleted(frameId));
    return record;
  };
}
