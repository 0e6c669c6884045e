import fc from 'fast-check';
import {repairLedger} from 'domain/bag/repairLedger';
import {
  buildStringing,
  createStringingsArbitrary,
} from '../../../factories/bag';
import {expectConsistentLedger} from './expectConsistentLedger';

test('the older of two open stringings ends when the newer one starts', () => {
  const older = buildStringing({id: 'older', strungOn: '2026-03-01'});
  const newer = buildStringing({id: 'newer', strungOn: '2026-03-22'});

  expect(repairLedger([newer, older])).toEqual([
    {...older, endedOn: '2026-03-22', endReason: 'restrung'},
    newer,
  ]);
});

test('the gap between a break and the next stringing is kept', () => {
  const ledger = [
    buildStringing({id: 'broken', endedOn: '2026-03-10', endReason: 'broken'}),
    buildStringing({id: 'open', strungOn: '2026-03-22'}),
  ];

  expect(repairLedger(ledger)).toEqual(ledger);
});

test('an end before the start moves to the start', () => {
  const [repaired] = repairLedger([buildStringing({endedOn: '2026-02-01'})]);

  expect(repaired.endedOn).toBe('2026-03-01');
});

test('any records give a consistent ledger that keeps all of them', () => {
  fc.assert(
    fc.property(createStringingsArbitrary(), stringings => {
      const ledger = repairLedger(stringings);

      expectConsistentLedger(ledger);
      expect(ledger.map(({id}) => id).sort()).toEqual(
        stringings.map(({id}) => id).sort(),
      );
    }),
  );
});

test('a repaired ledger is returned unchanged', () => {
  fc.assert(
    fc.property(createStringingsArbitrary().map(repairLedger), ledger => {
      expect(repairLedger(ledger)).toEqual(ledger);
    }),
  );
});

test('the result does not depend on the input order', () => {
  fc.assert(
    fc.property(createStringingsArbitrary(), stringings => {
      expect(repairLedger([...stringings].reverse())).toEqual(
        repairLedger(stringings),
      );
    }),
  );
});
