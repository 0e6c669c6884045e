import fc from 'fast-check';
import {addDays, countDays} from 'domain/bag/calendarDay';
import {getDayRange} from 'domain/bag/dayRanges';
import type {Ledger} from 'domain/bag/ledger';
import {
  addStringing,
  commitLedger,
  correctStringing,
  deleteStringing,
  flagBroken,
} from 'domain/bag/ledgerEdits';
import {FEELS} from 'domain/bag/schema';
import {
  buildStringing,
  buildStringJob,
  dayArbitrary,
} from '../../../factories/bag';
import {expectConsistentLedger} from './expectConsistentLedger';

const START_MS = Date.parse('2026-04-01T00:00:00Z');

const operationArbitrary = fc.record({
  kind: fc.constantFrom('restring', 'restring', 'flag', 'correct', 'delete'),
  entrySeed: fc.nat(),
  day: dayArbitrary,
  brokenOn: fc.option(dayArbitrary, {freq: 2}),
  endFeel: fc.constantFrom(null, ...FEELS),
});
const operationsArbitrary = fc.array(operationArbitrary, {
  maxLength: 30,
  size: 'max',
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyOperation(ledger: Ledger, operation: Operation, newId: string) {
  const {kind, entrySeed, day, brokenOn, endFeel} = operation;
  const entryId = ledger.at(entrySeed % ledger.length)?.id ?? 'missing';
  switch (kind) {
    case 'restring':
      return addStringing(
        ledger,
        buildStringing({id: newId, strungOn: day}),
        endFeel,
      );
    case 'flag':
      return flagBroken(ledger, day);
    case 'correct':
      return correctStringing(ledger, entryId, {
        job: buildStringJob({strungOn: day}),
        brokenOn,
        endFeel,
      });
    case 'delete':
      return deleteStringing(ledger, entryId);
  }
}

/** Returns the ledger after each operation. */
function runOperations(operations: Operation[]): Ledger[] {
  let ledger: Ledger = [];
  return operations.map((operation, index) => {
    const edited = applyOperation(ledger, operation, `new-${index}`);
    ledger = commitLedger(ledger, edited, START_MS + index * 1000);
    return ledger;
  });
}

test('any sequence of restring, flag, correct and delete keeps the ledger consistent', () => {
  fc.assert(
    fc.property(operationsArbitrary, operations => {
      runOperations(operations).forEach(expectConsistentLedger);
    }),
  );
});

test('a restring on any allowed day becomes the open stringing', () => {
  const today = '2026-03-25';
  fc.assert(
    fc.property(operationsArbitrary, fc.nat(), (operations, daySeed) => {
      const ledger = runOperations(operations).at(-1) ?? [];
      const {earliest, latest} = getDayRange(ledger, ledger.length, today);
      const firstDay = earliest?.day ?? today;
      const dayCount = countDays(firstDay, latest.day) + 1;
      const strungOn = addDays(firstDay, daySeed % dayCount);
      const stringing = buildStringing({id: 'latest', strungOn});

      const edited = addStringing(ledger, stringing, null);

      expect(commitLedger(ledger, edited, START_MS).at(-1)).toMatchObject({
        id: 'latest',
        strungOn,
        endedOn: null,
      });
    }),
  );
});
