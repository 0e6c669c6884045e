import type {Ledger} from 'domain/bag/ledger';
import {
  addStringing,
  commitLedger,
  createStringing,
} from 'domain/bag/ledgerEdits';
import type {Feel, StringJob} from 'domain/bag/schema';
import {createId} from 'domain/createId';
import {trackEvent} from 'data/stats';
import type {AppThunk} from 'data/store';
import {frameRecordsSaved, selectFrameRecord} from './bagSlice';

export interface LedgerChange {
  frameId: string;
  before: Ledger;
  after: Ledger;
}

/** Returns the change for `undoLedgerChange`, or null if the frame does not exist. */
export function editLedger(
  frameId: string,
  applyEdit: (ledger: Ledger) => Ledger,
): AppThunk<LedgerChange | null> {
  return (dispatch, getState) => {
    const record = selectFrameRecord(getState(), frameId);
    if (record === undefined) {
      return null;
    }
    const before = record.stringings;
    const after = commitLedger(before, applyEdit(before), Date.now());
    dispatch(frameRecordsSaved([{...record, stringings: after}]));
    return {frameId, before, after};
  };
}

/** Does nothing if the ledger has changed since, so that it cannot discard a later change. */
export function undoLedgerChange({
  frameId,
  before,
  after,
}: LedgerChange): AppThunk {
  return (dispatch, getState) => {
    if (selectFrameRecord(getState(), frameId)?.stringings === after) {
      dispatch(editLedger(frameId, () => before));
    }
  };
}

export function logRestring(
  frameId: string,
  job: StringJob,
  endFeel: Feel | null,
): AppThunk<LedgerChange | null> {
  return dispatch => {
    const updatedAt = new Date().toISOString();
    const stringing = createStringing(job, {
      id: createId(),
      frameId,
      updatedAt,
    });
    dispatch(trackEvent('restring_logged'));
    return dispatch(
      editLedger(frameId, ledger => addStringing(ledger, stringing, endFeel)),
    );
  };
}
