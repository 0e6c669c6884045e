import type {Ledger} from 'domain/bag/ledger';
import {
  addStringing,
  commitLedger,
  correctStringing,
  deleteStringing,
  flagBroken,
} from 'domain/bag/ledgerEdits';
import type {Stringing} from 'domain/bag/schema';
import {
  buildFrameRecord,
  buildStringing,
  buildStringJob,
} from '../../../factories/bag';

const NOW = '2026-05-01T12:00:00.000Z';
const BROKEN = {endedOn: '2026-03-10', endReason: 'broken'} as const;
const NEW_STRINGING = buildStringing({id: 'new', strungOn: '2026-03-22'});

function buildLedger(...stringings: Array<Partial<Stringing>>) {
  return buildFrameRecord({}, stringings).stringings;
}

function listEnds(ledger: Ledger) {
  return ledger.map(({endedOn, endReason, endFeel}) => [
    endedOn,
    endReason,
    endFeel,
  ]);
}

function commitEdit(ledger: Ledger, applyEdit: (ledger: Ledger) => Ledger) {
  return commitLedger(ledger, applyEdit(ledger), Date.parse(NOW));
}

describe('addStringing', () => {
  test('closes the open stringing on the new day, with its feel', () => {
    const ledger = addStringing(buildLedger({}), NEW_STRINGING, 'dead');

    expect(listEnds(ledger)).toEqual([
      ['2026-03-22', 'restrung', 'dead'],
      [null, null, null],
    ]);
  });

  test('stores the feel on a broken stringing and keeps its end', () => {
    const ledger = addStringing(buildLedger(BROKEN), NEW_STRINGING, 'dialed');

    expect(listEnds(ledger)[0]).toEqual(['2026-03-10', 'broken', 'dialed']);
  });

  test('keeps an existing feel when none is given', () => {
    const rated = buildLedger({...BROKEN, endFeel: 'board'});

    expect(addStringing(rated, NEW_STRINGING, null)[0].endFeel).toBe('board');
  });
});

describe('flagBroken', () => {
  test('ends the open stringing without starting another', () => {
    expect(listEnds(flagBroken(buildLedger({}), '2026-03-10'))).toEqual([
      ['2026-03-10', 'broken', null],
    ]);
  });

  test('does not move an earlier break', () => {
    const ledger = buildLedger(BROKEN);

    expect(flagBroken(ledger, '2026-03-20')).toBe(ledger);
  });

  test('never ends a stringing before its start', () => {
    const [flagged] = flagBroken(buildLedger({}), '2026-02-28');

    expect(flagged.endedOn).toBe('2026-03-01');
  });
});

describe('correctStringing', () => {
  const correction = {
    job: buildStringJob({strungOn: '2026-03-25'}),
    brokenOn: null,
    endFeel: null,
  };

  test('moves the end of the stringing that it replaced', () => {
    const ledger = buildLedger({}, {strungOn: '2026-03-22'});

    const [previous] = correctStringing(ledger, ledger[1].id, correction);

    expect(previous.endedOn).toBe('2026-03-25');
  });

  test('does not move the break before it', () => {
    const ledger = buildLedger(BROKEN, {strungOn: '2026-03-10'});

    const [previous] = correctStringing(ledger, ledger[1].id, correction);

    expect(previous.endedOn).toBe('2026-03-10');
  });

  test('reopens the latest stringing when its break is removed', () => {
    const ledger = buildLedger(BROKEN);

    expect(
      listEnds(correctStringing(ledger, ledger[0].id, correction)),
    ).toEqual([[null, null, null]]);
  });

  test('extends an earlier stringing to the next one when its break is removed', () => {
    const ledger = buildLedger(BROKEN, {strungOn: '2026-04-01'});

    expect(
      listEnds(correctStringing(ledger, ledger[0].id, correction))[0],
    ).toEqual(['2026-04-01', 'restrung', null]);
  });
});

describe('deleteStringing', () => {
  test('reopens the stringing that the deleted latest one replaced', () => {
    const ledger = buildLedger({endFeel: 'dead'}, {strungOn: '2026-03-22'});

    const edited = commitEdit(ledger, () =>
      deleteStringing(ledger, ledger[1].id),
    );

    expect(listEnds(edited)).toEqual([[null, null, null]]);
  });

  test('closes the gap that a middle stringing leaves', () => {
    const ledger = buildLedger(
      {},
      {strungOn: '2026-03-22'},
      {strungOn: '2026-04-01'},
    );

    expect(deleteStringing(ledger, ledger[1].id)[0].endedOn).toBe('2026-04-01');
  });

  test('leaves a broken predecessor broken', () => {
    const ledger = buildLedger(BROKEN, {strungOn: '2026-03-10'});

    expect(deleteStringing(ledger, ledger[1].id)).toEqual([ledger[0]]);
  });
});

describe('commitLedger', () => {
  test('stamps only the records that changed', () => {
    const ledger = buildLedger({}, {strungOn: '2026-03-22'});

    const edited = commitEdit(ledger, () => flagBroken(ledger, '2026-04-01'));

    expect(edited.map(({updatedAt}) => updatedAt)).toEqual([
      ledger[0].updatedAt,
      NOW,
    ]);
  });

  test('advances updatedAt when the clock is behind it', () => {
    const ledger = buildLedger({updatedAt: '2030-01-01T00:00:00.000Z'});

    const [edited] = commitEdit(ledger, () => flagBroken(ledger, '2026-04-01'));

    expect(edited.updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });
});
