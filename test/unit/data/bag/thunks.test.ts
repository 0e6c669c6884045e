import {flagBroken} from 'domain/bag/ledgerEdits';
import {
  duplicateFrame,
  editLedger,
  frameRecordsSaved,
  logRestring,
  undoLedgerChange,
  updateFrame,
  type LedgerChange,
} from 'data/bag';
import type {AppStore} from 'data/store';
import type {ShareApi} from 'services/ShareApi';
import {buildFrameRecord, buildStringJob} from '../../../factories/bag';
import {createTestStore} from '../../../factories/store';

const RECORD = buildFrameRecord({model: 'Blade 98', notes: 'Lead at 12'});
const FRAME_ID = RECORD.frame.id;
const JOB = buildStringJob({strungOn: '2026-03-22'});

const sendEvent = jest.fn(() => Promise.resolve());
let store: AppStore;

beforeEach(async () => {
  sendEvent.mockClear();
  store = await createTestStore({shareApi: {sendEvent} as unknown as ShareApi});
  store.dispatch(frameRecordsSaved([RECORD]));
});

function getRecord(frameId = FRAME_ID) {
  return store.getState().bag[frameId];
}

function flagFrame() {
  return store.dispatch(
    editLedger(FRAME_ID, ledger => flagBroken(ledger, '2026-03-10')),
  ) as LedgerChange;
}

test('a duplicate has the specs and no history', () => {
  const copy = store.dispatch(duplicateFrame(RECORD.frame));

  expect(copy.id).not.toBe(FRAME_ID);
  expect(getRecord(copy.id)).toMatchObject({
    frame: {name: 'Match frame 2', model: 'Blade 98', swingWeight: 328},
    stringings: [],
  });
});

test('editing a frame advances its updatedAt', () => {
  store.dispatch(updateFrame(FRAME_ID, {...RECORD.frame, name: 'Spare'}));

  expect(Date.parse(getRecord().frame.updatedAt)).toBeGreaterThan(
    Date.parse(RECORD.frame.updatedAt),
  );
});

test('a restring sends the restring_logged event', () => {
  store.dispatch(logRestring(FRAME_ID, JOB, null));

  expect(sendEvent).toHaveBeenCalledWith(
    expect.objectContaining({name: 'restring_logged'}),
  );
});

test('an undone change is newer than the change, so that it wins a merge', () => {
  const change = flagFrame();

  store.dispatch(undoLedgerChange(change));

  const [restored] = getRecord().stringings;
  expect(restored.endedOn).toBeNull();
  expect(Date.parse(restored.updatedAt)).toBeGreaterThan(
    Date.parse(change.after[0].updatedAt),
  );
});

test('an undo does not discard a later change', () => {
  const change = flagFrame();
  store.dispatch(logRestring(FRAME_ID, JOB, null));

  store.dispatch(undoLedgerChange(change));

  expect(getRecord().stringings).toHaveLength(2);
});

test('a restring of a deleted frame stores nothing', () => {
  store.dispatch(logRestring('missing', JOB, null));

  expect(store.getState().bag).toEqual({[FRAME_ID]: RECORD});
});
