import fc from 'fast-check';
import {addDays} from 'domain/bag/calendarDay';
import {repairLedger} from 'domain/bag/repairLedger';
import {
  FEELS,
  type Frame,
  type FrameRecord,
  type Stringing,
  type StringJob,
} from 'domain/bag/schema';

const INSTANT = '2026-01-01T10:00:00.000Z';

export function buildFrame(overrides: Partial<Frame> = {}): Frame {
  return {
    id: 'frame-1',
    name: 'Match frame 1',
    model: null,
    swingWeight: 328,
    balanceMm: 325,
    weightG: 323,
    notes: null,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    ...overrides,
  };
}

export function buildStringJob(overrides: Partial<StringJob> = {}): StringJob {
  return {
    mains: 'ALU Power 125',
    crosses: 'ALU Power 125',
    mainsTension: 53,
    crossesTension: 53,
    unit: 'lb',
    strungOn: '2026-03-01',
    ...overrides,
  };
}

/** By default an open stringing at 53 lb, strung on 2026-03-01. */
export function buildStringing(overrides: Partial<Stringing> = {}): Stringing {
  return {
    id: 'stringing-1',
    frameId: 'frame-1',
    ...buildStringJob(),
    endedOn: null,
    endReason: null,
    endFeel: null,
    updatedAt: INSTANT,
    ...overrides,
  };
}

/**
 * `stringings` lists each stringing's overrides, oldest first. Their ids are `<frameId>-<index>`,
 * and one without an end ends on the day that the next one was strung.
 */
export function buildFrameRecord(
  frameOverrides: Partial<Frame> = {},
  stringings: Array<Partial<Stringing>> = [{}],
): FrameRecord {
  const frame = buildFrame(frameOverrides);
  const ledger = stringings.map((overrides, index) => {
    const endedOn = stringings[index + 1]?.strungOn ?? null;
    return buildStringing({
      id: `${frame.id}-${index}`,
      frameId: frame.id,
      endedOn,
      ...overrides,
    });
  });
  return {frame, stringings: repairLedger(ledger)};
}

/** The span is short so that equal days are common. */
export const dayArbitrary = fc
  .nat(20)
  .map(dayCount => addDays('2026-03-01', dayCount));

/** Valid records of one frame with unique ids, which may overlap or end before they start. */
export function createStringingsArbitrary(
  frameId = 'frame-1',
): fc.Arbitrary<Stringing[]> {
  const stringingArbitrary = fc
    .record({
      id: fc.nat(12).map(number => `${frameId}-${number}`),
      strungOn: dayArbitrary,
      endedOn: fc.option(dayArbitrary, {freq: 3}),
      endReason: fc.constantFrom(null, 'restrung' as const, 'broken' as const),
      endFeel: fc.constantFrom(null, ...FEELS),
      updatedAt: dayArbitrary.map(day => `${day}T10:00:00.000Z`),
    })
    .map(overrides => buildStringing({...overrides, frameId}));
  return fc.uniqueArray(stringingArbitrary, {
    selector: stringing => stringing.id,
    maxLength: 8,
  });
}
